import { toIso } from '@gym/domain/time'
import { audit } from '../audit/audit.ts'
import { lossesReaching, noteLoss } from '../backup/losses.ts'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { prepared } from '../db/prepared.ts'
import type { GymRow } from '../db/schema.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { isSigned, readMark, type Mark } from './marks.ts'

/**
 * Treats it as a restore if a device's mark proves a write that the gym no longer has. Gives the gym as it is then.
 * A mark that the server did not sign proves nothing, and is passed over.
 */
export async function noticeLoss(context: Context, gym: GymRow, text: string | undefined): Promise<GymRow> {
  const mark = text && readMark(text)
  if (!mark || (await isAccountedFor(context, gym, mark))) return gym
  if (!isSigned(context.vault, gym.id, mark, text)) return gym

  const { current, since } = await writeGym(context, { gym, personId: null }, async (write) => {
    // Another device has proved it meanwhile.
    if (write.gym.epoch !== gym.epoch) return { current: write.gym, since: null }
    const since = (await lastKeptWriteAt(write, gym.id, mark)) ?? gym.writtenAt
    // It reaches to the mark even if the clock has been set back, so that no mark counts twice.
    await noteLoss(write, since, Math.max(write.now, mark.writtenAt))
    await audit(write, [{ action: 'changes_lost', personId: null, to: toIso(since) }])
    return { current: write.gym, since: toIso(since) }
  })
  if (since) context.log.error({ gymId: gym.id, since }, 'Acknowledged writes were lost')
  return current
}

const endOfRun = prepared(({ db }, { gymId, run }: Record<'gymId' | 'run', string>) =>
  db.selectFrom('endedRuns').select(['seq', 'writtenAt']).where('gymId', '=', gymId).where('run', '=', run),
)

/** Whether the gym has the marked write, or has already noted a loss that covers it. */
async function isAccountedFor(store: Store, gym: GymRow, mark: Mark): Promise<boolean> {
  if (mark.epoch !== gym.epoch) return (await lossesReaching(store, gym.id, mark.writtenAt)).length > 0
  const [end] = mark.run === gym.run ? [gym] : await endOfRun(store, { gymId: gym.id, run: mark.run })
  return end !== undefined && mark.seq <= end.seq
}

/** The data went back to a point in the marked run or, if all of that is gone, in the first run to end after it. */
async function lastKeptWriteAt(store: Store, gymId: string, mark: Mark): Promise<number | undefined> {
  const end = await store.db
    .selectFrom('endedRuns')
    .select('writtenAt')
    .where('gymId', '=', gymId)
    .where((row) => row.or([row('run', '=', mark.run), row('endedAt', '>=', mark.writtenAt)]))
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst()
  return end?.writtenAt
}
