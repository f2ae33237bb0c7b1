import type { Gym, Person } from '@gym/domain/api/records'
import type { PassKey } from '@gym/domain/pass'
import type { Role } from '@gym/domain/person'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import type { DamageFacts } from '../mend.ts'
import type { Statement } from '../ports.ts'
import { CREATE_FACTS, type Migrations } from '../tables.ts'
import type { KioskLock } from './kiosk.ts'

/** `owner` names the server and the account. */
export const gymDatabaseName = (owner: string, gymId: string): string =>
  `gym-${bytesToHex(sha256(utf8ToBytes(`${owner} ${gymId}`))).slice(0, 32)}`

// `body` holds a record's JSON. The columns beside it are what it is looked up by.
export const GYM_MIGRATIONS: Migrations = [
  [
    CREATE_FACTS,
    `create table people (
      id text primary key, search text not null, role text not null, status text not null, ends_on text,
      tag text, has_code integer not null, body text not null)`,
    'create index people_by_name on people (search, role, status, ends_on)',
    'create index people_by_tag on people (tag) where tag is not null',
    'create index people_with_code on people (search) where has_code = 1',
    `create table sessions (
      id text primary key, starts_at integer not null, ends_at integer not null, body text not null)`,
    'create index sessions_by_time on sessions (ends_at)',
    `create table scans (
      id text primary key, person_id text, session_id text, mode text not null, scanned_at integer not null,
      outcome text not null, body text not null)`,
    'create index scans_by_person on scans (person_id, scanned_at)',
    'create index scans_by_session on scans (session_id) where session_id is not null',
    `create table outbox (
      position integer primary key, id text not null, kind text not null, made_at integer not null,
      body text not null, state text not null default 'pending', problem text, uploaded_at integer)`,
    "create index outbox_pending on outbox (position) where state = 'pending'",
    "create index outbox_rejected on outbox (position) where state = 'rejected'",
    'create table photos (person_id text primary key, version integer not null, image blob)',
    'create index photos_missing on photos (person_id, version) where image is null',
    'create table unsent_photos (person_id text primary key, image blob not null)',
  ],
  [
    // A photo that already waits is dated at the last contact with the server, or it would have gone then.
    'alter table unsent_photos add column taken_at integer not null default 0',
    `update unsent_photos set taken_at = coalesce(
      (select json_extract(value, '$') from facts where name = 'lastSyncAt'),
      (select max(uploaded_at) from outbox), 0)`,
    // These were turned away only because the device had become another gym's kiosk.
    `update outbox set state = 'pending'
      where state = 'rejected' and problem = 'This device can only scan. Sign in again to do more.'`,
  ],
  [
    'alter table people rename column status to cover',
    "update people set cover = json_array(cover, ends_on, body -> 'freezes')",
  ],
  ['create table deleted_people (id text primary key) without rowid'],
]

export interface GymFacts extends DamageFacts {
  gym: Gym
  /** The logo that was fetched last, as a `data:` address. Read it with `logoUriOf`. */
  logoFile: { id: string; uri: string } | null
  me: Person
  role: Role
  keys: PassKey[]
  cursor: string
  /** When the cache last matched the server. */
  lastSyncAt: number | null
  /** The server's, as last seen. Another one means it was restored and may lack our uploads. */
  epoch: string
  /** From the answer to the last push. Shown to the server, it proves a loss of what was uploaded. */
  pushMark: string
  clockOffset: number
  kiosk: KioskLock
}

/** Drops what was pulled. The outbox, and the scans it stands for, are never touched. */
export const CLEAR_CACHE: Statement[] = [
  'delete from people',
  'delete from deleted_people',
  'delete from sessions',
  'delete from photos',
  'delete from scans where id not in (select id from outbox)',
  "delete from facts where name not in ('epoch', 'pushMark', 'clockOffset', 'kiosk', 'logoFile', 'lostToDamage')",
].map((sql) => ({ sql }))

export const CLEAR_OUTBOX: Statement[] = ['outbox', 'scans', 'unsent_photos'].map((table) => ({
  sql: `delete from ${table}`,
}))
