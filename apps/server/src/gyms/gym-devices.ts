import { can } from '@gym/domain/permissions'
import { MINUTE } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import type { GymCaller } from '../http/access.ts'

/** Keeps the owner's list of scanners, with at most one write a minute. Call it before handing out keys. */
export async function noteSync(context: Context, caller: GymCaller): Promise<void> {
  const { gym, deviceId, personId, role, lastSyncAt } = caller
  const hasKey = flag(can(role, 'scan'))
  const now = context.now()
  if (hasKey === caller.hasKey && lastSyncAt !== null && now - lastSyncAt < MINUTE) return
  const row = { gymId: gym.id, deviceId, personId, hasKey, lastSyncAt: now }
  await putRows(context, 'gymDevices', [row], ['deviceId', 'gymId'])
}
