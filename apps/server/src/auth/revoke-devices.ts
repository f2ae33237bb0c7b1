import { sql } from 'kysely'
import { audit } from '../audit/audit.ts'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { rotatePassKey } from '../people/save-people.ts'

const liveDevices = ({ db, engine }: Store, deviceIds: readonly string[]) =>
  db.updateTable('devices').where(engine.among('id', deviceIds)).where('endedAt', 'is', null)

/** Call it in the transaction that shuts the devices out, so that no pull can fall between that and the new key. */
async function takeKeyFrom(write: GymWrite, deviceIds: readonly string[]): Promise<void> {
  const revoked = await write.db
    .deleteFrom('gymDevices')
    .where('gymId', '=', write.gym.id)
    .where(write.engine.among('deviceId', deviceIds))
    .returning(['personId', 'hasKey'])
    .execute()
  await audit(
    write,
    revoked.map(({ personId }) => ({ action: 'device_revoked', personId })),
  )
  if (revoked.some(({ hasKey }) => hasKey)) await rotatePassKey(write)
}

/** Signs out devices that may be in the wrong hands. Each gym whose pass key one of them has gets a new key. */
export async function revokeDevices(context: Context, deviceIds: readonly string[]): Promise<void> {
  const end = (store: Store) => liveDevices(store, deviceIds).set({ endedAt: context.now() }).execute()
  const gyms = await context.db
    .selectFrom('gymDevices')
    // A sync that was under way can note a device after its gym was deleted.
    .innerJoin('gyms', 'gyms.id', 'gymId')
    .select('gymId')
    .distinct()
    .where(context.engine.among('deviceId', deviceIds))
    .orderBy('gymId')
    .execute()
  for (const { gymId } of gyms) {
    await writeGym(context, { gym: { id: gymId }, personId: null }, async (write) => {
      await end(write)
      await takeKeyFrom(write, deviceIds)
    })
  }
  await end(context)
}

export const revokeDevicesOf = async (context: Context, userId: string, exceptId?: string): Promise<void> =>
  revokeDevices(context, await liveDeviceIds(context, [userId], exceptId))

/** What an owner may do to a device. It stays signed in if its account has other gyms, and they notice nothing. */
export async function shutOutOfGym(write: GymWrite, deviceIds: readonly string[]): Promise<void> {
  const { db, gym, now } = write
  await liveDevices(write, deviceIds)
    .where('shutOutOf', 'not like', `%${gym.id}%`)
    .set({ shutOutOf: sql`"shutOutOf" || ${` ${gym.id}`}` })
    .execute()
  const elsewhere = db
    .selectFrom('people')
    .select('people.id')
    .where('people.userId', '=', sql.ref<string>('devices.userId'))
    .where('gymId', '<>', gym.id)
  await liveDevices(write, deviceIds)
    .where(({ not, exists }) => not(exists(elsewhere)))
    .set({ endedAt: now })
    .execute()
  await takeKeyFrom(write, deviceIds)
}

/** Signs out a device at its own request. It erases its keys itself, so the gym needs no new one. */
export async function signOutDevice(context: Context, deviceId: string): Promise<void> {
  await liveDevices(context, [deviceId]).set({ endedAt: context.now() }).execute()
  await context.db.deleteFrom('gymDevices').where('deviceId', '=', deviceId).execute()
}

export async function liveDeviceIds(
  { db, engine }: Store,
  userIds: readonly string[],
  exceptId?: string,
): Promise<string[]> {
  const devices = await db
    .selectFrom('devices')
    .select('id')
    .where(engine.among('userId', userIds))
    .where('endedAt', 'is', null)
    .execute()
  return devices.map(({ id }) => id).filter((id) => id !== exceptId)
}
