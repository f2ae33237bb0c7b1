import { randomBytes } from 'node:crypto'
import type { Store } from '../db/engine.ts'
import type { GymWrite } from './write-gym.ts'

// A run is a gym's writes from one start of a server process to the next. Data that has gone back in time gives out
// counter values a second time, but in another run, so a run and a value together name one write for good.

export const newRun = (): string => randomBytes(6).toString('hex')

/**
 * The run is kept in the gym's row, so every process goes over to the next one together. A gym that another process
 * is writing keeps its run: waiting for a long import would hold up this start, and every gym locked so far.
 */
export async function noteProcessStart({ db, engine }: Store): Promise<void> {
  const due = db
    .selectFrom('gyms')
    .select('id')
    .where('restartedAfter', 'is', null)
    .modifyEnd(engine.unlessLocked)
  await db
    .updateTable('gyms')
    .set(({ ref }) => ({ restartedAfter: ref('writtenAt') }))
    .where('id', 'in', due)
    .execute()
}

/** For the first write after a start, which has already raised the counter by one. */
export async function beginRun({ db, gym, now, updateGym }: GymWrite, restartedAfter: number): Promise<void> {
  await db
    .insertInto('endedRuns')
    .values({ gymId: gym.id, run: gym.run, seq: gym.seq - 1, writtenAt: restartedAfter, endedAt: now })
    .execute()
  await updateGym({ run: newRun(), restartedAfter: null })
}
