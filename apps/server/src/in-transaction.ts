import type { Context } from './context.ts'

/**
 * Runs the work on a context whose `db` is a transaction: a new one, or the one that `context` is already in.
 * `changed` holds the counter of each gym written to so far. Their devices are woken only after the commit.
 */
export async function inTransaction<Result>(
  context: Context,
  work: (context: Context, changed: ReadonlyMap<string, number>) => Promise<Result>,
): Promise<Result> {
  const changed = new Map<string, number>()
  const changes = { ...context.changes, announce: (id: string, seq: number) => void changed.set(id, seq) }
  const run = (db: Context['db']): Promise<Result> => work({ ...context, db, changes }, changed)
  const result = await (context.db.isTransaction ? run(context.db) : context.db.transaction().execute(run))
  for (const [gymId, seq] of changed) context.changes.announce(gymId, seq)
  return result
}
