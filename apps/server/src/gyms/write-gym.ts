import type { Calendar } from '@gym/domain/calendar'
import type { Context } from '../context.ts'
import type { Database, Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'

/** A transaction that has one gym to itself. */
export interface GymWrite extends Store {
  gym: GymRow
  calendar: Calendar
  now: number
  /** The person at work, for the audit trail. Null for the server itself. */
  actorId: string | null
  /** A number for one changed row, above every number that a device has pulled. */
  nextSeq(): number
  updateGym(changes: Partial<GymRow>): Promise<void>
}

export interface Writer {
  gym: { id: string }
  personId: string | null
}

/**
 * Every change to a gym goes through here. Raising the gym's counter first locks its row, so its writes commit in
 * the order of their numbers and a cursor can skip none. Inside, use `write.db`, never `context.db`.
 */
export async function writeGym<Result>(
  context: Context,
  { gym: { id }, personId }: Writer,
  work: (write: GymWrite) => Promise<Result>,
  prepare?: (db: Database) => Promise<unknown>,
): Promise<Result> {
  let seq = 0
  const result = await context.db.transaction().execute(async (db) => {
    await prepare?.(db)
    const update = db.updateTable('gyms').where('id', '=', id)
    const gym = await update
      .set((column) => ({ seq: column('seq', '+', 1) }))
      .returningAll()
      .executeTakeFirstOrThrow()

    let next = gym.seq
    const done = await work({
      db,
      engine: context.engine,
      vault: context.vault,
      gym,
      calendar: context.calendarOf(gym),
      now: context.now(),
      actorId: personId,
      nextSeq: () => next++,
      async updateGym(changes) {
        await update.set(changes).execute()
        Object.assign(gym, changes)
      },
    })
    seq = Math.max(gym.seq, next - 1)
    if (seq > gym.seq) await update.set({ seq }).execute()
    return done
  })
  context.changes.announce(id, seq)
  return result
}
