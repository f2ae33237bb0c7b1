import { confirmImport, previewImport } from '@gym/domain/api/imports'
import type { Context } from '../context.ts'
import { callerLeft } from '../heavy/in-turn.ts'
import { HttpError } from '../http/errors.ts'
import { queued, route, stagedRoute, type Request } from '../http/route.ts'
import { Unreadable } from './file/refusals.ts'
import { prepareImport, type PreparedImport } from './import-people.ts'

/** Stops between its steps if the caller has left. Once `finish` has begun to write, it goes on to the end. */
async function importing<Result>(
  { caller: { gym }, body, query: { answers }, http }: Request<typeof previewImport>,
  context: Context,
  finish: (prepared: PreparedImport) => Promise<Result>,
): Promise<Result> {
  await context.rateLimits.imports.spend(gym.id)
  const left = callerLeft(http)
  try {
    const list = await context.lastList.readOrRecall(gym.id, body, answers, left)
    left.throwIfAborted()
    const prepared = await prepareImport(context, gym, list, answers)
    left.throwIfAborted()
    return await finish(prepared)
  } catch (error) {
    throw error instanceof Unreadable ? new HttpError(422, 'unreadable', error.message) : error
  }
}

export const importRoutes = [
  route(previewImport, (request, context) => importing(request, context, async ({ preview }) => preview)),

  stagedRoute(confirmImport, (request, context, commit) =>
    importing(request, context, async ({ preview, confirm }) => {
      const imported = await commit(async (within) => {
        await confirm(within, request.query.plan, request.caller.personId)
        return { counts: preview.counts }
      })
      context.lastList.forget()
      return imported
    }),
  ),
].map((each) => queued('imports', each))
