import type { Person, Scan } from '@gym/domain/api/records'
import type { Method, Mode } from '@gym/domain/scan'
import { toIso } from '@gym/domain/time'
import { ENTRY_WINDOW, judge, type Door, type Verdict } from '@gym/domain/verdict'
import { NotPossible } from '../errors.ts'
import type { Queue } from '../queue.ts'
import type { SyncStore } from '../sync/sync-store.ts'
import type { GymContext } from './gym-state.ts'
import { identify, identifyTyped, type Identity } from './identify.ts'
import type { PeopleCache } from './people-cache.ts'
import type { ScanCache } from './scan-cache.ts'
import type { ServerClock } from './server-clock.ts'
import { termsOf, type SessionCache } from './session-cache.ts'

export type Target = { mode: Exclude<Mode, 'session'> } | { mode: 'session'; sessionId: string }

export interface ScanResult {
  id: string
  at: number
  target: Target
  method: Method
  person: Person | null
  verdict: Verdict
  /** The person's check-ins on this day, this one included. Zero outside Entry mode. */
  visitsToday: number
}

/** Every call resolves once its event is committed on the device, and none waits for the network. */
export interface Desk {
  /** Judges what a camera read: a pass, a key tag or junk. */
  scan(code: string, target?: Target): Promise<ScanResult>
  /** Judges the readings of what a hardware scanner typed, which may be several tags run together. */
  scanTyped(readings: readonly string[], target?: Target): Promise<ScanResult[]>
  /** Manual lookup, or a name tapped on a roster. */
  choose(personId: string, target?: Target): Promise<ScanResult>
  /** Admits the person of a refused scan, as a new scan that the owner sees listed with the reason. */
  letIn(refused: Pick<Scan, 'personId' | 'sessionId'>, reason: string): Promise<ScanResult>
  undo(scanId: string): Promise<void>
}

export interface DeskParts {
  people: PeopleCache
  sessions: SessionCache
  scans: ScanCache
  clock: ServerClock
  local: SyncStore
  deviceId: string
  newId(): string
  inTurn: Queue
  /** Called after each commit. `cacheBehind` means that a sync may change the answer. */
  onRecorded(cacheBehind: boolean): void
}

const ENTRY: Target = { mode: 'entry' }

export function createDesk({ state }: GymContext, parts: DeskParts): Desk {
  const { people, sessions, scans, clock, local, deviceId, newId, inTurn, onRecorded } = parts

  async function doorFor(target: Target, person: Person | null, since: number): Promise<Door> {
    if (!person) return { mode: 'entry', enteredAt: [] }
    if (target.mode === 'session') {
      const [session, attendance] = await Promise.all([
        sessions.byId(target.sessionId),
        scans.attendance(target.sessionId),
      ])
      const earlier = attendance.find(({ personId }) => personId === person.id)
      return {
        mode: 'session',
        session: session && termsOf(session),
        attendedAt: earlier ? Date.parse(earlier.scannedAt) : null,
        attendees: new Set(attendance.map(({ id, personId }) => personId ?? id)).size,
      }
    }
    if (target.mode === 'shift') return { mode: 'shift', clock: await scans.clockOf(person) }
    return { mode: 'entry', enteredAt: await scans.countedTimes(person.id, 'entry', since) }
  }

  async function decide([credential, person]: Identity, target: Target, note?: string): Promise<ScanResult> {
    const { calendar, keys } = state.get()
    if (keys.length === 0) throw new NotPossible('Connect once to load this gym, then scan.')
    const { at, jumped } = await clock.stamp()
    const day = calendar.dayOf(at)
    const midnight = calendar.instantOf(day)
    const door = await doorFor(target, person, midnight - ENTRY_WINDOW)
    const verdict = judge({ credential, person, door, at, day })

    const id = newId()
    const { method } = credential
    const accepted = verdict.result === 'accepted'
    const event = {
      id,
      personId: person?.id ?? null,
      deviceId,
      mode: target.mode,
      sessionId: target.mode === 'session' ? target.sessionId : null,
      scannedAt: toIso(at),
      result: verdict.result,
      reason: 'reason' in verdict ? verdict.reason : undefined,
      method,
      note,
      direction: accepted ? verdict.direction : undefined,
      clockJumped: (jumped && target.mode === 'shift') || undefined,
    }
    await local.push([{ kind: 'scan', event }])
    onRecorded(verdict.result === 'unknown' || event.reason === 'new_pass')

    const earlierToday = door.mode === 'entry' ? door.enteredAt.filter((time) => time >= midnight) : null
    const visitsToday = earlierToday ? earlierToday.length + Number(accepted) : 0
    return { id, at, target, method, person, verdict, visitsToday }
  }

  return {
    scan: (code, target = ENTRY) =>
      inTurn(async () => decide(await identify(state.get(), people, [code]), target)),
    scanTyped: (readings, target = ENTRY) =>
      inTurn(async () => {
        const results: ScanResult[] = []
        for (const identity of await identifyTyped(state.get(), people, readings)) {
          results.push(await decide(identity, target))
        }
        return results
      }),
    choose: (personId, target = ENTRY) =>
      inTurn(async () => decide([{ method: 'manual' }, await people.byId(personId)], target)),
    letIn: ({ personId, sessionId }, reason) =>
      inTurn(async () => {
        const person = personId ? await people.byId(personId) : null
        return decide(
          [{ method: 'override' }, person],
          sessionId ? { mode: 'session', sessionId } : ENTRY,
          reason,
        )
      }),
    undo: (scanId) =>
      inTurn(async () => {
        await local.push([{ kind: 'undo', event: { id: newId(), scanId, undoneAt: toIso(clock.now()) } }])
        onRecorded(false)
      }),
  }
}
