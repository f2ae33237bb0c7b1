import type { Person, Scan } from '@gym/domain/api/records'
import type { ScanUpload } from '@gym/domain/api/sync'
import {
  advanceClock,
  LONGEST_SHIFT,
  rewindClock,
  startClock,
  type ClockState,
} from '@gym/domain/clock-state'
import type { Mode, Outcome } from '@gym/domain/scan'
import { isDatedAhead, parseOrNull } from '@gym/domain/time'
import type { SqlValue, Statement } from '../ports.ts'
import type { GymContext } from './gym-state.ts'
import { isStartInstead } from './starting-now.ts'

/** A scan with what only the device that made it knows. */
export type OwnScan = Scan & Pick<ScanUpload, 'direction'>

/** This device's scans and the pulled ones, together. One not yet uploaded has the outcome it showed. */
export interface ScanCache {
  /** A person's check-ins and sessions attended, newest first. */
  history(personId: string, page?: { limit?: number; offset?: number }): Promise<Scan[]>
  /** The counted scans into a session, earliest first. */
  attendance(sessionId: string): Promise<Scan[]>
  /** The last scans made on this device, newest first. */
  madeHere(limit: number): Promise<OwnScan[]>
  /** The times of a person's counted scans after `since`, earliest first. */
  countedTimes(personId: string, mode: Mode, since: number): Promise<number[]>
  /** The server's word on a colleague's clock, moved on by the scans and undos that it had not yet seen. */
  clockOf(person: Person): Promise<ClockState>
  all(): Promise<Scan[]>
}

export const saveScans = (scans: readonly Scan[]): Statement => ({
  // An undo that is still waiting to upload outlasts the server's older word.
  sql: `insert into scans values (?, ?, ?, ?, ?, ?, ?) on conflict (id) do update set
    person_id = excluded.person_id, body = excluded.body,
    outcome = iif(outcome = 'undone', outcome, excluded.outcome)`,
  rows: scans.map(({ id, personId, outcome, ...rest }) => [
    id,
    personId,
    rest.sessionId,
    rest.mode,
    Date.parse(rest.scannedAt),
    outcome,
    JSON.stringify(rest),
  ]),
})

export const setOutcomes = (rows: [outcome: Outcome, scanId: string][]): Statement => ({
  sql: "update scans set outcome = ? where id = ? and outcome <> 'undone'",
  rows,
})

interface Row {
  id: string
  person_id: string | null
  outcome: Outcome
  body: string
}

const toScan = ({ id, person_id: personId, outcome, body }: Row): Scan => ({
  ...(JSON.parse(body) as Scan),
  id,
  personId,
  outcome,
})

export function createScanCache({ database, now }: GymContext): ScanCache {
  async function read(clauses: string, parameters: SqlValue[]): Promise<Scan[]> {
    const sql = `select scans.id, person_id, outcome, scans.body from ${clauses}`
    const rows = await database.read<Row>(sql, parameters)
    return rows.map(toScan)
  }

  async function madeHere(limit: number): Promise<OwnScan[]> {
    const rows = await database.read<Row & Pick<OwnScan, 'direction'>>(
      `select id, person_id, outcome, scans.body, outbox.body ->> 'direction' as direction
        from outbox cross join scans using (id) order by position desc limit ?`,
      [limit],
    )
    return rows.map((row) => ({ ...toScan(row), direction: row.direction }))
  }

  async function timesOf(outcome: Outcome, personId: string, mode: Mode, since: number): Promise<number[]> {
    const rows = await database.read<{ at: number }>(
      `select scanned_at as at from scans
        where person_id = ? and scanned_at > ? and mode = ? and outcome = ? order by scanned_at`,
      [personId, since, mode, outcome],
    )
    return rows.map(({ at }) => at)
  }

  return {
    countedTimes: (...which) => timesOf('counted', ...which),
    history: (personId, { limit = 100, offset = 0 } = {}) =>
      read(
        `scans where person_id = ? and mode <> 'shift' and outcome = 'counted'
          order by scanned_at desc limit ? offset ?`,
        [personId, limit, offset],
      ),
    attendance: (sessionId) =>
      read("scans where session_id = ? and outcome = 'counted' order by scanned_at", [sessionId]),
    madeHere,
    all: () => read('scans order by scanned_at', []),
    async clockOf({ id, clock }) {
      const heard = {
        openSince: parseOrNull(clock?.openSince ?? null),
        lastEventAt: parseOrNull(clock?.lastEventAt ?? null),
      }
      const told = isDatedAhead(heard.lastEventAt ?? 0, now())
        ? { openSince: null, lastEventAt: null }
        : heard
      const last = told.lastEventAt ?? 0
      const counted = await timesOf('counted', id, 'shift', last - LONGEST_SHIFT)
      const isUndone =
        (await timesOf('undone', id, 'shift', last - 1)).includes(last) && !counted.includes(last)
      const known = isUndone ? rewindClock(told, counted.filter((at) => at < last).at(-1) ?? null) : told
      return counted
        .filter((at) => at > last && !isDatedAhead(at, now()))
        .reduce((state, at) => (isStartInstead(state, at) ? startClock(at) : advanceClock(state, at)), known)
    },
  }
}
