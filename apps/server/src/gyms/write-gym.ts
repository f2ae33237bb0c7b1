import type { Calendar } from '@gym/domain/calendar'
import type { Context } from '../context.ts'
import type { Database, Store } from '../db/engine.ts'
import { prepared } from '../db/prepared.ts'
import type { GymRow } from '../db/schema.ts'
import { notInGym } from '../http/errors.ts'
import { inTransaction } from '../in-transaction.ts'
import { beginRun } from './runs.ts'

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
export const writeGym = <Result>(
  context: Context,
  writer: Writer,
  work: (write: GymWrite) => Promise<Result>,
): Promise<Result> =>
  inTransaction(context, async ({ db, changes }) => {
    const written = await writeGymWithin(db, context, writer, work)
    if (!written) throw notInGym()
    changes.announce(writer.gym.id, written.gym.seq)
    return written.result
  })

const raiseCounter = prepared(({ db }, { id, now }: { id: string; now: number }) =>
  db
    .updateTable('gyms')
    .where('id', '=', id)
    .set((column) => ({ seq: column('seq', '+', 1), writtenAt: now }))
    .returningAll(),
)

/**
 * The part of `writeGym` that is inside the transaction. Announcing the counter is left to the caller. Null if the
 * gym was deleted after the request was let in.
 */
export async function writeGymWithin<Result>(
  db: Database,
  { engine, vault, calendarOf, now }: Pick<Context, 'engine' | 'vault' | 'calendarOf' | 'now'>,
  { gym: { id }, personId }: Writer,
  work: (write: GymWrite) => Promise<Result>,
): Promise<{ result: Result; gym: GymRow } | null> {
  const update = db.updateTable('gyms').where('id', '=', id)
  const [gym] = await raiseCounter({ db, engine }, { id, now: now() })
  if (!gym) return null

  let next = gym.seq
  const write: GymWrite = {
    db,
    engine,
    vault,
    gym,
    calendar: calendarOf(gym),
    now: now(),
    actorId: personId,
    nextSeq: () => next++,
    async updateGym(changes) {
      await update.set(changes).execute()
      Object.assign(gym, changes)
    },
  }
  if (gym.restartedAfter !== null) await beginRun(write, gym.restartedAfter)
  const result = await work(write)
  if (next - 1 > gym.seq) await write.updateGym({ seq: next - 1 })
  return { result, gym }
}
