import type { Role, Status } from '@gym/domain/person'
import type { Arrival, PunchSource, PunchState } from '@gym/domain/recorded-shifts'
import type { Conflict, Direction, Method, Mode, Outcome, Reason, Result, Review } from '@gym/domain/scan'
import type { SessionType } from '@gym/domain/session'
import type { EndedRunRow, LossRow } from './loss-schema.ts'

// Only what both engines store alike: times are epoch milliseconds, flags are 0 or 1, lists are JSON text.
// `seq` is the gym's counter at a row's last change, which is what a pull follows.

export type Flag = 0 | 1
export const flag = (value: boolean): Flag => (value ? 1 : 0)

/** Encrypted by the vault, for the row's id. */
type Sealed = Uint8Array

export interface UserRow {
  id: string
  emailDigest: string | null
  passwordHash: string | null
  /** Of the provider's issuer and subject, for an account without a password. */
  identityDigest: string | null
  resetDigest: string | null
  resetExpiresAt: number | null
  details: Sealed
  createdAt: number
}

/** One sign-in. */
export interface DeviceRow {
  id: string
  userId: string
  name: Sealed
  salt: string
  /** Of the newest refresh token that has been used. */
  generation: number
  /** Set once the device is locked to scanning for that gym. */
  scanOnlyGymId: string | null
  /** The ids of the gyms whose owners have revoked it, each after a space. */
  shutOutOf: string
  createdAt: number
  endedAt: number | null
}

export interface GymRow {
  id: string
  name: string
  timeZone: string
  weekStartsOn: number
  colour: string | null
  /** A `Logo` as JSON. Its file is in `logos`, since this row is read for every request. */
  logo: string | null
  keyVersion: number
  peopleCount: number
  seq: number
  /** Replaced on a restore or another loss of writes, which voids every cursor. */
  epoch: string
  /** Of the latest write. See `gyms/runs.ts`. */
  run: string
  writtenAt: number
  /** `writtenAt` again, from the start of a server process until the next write. */
  restartedAfter: number | null
  createdAt: number
}

export interface PassKeyRow {
  gymId: string
  version: number
  key: Sealed
}

export interface GymDeviceRow {
  gymId: string
  deviceId: string
  personId: string
  hasKey: Flag
  lastSyncAt: number
  /** What `lastSyncAt` was before. */
  earlierSyncAt: number | null
}

export interface StandingColumns {
  role: Role
  status: Status
  membershipEndsOn: string | null
  freezes: string
}

export interface PersonRow extends StandingColumns {
  id: string
  gymId: string
  userId: string | null
  guardianId: string | null
  codeVersion: number
  keyVersion: number
  passPrinted: Flag
  holdsKey: Flag
  photoVersion: number | null
  /** When their latest photo was taken, or removed. */
  photoChangedAt: number | null
  tagDigest: string | null
  memberIdDigest: string | null
  details: Sealed
  openSince: number | null
  lastClockAt: number | null
  updatedAt: number
  /** A deleted person stays as a row without details, so that devices learn of it. */
  deletedAt: number | null
  seq: number
}

/** A person's standing from `since` until their next row. */
export interface StandingRow extends StandingColumns {
  gymId: string
  personId: string
  since: number
  deleted: Flag
  seq: number
}

export interface FormerScannerRow {
  gymId: string
  userId: string
  personId: string
  removedAt: number
}

export interface InviteRow {
  personId: string
  gymId: string
  tokenDigest: string
  expiresAt: number
}

export interface SessionRow {
  id: string
  gymId: string
  trainerId: string
  repeatId: string | null
  title: Sealed
  type: SessionType
  startsAt: number
  endsAt: number
  capacity: number
  invitedIds: string
  /** Its counted scans; `saveScans` keeps it. */
  attended: number
  cancelled: Flag
  deleted: Flag
  seq: number
}

export interface ScanRow {
  gymId: string
  id: string
  personId: string | null
  scannerPersonId: string
  deviceId: string
  mode: Mode
  sessionId: string | null
  scannedAt: number
  receivedAt: number
  method: Method
  result: Result
  reason: Reason | null
  direction: Direction | null
  clockJumped: Flag
  note: Sealed | null
  outcome: Outcome
  conflict: Conflict | null
  review: Review | null
  seq: number
}

export interface UndoRow {
  gymId: string
  scanId: string
  id: string
  undoneAt: number
}

/** Every time zone's days and hours begin on a quarter hour, so these serve whichever one a gym picks. */
export interface CheckInCountRow {
  gymId: string
  quarterStart: number
  count: number
}

/** See `Punch`. One that was scanned has its scan's id. */
export interface PunchRow {
  gymId: string
  id: string
  personId: string
  at: number
  source: PunchSource
  state: PunchState
  shown: Direction | null
  startsShift: Flag
  clockJumped: Flag
  receivedAt: number
  arrival: Arrival
  madeBy: string | null
  reason: Sealed | null
}

/** See `Check`. */
export interface ShiftCheckRow {
  gymId: string
  shiftId: string
  personId: string
  clockIn: number
  basis: string
  night: Flag
}

export interface ShiftCorrectionRow {
  gymId: string
  id: string
  personId: string
  clockIn: number
  clockOut: number | null
  removed: Flag
  originalClockIn: number | null
  originalClockOut: number | null
  reason: Sealed
  madeBy: string
  madeAt: number
}

export interface AuditRow {
  gymId: string
  id: string
  at: number
  /** Null for the server itself and for the command line. */
  actorId: string | null
  personId: string | null
  action: string
  details: Sealed
}

/** A write that was made under an `Idempotency-Key`. Each digest holds that key, which is not stored. */
export interface KeptWriteRow {
  /** A digest of the caller. */
  id: string
  /** Null for a write that needs no sign-in. */
  deviceDigest: string | null
  requestDigest: string
  /** Null when there was none, when it was too large, and once it has been erased. */
  answer: Sealed | null
  expiresAt: number
}

/** An id that a kept answer holds, so that the answer can be erased with that person, account or gym. */
export interface KeptMentionRow {
  mentionedId: string
  writeId: string
  expiresAt: number
}

export interface Tables {
  serverFacts: { name: string; value: string }
  /** Laid out and written by rate-limiter-flexible, on PostgreSQL. */
  rateLimits: { key: string; points: number; expire: number | null }
  users: UserRow
  devices: DeviceRow
  gyms: GymRow
  endedRuns: EndedRunRow
  losses: LossRow
  logos: { id: string; gymId: string; image: Uint8Array }
  passKeys: PassKeyRow
  people: PersonRow
  photos: { personId: string; gymId: string; image: Sealed }
  standings: StandingRow
  gymDevices: GymDeviceRow
  formerScanners: FormerScannerRow
  invites: InviteRow
  sessions: SessionRow
  scans: ScanRow
  undos: UndoRow
  checkInCounts: CheckInCountRow
  punches: PunchRow
  shiftChecks: ShiftCheckRow
  shiftCorrections: ShiftCorrectionRow
  audit: AuditRow
  keptWrites: KeptWriteRow
  keptMentions: KeptMentionRow
}
