import { CLOCK_ALLOWANCE } from '@gym/domain/time'
import { v7 as uuid } from 'uuid'
import type { Store } from '../db/engine.ts'
import type { LossRow } from '../db/loss-schema.ts'
import { newEpoch } from '../gyms/create-gym.ts'
import type { GymWrite } from '../gyms/write-gym.ts'

/** The gym lacks what was written in that time. The new epoch has its devices send again what they keep. */
export async function noteLoss(write: GymWrite, since: number, until = write.now): Promise<void> {
  const { db, gym } = write
  // The server's ids rise with time, so those that were lost lie between one that was kept and a new one.
  const kept = await db
    .selectFrom('audit')
    .select('id')
    .where('gymId', '=', gym.id)
    .where('at', '<', since - CLOCK_ALLOWANCE)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  const ids = { afterId: kept?.id ?? gym.id, beforeId: uuid() }
  await write.updateGym({ epoch: newEpoch() })
  await db
    .insertInto('losses')
    .values({ gymId: gym.id, epoch: gym.epoch, since, until, ...ids })
    .execute()
}

/** Those that reach to that time or past it, the one that goes furthest back first. */
export const lossesReaching = ({ db }: Store, gymId: string, time: number): Promise<LossRow[]> =>
  db
    .selectFrom('losses')
    .selectAll()
    .where('gymId', '=', gymId)
    .where('until', '>=', time)
    .orderBy('since')
    .execute()

/** Whether a scan made then can name, by that id, a person or session that the loss took. */
export const couldHaveTaken = (loss: LossRow, id: string, scannedAt: number): boolean =>
  scannedAt >= loss.since - CLOCK_ALLOWANCE &&
  // A scanner that stays offline goes on admitting the people whom it knows.
  (scannedAt <= loss.until + CLOCK_ALLOWANCE || (id > loss.afterId && id < loss.beforeId))
