import { locks } from 'node:worker_threads'
import { answersNothing } from '@gym/domain/api/repeats'
import type { Context } from '../context.ts'
import { admitToGym } from '../http/access.ts'
import { conflict, HttpError } from '../http/errors.ts'
import type { Admitted, Commit, Route } from '../http/route.ts'
import { inTransaction } from '../in-transaction.ts'
import {
  findKeptWrite,
  keepAnswer,
  replaceAnswer,
  takeKey,
  type KeptAnswer,
  type KeptWrite,
  type KeyedWrite,
} from './kept-writes.ts'

const alreadyDone = (): HttpError => conflict('already_done', 'That has already been done.')

const keyReused = (): HttpError =>
  new HttpError(422, 'key_reused', 'This Idempotency-Key was used for another request.')

/**
 * Makes the write unless it has been made, and gives its answer either way. In one process a repeat waits for the
 * whole of the first, with its follow-up. Between processes, the key's row has it wait for the transaction.
 */
export const writeOnce = (
  context: Context,
  route: Route,
  request: Admitted,
  write: KeyedWrite,
): Promise<unknown> => locks.request(`write ${write.id}`, () => recallOrWrite(context, route, request, write))

async function recallOrWrite(
  context: Context,
  route: Route,
  request: Admitted,
  write: KeyedWrite,
): Promise<unknown> {
  const recall = async (): Promise<KeptAnswer | undefined> => {
    const kept = await findKeptWrite(context, 'id', write.id, context.now())
    if (kept && kept.requestDigest !== write.requestDigest) throw keyReused()
    return kept && answerForRepeat(context, route, request, kept)
  }
  const answer =
    (await recall()) ??
    (await makeWrite(context, route, request, write).catch(async (error: unknown) => {
      // The same request may have committed meanwhile, and be the very cause of this refusal.
      const overtaking = error instanceof HttpError && (await recall())
      if (!overtaking) throw error
      return overtaking
    }))

  if (!route.followUp || answer.stage === 'answered') return answer.value
  const value = await route.followUp(answer.value as never, request as never, context)
  await replaceAnswer(context, write.id, { ...answer, stage: 'answered', value })
  return value
}

/** The key, the changes and the answer are one transaction, so neither a crash nor a refusal can part them. */
async function makeWrite(
  context: Context,
  route: Route,
  request: Admitted,
  write: KeyedWrite,
): Promise<KeptAnswer> {
  if (request.caller) await context.rateLimits.keyedWrites.spend(request.caller.deviceId)
  let gymIds: string[] = []
  const commit: Commit = (work) =>
    inTransaction(context, async (within, changed) => {
      const now = context.now()
      if (!(await takeKey(within, write, now))) throw alreadyDone()
      const value = await work(within)
      gymIds = [...changed.keys()]
      if (!answersNothing(route.endpoint))
        await keepAnswer(within, write.id, { gymIds, stage: 'written', value }, now)
      return { committed: value }
    })
  const { committed } = await route.handle(request as never, context, commit)
  return { gymIds, stage: 'written', value: committed }
}

async function answerForRepeat(
  context: Context,
  { endpoint }: Route,
  { caller }: Admitted,
  { answer }: KeptWrite,
): Promise<KeptAnswer> {
  if (answersNothing(endpoint)) return { gymIds: [], stage: 'answered', value: undefined }
  if (!answer) throw alreadyDone()
  if (caller && endpoint.access === 'account') {
    // Creating or joining a gym answers with a pass, which is only for someone who still belongs there.
    for (const gymId of answer.gymIds) {
      await admitToGym(context, { ...endpoint, access: 'belong' }, caller.deviceId, gymId)
    }
  }
  return answer
}
