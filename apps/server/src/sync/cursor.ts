import type { GymRow } from '../db/schema.ts'
import { invalid } from '../http/errors.ts'

/** How far a device has read each kind of record, in the gym's counter. */
export interface Cursor {
  epoch: string
  /** Stands for what the device was allowed to see. When that changes, it starts again. */
  audience: string
  keyVersion: number
  people: number
  sessions: number
  scans: number
  /** Signed; see `marks.ts`. Cursors of the first release have none. */
  mark?: string
}

const CURSOR = /^([0-9a-f]+)\.([\w-]+)\.(\d{1,9})\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})(?:\.([\w.-]+))?$/

export const formatCursor = ({
  epoch,
  audience,
  keyVersion,
  people,
  sessions,
  scans,
  mark,
}: Required<Cursor>): string => [epoch, audience, keyVersion, people, sessions, scans, mark].join('.')

/** Whether nothing has been written to the gym since. */
export const isCurrent = ({ epoch, people, sessions, scans }: Cursor, gym: GymRow): boolean =>
  epoch === gym.epoch && [people, sessions, scans].every((position) => position === gym.seq)

export function parseCursor(text: string): Cursor {
  const [, epoch, audience, ...rest] = CURSOR.exec(text) ?? []
  if (!epoch || !audience) throw invalid({ cursor: 'Must be the cursor of an earlier pull' })
  const [keyVersion = 0, people = 0, sessions = 0, scans = 0] = rest.slice(0, 4).map(Number)
  return { epoch, audience, keyVersion, people, sessions, scans, mark: rest[4] }
}
