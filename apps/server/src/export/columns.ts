import { toIso } from '@gym/domain/time'
import type { Vault } from '../crypto/vault.ts'
import type { GymRow, ScanRow, SessionRow } from '../db/schema.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import type { CsvColumns, CsvFormat } from '../reports/csv.ts'
import { termsOf } from '../sessions/session-view.ts'

/** On the gym's clock to read, and in UTC for programs, to which the night of a clock change is ambiguous. */
const timeColumns = <Row>(heading: string, of: (row: Row) => number): CsvColumns<Row> => ({
  [heading]: (row, format: CsvFormat) => format.dateTime(toIso(of(row))),
  [`${heading} (UTC)`]: (row) => toIso(of(row)),
})

export const GYM_COLUMNS: CsvColumns<GymRow> = {
  Name: (gym) => gym.name,
  'Time zone': (gym) => gym.timeZone,
  'First day of the week (1 is Monday)': (gym) => gym.weekStartsOn,
  ...timeColumns<GymRow>('Created', (gym) => gym.createdAt),
  'Gym id': (gym) => gym.id,
  Colour: (gym) => gym.colour,
}

/** Each heading is one that the import recognises. */
export const PEOPLE_COLUMNS: CsvColumns<StoredPerson> = {
  Name: (person) => person.name,
  'E-mail': (person) => person.email,
  Phone: (person) => person.phone,
  Role: (person) => person.role,
  Status: (person) => person.status,
  'Membership ends': (person) => person.membershipEndsOn,
  'Key tag': (person) => person.tag,
  'Member id': (person) => person.memberId,
  Note: (person) => person.note,
  'Freeze periods': ({ freezes }) => freezes.map(({ from, to }) => `${from}/${to}`).join(' '),
  'Gym Attendance id': (person) => person.id,
  "Guardian's Gym Attendance id": (person) => person.guardianId,
}

export type Named<Row> = Row & { name: string | null }

export const scanColumns = (vault: Vault): CsvColumns<Named<ScanRow>> => ({
  ...timeColumns<ScanRow>('Time', (scan) => scan.scannedAt),
  Name: (scan) => scan.name,
  Mode: (scan) => scan.mode,
  Method: (scan) => scan.method,
  'Result shown': (scan) => scan.result,
  Reason: (scan) => scan.reason,
  Direction: (scan) => scan.direction,
  Outcome: (scan) => scan.outcome,
  Conflict: (scan) => scan.conflict,
  Decision: (scan) => scan.review,
  Note: ({ id, note }) => note && vault.unseal<string>(note, id),
  'Scan id': (scan) => scan.id,
  'Person id': (scan) => scan.personId,
  'Session id': (scan) => scan.sessionId,
  'Scanned by (person id)': (scan) => scan.scannerPersonId,
  'Device id': (scan) => scan.deviceId,
})

export const sessionColumns = (vault: Vault): CsvColumns<Named<SessionRow>> => ({
  ...timeColumns<SessionRow>('Start', (session) => session.startsAt),
  ...timeColumns<SessionRow>('End', (session) => session.endsAt),
  Title: ({ id, title }) => vault.unseal<string>(title, id),
  Type: (session) => session.type,
  Trainer: (session) => session.name,
  Capacity: (session) => session.capacity,
  Cancelled: ({ cancelled }) => (cancelled ? 'yes' : 'no'),
  'Session id': (session) => session.id,
  'Repeat id': (session) => session.repeatId,
  'Trainer (person id)': (session) => session.trainerId,
  'Invited (person ids)': (session) => termsOf(session).invitedIds.join(' '),
})
