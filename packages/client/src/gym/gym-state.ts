import type { Gym, Membership, Person } from '@gym/domain/api/records'
import { createCalendar, type Calendar } from '@gym/domain/calendar'
import type { PassKey } from '@gym/domain/pass'
import { actingRole } from '@gym/domain/permissions'
import type { Role } from '@gym/domain/person'
import { DAY } from '@gym/domain/time'
import { NotPossible, type Outage } from '../errors.ts'
import type { Signal, Store } from '../observable.ts'
import type { Database, Ports } from '../ports.ts'
import type { Backlog } from './backlog.ts'
import type { GymFacts } from './gym-tables.ts'

export interface GymState {
  gym: Gym
  logoFile: GymFacts['logoFile']
  calendar: Calendar
  me: Person
  /** The role whose permissions this device has, which is `member` for suspended staff. */
  role: Role
  /** Empty on a member's device. */
  keys: PassKey[]
  /** A pull has said that this sign-in is locked to scanning. */
  scanOnly?: boolean
}

export interface SyncStatus extends Backlog {
  /** Null until the cache has been filled. */
  lastSyncAt: number | null
  /** How the last try to reach the server failed, whatever the platform says of the network. */
  outage: Outage | null
}

/** What the parts of an open gym share. */
export interface GymContext {
  database: Database
  storage: Ports['storage']
  state: Store<GymState>
  status: Store<SyncStatus>
  /** Told after each commit that changed what a screen may show. */
  changed: Signal
  /** Device time, corrected by the last offset seen from the server. */
  now(): number
}

/** Until the first pull, the account's list of gyms is all that the device knows. */
export function initialState(facts: Partial<GymFacts>, membership: Membership, now: number): GymState {
  const { gym = membership.gym, me = membership.person, keys = [], logoFile = null } = facts
  const calendar = createCalendar(gym.timeZone)
  return { gym, logoFile, calendar, me, keys, role: facts.role ?? actingRole(me, calendar.dayOf(now)) }
}

/** Comes before anything is put aside for upload. */
export function requireLastingStorage({ storage }: GymContext): void {
  if (storage === 'temporary')
    throw new NotPossible('A private window would lose this when it closes. Use a normal window.')
}

export const isStale = ({ lastSyncAt }: SyncStatus, now: number): boolean =>
  lastSyncAt !== null && now - lastSyncAt > DAY
