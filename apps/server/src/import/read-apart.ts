import { fork } from 'node:child_process'
import { addAbortListener, once } from 'node:events'
import type { Answers } from '@gym/domain/import-fields'
import { MINUTE } from '@gym/domain/time'
import { tooMuchWork, Unreadable } from './file/refusals.ts'
import type { Listed } from './list/listed.ts'
import type { List } from './list/read-list.ts'

export interface Reply {
  people?: Listed[]
  list?: Omit<List, 'people'>
  refusal?: string
}

/** Reads a file in a process whose memory and time are limited, so that no file can stall or end the server. */
export async function readApart(bytes: Buffer, answers: Answers, unwanted?: AbortSignal): Promise<List> {
  unwanted?.throwIfAborted()
  const reader = fork(new URL('./read-list.worker.ts', import.meta.url), {
    execArgv: ['--max-old-space-size=200', '--max-semi-space-size=8', '--heap-growing-percent=25'],
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    timeout: 2 * MINUTE,
  })
  const replies: Reply[] = []
  reader.on('message', (reply: Reply) => replies.push(reply)).send({ size: bytes.length, answers })
  // A message would copy the file on each side. If the reader dies meanwhile, its exit says why.
  reader.stdin?.on('error', () => {}).end(bytes)
  using _ending = unwanted && addAbortListener(unwanted, () => reader.kill())
  const [code, signal] = await once(reader, 'close')
  unwanted?.throwIfAborted()
  const { list, refusal } = replies.at(-1) ?? {}
  if (list) return { ...list, people: replies.flatMap(({ people }) => people ?? []) }
  if (refusal) throw new Unreadable(refusal)
  throw signal ? tooMuchWork() : new Error(`The reader of files failed with exit code ${code}`)
}
