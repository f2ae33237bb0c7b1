import { can } from '@gym/domain/permissions'
import { isDatedAhead, MINUTE } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { flag, type Flag } from '../db/schema.ts'
import type { GymCaller } from '../http/access.ts'
import type { GymWrite } from './write-gym.ts'

/** Keeps the owner's list of scanners. Call it before handing out keys. */
export const noteSync = (context: Context, caller: GymCaller): Promise<void> =>
  note(context, caller, { hasKey: flag(can(caller.role, 'scan')) })

/** A push hands out no key, but its sender could have sent any punch that it had by then. */
export async function notePush(context: Context, caller: GymCaller): Promise<void> {
  if (!caller.removed) await note(context, caller, {})
}

/** At most one write a minute, unless the key changes hands. */
async function note(context: Context, caller: GymCaller, key: { hasKey?: Flag }): Promise<void> {
  const { gym, deviceId, personId, lastSyncAt } = caller
  const now = context.now()
  const isKeyNoted = key.hasKey === undefined || key.hasKey === caller.hasKey
  if (isKeyNoted && lastSyncAt !== null && Math.abs(now - lastSyncAt) < MINUTE) return
  const noted = { personId, lastSyncAt: now, earlierSyncAt: lastSyncAt, ...key }
  await context.db
    .insertInto('gymDevices')
    .values({ gymId: gym.id, deviceId, hasKey: 0, ...noted })
    .onConflict((conflict) => conflict.columns(['deviceId', 'gymId']).doUpdateSet(noted))
    .execute()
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
  const synced = lastSyncAt !== null && now - lastSyncAt >= MINUTE ? lastSyncAt : earlierSyncAt
  return [synced, createdAt].find((at) => at !== null && !isDatedAhead(at, now)) ?? 0
}
