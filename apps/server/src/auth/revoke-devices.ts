import { audit } from '../audit/audit.ts'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { writeGym, type Writer } from '../gyms/write-gym.ts'
import { rotatePassKey } from '../people/save-people.ts'

const endDevices = ({ db, engine }: Store, deviceIds: readonly string[], endedAt: number): Promise<unknown> =>
  db
    .updateTable('devices')
    .set({ endedAt })
    .where(engine.among('id', deviceIds))
    .where('endedAt', 'is', null)
    .execute()

/** Signs out devices that may be in the wrong hands. Each gym whose pass key one of them has gets a new key. */
export async function revokeDevices(
  context: Context,
  deviceIds: readonly string[],
  by?: Writer,
): Promise<void> {
  const ofTheseDevices = context.engine.among('deviceId', deviceIds)
  const gyms = await context.db
    .selectFrom('gymDevices')
    .select('gymId')
    .distinct()
    .where(ofTheseDevices)
    .execute()
  for (const { gymId } of gyms) {
    const writer = by?.gym.id === gymId ? by : { gym: { id: gymId }, personId: null }
    // In the same transaction as the new key, so that no pull can fall between the two.
    await writeGym(context, writer, async (write) => {
      await endDevices(write, deviceIds, write.now)
      const revoked = await write.db
        .deleteFrom('gymDevices')
        .where('gymId', '=', gymId)
        .where(ofTheseDevices)
        .returning(['personId', 'hasKey'])
        .execute()
      await audit(
        write,
        revoked.map(({ personId }) => ({ action: 'device_revoked', personId })),
      )
      if (revoked.some(({ hasKey }) => hasKey)) await rotatePassKey(write)
    })
  }
  await endDevices(context, deviceIds, context.now())
}

/** Signs out a device at its own request. It erases its keys itself, so the gym needs no new one. */
export async function signOutDevice(context: Context, deviceId: string): Promise<void> {
  await endDevices(context, [deviceId], context.now())
  await context.db.deleteFrom('gymDevices').where('deviceId', '=', deviceId).execute()
}

export async function liveDeviceIds({ db, engine }: Store, userIds: readonly string[]): Promise<string[]> {
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where(engine.among('userId', userIds))
    .where('endedAt', 'is', null)
    .execute()
  return devices.map(({ id }) => id)
}
