import { can } from '@gym/domain/permissions'
import { MINUTE } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import type { GymCaller } from '../http/access.ts'
import type { GymWrite } from './write-gym.ts'

/** Keeps the owner's list of scanners, with at most one write a minute. Call it before handing out keys. */
export async function noteSync(context: Context, caller: GymCaller): Promise<void> {
  const { gym, deviceId, personId, role, lastSyncAt } = caller
  const hasKey = flag(can(role, 'scan'))
  const now = context.now()
  if (hasKey === caller.hasKey && lastSyncAt !== null && now - lastSyncAt < MINUTE) return
  const row = { gymId: gym.id, deviceId, personId, hasKey, lastSyncAt: now, earlierSyncAt: lastSyncAt }
  await putRows(context, 'gymDevices', [row], ['deviceId', 'gymId'])
}

/**
 * When a device last synced, or else signed in. A sync of this very minute is passed over, since a device that
 * comes back online pulls while it is still uploading.
 */
export async function lastInTouchAt({ db, gym, now }: GymWrite, deviceId: string): Promise<number> {
  const device = await db
    .selectFrom('devices')
    .leftJoin('gymDevices', (join) =>
      join.on('gymDevices.deviceId', '=', deviceId).on('gymDevices.gymId', '=', gym.id),
    )
    .select(['createdAt', 'lastSyncAt', 'earlierSyncAt'])
    .where('devices.id', '=', deviceId)
    .executeTakeFirst()
  if (!device) return now
  const { createdAt, lastSyncAt, earlierSyncAt } = device
  return (lastSyncAt !== null && now - lastSyncAt >= MINUTE ? lastSyncAt : earlierSyncAt) ?? createdAt
}
