import { locks } from 'node:worker_threads'
import { confirmImport, previewImport } from '@gym/domain/api/imports'
import type { Context } from '../context.ts'
import { HttpError } from '../http/errors.ts'
import { route, stagedRoute, type Request } from '../http/route.ts'
import { Unreadable } from './file/refusals.ts'
import { prepareImport, type PreparedImport } from './import-people.ts'

/** One import at a time in a process, so that the memory limit of one is the limit of all. */
async function importing<Result>(
  { caller: { gym }, body, query: { answers } }: Request<typeof previewImport>,
  context: Context,
  finish: (prepared: PreparedImport) => Promise<Result>,
): Promise<Result> {
  await context.rateLimits.imports.spend(gym.id)
  try {
    return await locks.request('import', async () => {
      const list = await context.lastList.readOrRecall(gym.id, body, answers)
      return finish(await prepareImport(context, gym, list, answers))
    })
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
]
