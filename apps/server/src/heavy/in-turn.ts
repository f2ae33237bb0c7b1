import { Readable } from 'node:stream'
import type Koa from 'koa'
import { HttpError } from '../http/errors.ts'
import type { Download } from '../http/route.ts'
import type { Queue } from './queues.ts'

/** Aborts once nobody waits for the answer. Its reason is a refusal, so that the log shows no fault of the server. */
export function callerLeft({ res }: Koa.Context): AbortSignal {
  const controller = new AbortController()
  const abort = (): void => controller.abort(new HttpError(499, 'caller_left', 'The caller hung up.'))
  if (res.closed) abort()
  else res.once('close', abort)
  return controller.signal
}

/**
 * Serves a heavy request. Its place is taken before the body is received, so that a refusal costs no memory, and its
 * turn after, so that a slow upload holds nobody up.
 */
export async function inTurn<Input>(
  queue: Queue,
  gymId: string,
  http: Koa.Context,
  receive: () => Promise<Input>,
  work: (input: Input) => Promise<unknown>,
): Promise<unknown> {
  const { socket } = http.req
  const left = callerLeft(http)
  const place = queue.join(gymId)
  let answer: unknown
  try {
    // Node's server closes a socket that times out.
    socket.setTimeout(queue.patience)
    const input = await receive().finally(() => socket.setTimeout(0))
    await place.turn(left)
    answer = await work(input)
    return answer
  } finally {
    const isStillBeingMade = (answer as Partial<Download> | undefined)?.content instanceof Readable
    if (isStillBeingMade && !left.aborted) {
      socket.setTimeout(queue.patience)
      left.addEventListener('abort', () => place.leave())
    } else place.leave()
  }
}
