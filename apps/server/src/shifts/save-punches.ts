import type { ScanUpload } from '@gym/domain/api/sync'
import { arrivalOf, PUNCH_GRACE } from '@gym/domain/shift-flags'
import { isInGym } from '../db/in-gym.ts'
import { putRows } from '../db/put-rows.ts'
import { flag, type PunchRow, type ScanRow } from '../db/schema.ts'
import { lastInTouchAt } from '../gyms/gym-devices.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { isContender } from '../scans/read-scans.ts'
import { pairAgain } from './pair-again.ts'

export const isPunch = ({ mode, result }: Pick<ScanRow, 'mode' | 'result'>): boolean =>
  mode === 'shift' && result === 'accepted'

export type IncomingPunch = ScanUpload & { scanner: { personId: string; deviceId: string } }

/** Notes the punch of each new shift scan. Unlike the scan, it stays with a person who has been deleted. */
export async function notePunches(write: GymWrite, uploads: readonly IncomingPunch[]): Promise<void> {
  const { gym, now } = write
  const rows: PunchRow[] = []
  for (const [deviceId, own] of Map.groupBy(uploads, ({ scanner }) => scanner.deviceId)) {
    const haveWaited = own.some(({ scannedAt }) => now - Date.parse(scannedAt) > PUNCH_GRACE)
    const inTouchAt = haveWaited ? await lastInTouchAt(write, deviceId) : now
    for (const upload of own) {
      const at = Date.parse(upload.scannedAt)
      rows.push({
        gymId: gym.id,
        id: upload.id,
        personId: upload.personId!,
        at,
        source: upload.method === 'button' ? 'button' : 'scan',
        state: 'live',
        shown: upload.direction ?? null,
        startsShift: flag(upload.startsShift ?? false),
        clockJumped: flag(upload.clockJumped ?? false),
        receivedAt: now,
        arrival: arrivalOf(at, now, inTouchAt),
        madeBy: upload.scanner.personId,
        reason: null,
      })
    }
  }
  await putRows(write, 'punches', rows, ['id', 'gymId'])
}

/** Lets the punches follow their scans' outcomes, and sets to `duplicate` the scans that pairing finds to be so. */
export async function followScans(write: GymWrite, scans: readonly ScanRow[]): Promise<void> {
  if (scans.length === 0) return
  const byId = new Map(scans.map((scan) => [scan.id, scan]))
  const stored = await readPunches(write, [...byId.keys()])
  const changed = stored.flatMap((punch): PunchRow[] => {
    const state = isContender(byId.get(punch.id)!) ? 'live' : 'barred'
    return state === punch.state ? [] : [{ ...punch, state }]
  })
  await putRows(write, 'punches', changed, ['id', 'gymId'])

  for (const [personId, own] of Map.groupBy(stored, (punch) => punch.personId)) {
    const outcomes = await pairAgain(write, personId, Math.min(...own.map(({ at }) => at)))
    for (const scan of own.map(({ id }) => byId.get(id)!))
      scan.outcome = outcomes.get(scan.id) ?? scan.outcome
  }
}

export async function markUndoneLate(write: GymWrite, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return
  const punches = (await readPunches(write, ids)).map((punch): PunchRow => ({
    ...punch,
    state: 'undone_late',
  }))
  await putRows(write, 'punches', punches, ['id', 'gymId'])
}

function readPunches({ db, engine, gym }: GymWrite, ids: readonly string[]): Promise<PunchRow[]> {
  return db.selectFrom('punches').selectAll().where(engine.among('id', ids)).where(isInGym(gym.id)).execute()
}
