import type { ScanUpload } from '@gym/domain/api/sync'
import { isInGym } from '../db/in-gym.ts'
import { flag, type ScanRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { isPunch, notePunches } from '../shifts/save-punches.ts'
import { distinct, readScans } from './read-scans.ts'
import { readHistories, recheck, type History } from './recheck.ts'
import { saveScans } from './save-scans.ts'

export type IncomingScan = ScanUpload & { scanner: Scanner }

/** The stored scan, or why there is none. */
export type Answer = ScanRow | string

export interface Scanner {
  personId: string
  /** The sign-in that sent the scans. */
  deviceId: string
  /** Handing in a queue after losing the right to scan. */
  removed: boolean
}

/** Stores the scans that are new. It answers each one, in order. */
export async function receiveScans(write: GymWrite, uploads: readonly IncomingScan[]): Promise<Answer[]> {
  if (uploads.length === 0) return []
  const known = await readScans(
    write,
    write.gym.id,
    uploads.map(({ id }) => id),
  )
  const histories = await readHistories(write, distinct(uploads.map(({ personId }) => personId)))
  const sessions = await readSessions(write, distinct(uploads.map(({ sessionId }) => sessionId)))

  const fresh: ScanRow[] = []
  const punches: IncomingScan[] = []
  const answers = uploads.map((upload) => {
    const seen = known.get(upload.id)
    if (seen) return seen
    const history = upload.personId ? histories.get(upload.personId) : undefined
    const problem = problemWith(upload, history, sessions)
    if (problem) return problem
    const scan = toRow(write, upload, history)
    known.set(scan.id, scan)
    fresh.push(scan)
    if (isPunch(scan)) punches.push(upload)
    return scan
  })

  await notePunches(write, punches)
  await saveScans(
    write,
    fresh.map((scan) => ({ scan, was: null })),
  )
  await keepAttendedSessions(write, fresh, sessions)
  return answers
}

type Sessions = Map<string, { deleted: number }>

async function readSessions({ db, engine, gym }: GymWrite, ids: string[]): Promise<Sessions> {
  if (ids.length === 0) return new Map()
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'deleted'])
    .where(engine.among('id', ids))
    .where(isInGym(gym.id))
    .execute()
  return new Map(rows.map((row) => [row.id, row]))
}

function problemWith(upload: IncomingScan, history: History | undefined, sessions: Sessions): string | null {
  const { personId, sessionId, mode, result, method, note, scanner } = upload
  if (personId && !history) return 'personId: Not a person of this gym'
  if (!personId && result === 'accepted') return 'personId: An accepted scan needs a person'
  if (method === 'button' && personId !== scanner.personId) return 'method: The button clocks only yourself'
  if (sessionId && !sessions.has(sessionId)) return 'sessionId: Not a session of this gym'
  if (!sessionId && mode === 'session') return 'sessionId: A scan in Session mode needs a session'
  return method === 'override' && !note ? 'note: Letting someone in anyway needs a reason' : null
}

function toRow(write: GymWrite, upload: IncomingScan, history: History | undefined): ScanRow {
  const { id, scanner, mode, result } = upload
  const method = upload.method ?? 'pass'
  const scannedAt = Date.parse(upload.scannedAt)
  const clockJumped = flag(upload.clockJumped ?? false)
  const { outcome, conflict } = recheck(
    write,
    { result, method, mode, scannedAt, clockJumped },
    history,
    scanner.removed,
  )
  const isAnonymous = !history || history.deleted
  return {
    gymId: write.gym.id,
    id,
    personId: isAnonymous ? null : (upload.personId ?? null),
    scannerPersonId: scanner.personId,
    deviceId: upload.deviceId,
    mode,
    sessionId: mode === 'session' ? (upload.sessionId ?? null) : null,
    scannedAt,
    receivedAt: write.now,
    method,
    result,
    reason: upload.reason ?? null,
    direction: upload.direction ?? null,
    clockJumped,
    note: upload.note && !isAnonymous ? write.vault.seal(upload.note, id) : null,
    outcome,
    conflict,
    review: null,
    seq: 0,
  }
}

/** A session was deleted as empty while an offline scanner was letting people in. It comes back, cancelled. */
async function keepAttendedSessions(
  { db, nextSeq }: GymWrite,
  scans: ScanRow[],
  sessions: Sessions,
): Promise<void> {
  const attended = new Set(scans.map(({ result, sessionId }) => result === 'accepted' && sessionId))
  for (const [id, { deleted }] of sessions) {
    if (!deleted || !attended.has(id)) continue
    await db
      .updateTable('sessions')
      .set({ deleted: 0, cancelled: 1, seq: nextSeq() })
      .where('id', '=', id)
      .execute()
  }
}
