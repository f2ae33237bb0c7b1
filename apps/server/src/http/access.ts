import type { Endpoint } from '@gym/domain/api/endpoint'
import { actingRole, can } from '@gym/domain/permissions'
import type { Role } from '@gym/domain/person'
import { DAY } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { prepared, type Querying } from '../db/prepared.ts'
import type { Flag, GymRow } from '../db/schema.ts'
import { standingOf } from '../people/stored-person.ts'
import { deviceRevoked, forbidden, HttpError, notInGym, signedOut } from './errors.ts'

const HAND_IN_PERIOD = 7 * DAY

export interface AccountCaller {
  userId: string
  deviceId: string
  /** Of a kiosk: the one gym that it may know of. */
  scanOnlyGymId?: string | null
  /** Holds the id of each gym that has revoked this device. */
  shutOutOf: string
}

export interface GymCaller extends AccountCaller {
  gym: GymRow
  personId: string
  /** The role whose permissions they have today, which a locked device holds down to `staff`. */
  role: Role
  scanOnly: boolean
  /** No longer a scanner, and let through only to hand in a queue. */
  removed: boolean
  /** What the gym has noted of this device; null before its first sync. */
  lastSyncAt: number | null
  hasKey: Flag | null
}

const lockedToScanning = (): HttpError =>
  new HttpError(403, 'scan_only', 'This device can only scan. Sign in again to do more.')

const liveDevice = ({ db }: Querying, deviceId: string) =>
  db
    .selectFrom('devices')
    .where('devices.id', '=', deviceId)
    .where('endedAt', 'is', null)
    .select(['devices.userId', 'scanOnlyGymId', 'shutOutOf'])

export async function admitAccount(
  context: Context,
  endpoint: Endpoint,
  deviceId: string,
): Promise<AccountCaller> {
  const device = await liveDevice(context, deviceId).executeTakeFirst()
  if (!device) throw signedOut()
  if (device.scanOnlyGymId && !endpoint.scanOnly) throw lockedToScanning()
  return { ...device, deviceId }
}

const readCaller = prepared((store, { deviceId, gymId }: Record<'deviceId' | 'gymId', string>) =>
  liveDevice(store, deviceId)
    .leftJoin('gyms', (join) => join.on('gyms.id', '=', gymId))
    .leftJoin('people', (join) =>
      join.onRef('people.userId', '=', 'devices.userId').on('people.gymId', '=', gymId),
    )
    .leftJoin('gymDevices', (join) =>
      join.on('gymDevices.deviceId', '=', deviceId).on('gymDevices.gymId', '=', gymId),
    )
    .selectAll('gyms')
    .select([
      'people.id as personId',
      'role',
      'status',
      'membershipEndsOn',
      'freezes',
      'lastSyncAt',
      'hasKey',
    ]),
)

/** Reads role and status afresh, so a change of either holds from the very next request. */
export async function admitToGym(
  context: Context,
  endpoint: Endpoint,
  deviceId: string,
  gymId: string,
): Promise<GymCaller> {
  const [row] = await readCaller(context, { deviceId, gymId })
  if (!row) throw signedOut()

  const {
    userId,
    scanOnlyGymId,
    shutOutOf,
    personId,
    role,
    status,
    membershipEndsOn,
    freezes,
    lastSyncAt,
    hasKey,
    ...rest
  } = row
  if (shutOutOf.includes(gymId)) throw deviceRevoked()
  const scanOnly = scanOnlyGymId !== null
  if (scanOnly && !(endpoint.scanOnly && scanOnlyGymId === gymId)) throw lockedToScanning()
  const gym = rest as GymRow
  const caller = { userId, deviceId, shutOutOf, gym, scanOnly, lastSyncAt, hasKey, removed: false }
  const permission = endpoint.access === 'hand-in' ? 'scan' : endpoint.access

  if (personId && role && status && freezes && permission !== 'public' && permission !== 'account') {
    const today = context.calendarOf(gym).dayOf(context.now())
    const acting = actingRole(standingOf({ role, status, membershipEndsOn, freezes }), today)
    const held = scanOnly && can(acting, 'scan') ? 'staff' : acting
    if (can(held, permission)) return { ...caller, personId, role: held }
  }

  const formerId = endpoint.access === 'hand-in' && (await formerScannerId(context, gymId, userId))
  if (formerId) return { ...caller, personId: formerId, role: 'member', removed: true }
  throw personId ? forbidden() : notInGym()
}

async function formerScannerId(
  { db, now }: Context,
  gymId: string,
  userId: string,
): Promise<string | undefined> {
  const [former] = await db
    .selectFrom('formerScanners')
    .select('personId')
    .where('gymId', '=', gymId)
    .where('userId', '=', userId)
    .where('removedAt', '>=', now() - HAND_IN_PERIOD)
    .unionAll(
      // Someone whose end date has only just passed, before housekeeping has taken their key away.
      db
        .selectFrom('people')
        .select('id as personId')
        .where('gymId', '=', gymId)
        .where('userId', '=', userId)
        .where('holdsKey', '=', 1),
    )
    .execute()
  return former?.personId
}
