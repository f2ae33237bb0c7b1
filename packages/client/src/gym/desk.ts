import type { Person, Scan } from '@gym/domain/api/records'
import type { ScanUpload } from '@gym/domain/api/sync'
import type { Method, Mode, Reason } from '@gym/domain/scan'
import { toIso } from '@gym/domain/time'
import { ENTRY_WINDOW, judge, objectionsTo, type Door, type Verdict } from '@gym/domain/verdict'
import { NotPossible, Unreachable } from '../errors.ts'
import type { Queue } from '../queue.ts'
import type { SyncStore } from '../sync/sync-store.ts'
import { requireLastingStorage, type GymContext } from './gym-state.ts'
import { createIdentifier, type Identity } from './identify.ts'
import type { PeopleCache } from './people-cache.ts'
import type { ScanCache } from './scan-cache.ts'
import type { ClockFault, ServerClock } from './server-clock.ts'
import { termsOf, type SessionCache } from './session-cache.ts'
import { mayStartInstead, startTimeFor } from './starting-now.ts'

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
  /** The start of the shift that a clock-out ends. */
  clockedInAt: number | null
  /** The code may be newer than this device's copy of the gym. */
  needsSync: boolean
  /** The person is only who the code says it is: no key on this device signed it. The record names nobody. */
  isUnproven: boolean
  clockFault: ClockFault | null
}

type Refused = Pick<Scan, 'personId' | 'sessionId'>

/** Every call resolves once its event is committed on the device, and none waits for the network. */
export interface Desk {
  /** Judges what a camera read: a pass, a key tag or junk. */
  scan(code: string, target?: Target): Promise<ScanResult>
  /** Judges the readings of what a hardware scanner typed, which may be several tags run together. */
  scanTyped(readings: readonly string[], target?: Target): Promise<ScanResult[]>
  /** Manual lookup, or a name tapped on a roster. */
  choose(personId: string, target?: Target): Promise<ScanResult>
  /** Neither a pass nor anyone's tag. Nothing is recorded. */
  isStray(code: string): Promise<boolean>
  /** Who the unproven pass of a scan said it was. It is forgotten when the app closes. */
  claimedIn(scanId: string): string | null
  /** All that stands against the person of a refused scan now. */
  objectionsTo(refused: Refused): Promise<Reason[]>
  /** Admits the person of a refused scan, as a new scan that the owner sees listed with the reason. */
  letIn(refused: Refused, reason: string): Promise<ScanResult>
  /** "I am starting now": answers a clock-out that came of a missed punch. The new shift starts at that scan. */
  startInstead(clockOutId: string): Promise<ScanResult>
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
const SHIFT: Target = { mode: 'shift' }
/** More than a desk makes while a clock-out can still be made a start. */
const LATEST_SCANS = 500

const targetOf = ({ sessionId }: Refused): Target => (sessionId ? { mode: 'session', sessionId } : ENTRY)

export function createDesk(context: GymContext, parts: DeskParts): Desk {
  const { state } = context
  const { people, sessions, scans, clock, local, deviceId, newId, inTurn, onRecorded } = parts
  const identify = createIdentifier(context, people)
  const claims = new Map<string, string>()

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

  async function situation(target: Target, person: Person | null, at: number) {
    const { calendar } = state.get()
    const day = calendar.dayOf(at)
    const midnight = calendar.instantOf(day)
    return { at, day, midnight, door: await doorFor(target, person, midnight - ENTRY_WINDOW) }
  }

  async function record(
    result: ScanResult,
    more?: Pick<ScanUpload, 'note' | 'startsShift'>,
  ): Promise<ScanResult> {
    requireLastingStorage(context)
    const { id, at, target, method, person, verdict, clockFault } = result
    const event = {
      id,
      personId: result.isUnproven ? null : (person?.id ?? null),
      deviceId,
      mode: target.mode,
      sessionId: target.mode === 'session' ? target.sessionId : null,
      scannedAt: toIso(at),
      result: verdict.result,
      reason: 'reason' in verdict ? verdict.reason : undefined,
      method,
      direction: verdict.result === 'accepted' ? verdict.direction : undefined,
      // Minutes matter to a shift, and only the day to a visit.
      clockJumped: (target.mode === 'shift' ? clockFault !== null : clockFault === 'reset') || undefined,
      ...more,
    }
    if (result.isUnproven && person) claims.set(id, person.id)
    await local.push([{ kind: 'scan', event }])
    onRecorded(result.needsSync)
    return result
  }

  async function decide(identity: Identity, target: Target, note?: string): Promise<ScanResult> {
    if (state.get().keys.length === 0) {
      if (context.status.get().outage === 'server') throw new Unreachable('server')
      throw new NotPossible('Connect once to load this gym, then scan.')
    }
    const { credential, person, needsSync = false } = identity
    const { at, fault: clockFault } = await clock.stamp()
    const { day, midnight, door } = await situation(target, person, at)
    const verdict = judge({ credential, person, door, at, day })

    const earlierToday = door.mode === 'entry' ? door.enteredAt.filter((time) => time >= midnight) : null
    const visitsToday = earlierToday ? earlierToday.length + Number(verdict.result === 'accepted') : 0
    const isClockOut = door.mode === 'shift' && verdict.result === 'accepted' && verdict.direction === 'out'
    const clockedInAt = isClockOut ? door.clock.openSince : null
    const { method } = credential
    const isUnproven = person !== null && credential.method === 'pass' && !credential.pass
    return record(
      {
        id: newId(),
        at,
        target,
        method,
        person,
        verdict,
        visitsToday,
        clockedInAt,
        needsSync,
        isUnproven,
        clockFault,
      },
      { note },
    )
  }

  const personOf = async ({ personId }: Refused): Promise<Person | null> =>
    personId ? people.byId(personId) : null

  async function startInstead(clockOutId: string): Promise<ScanResult> {
    const latest = await scans.madeHere(LATEST_SCANS)
    const place = latest.findIndex(({ id }) => id === clockOutId)
    const clockOut = latest[place]
    const { at: now, fault: clockFault } = await clock.stamp()
    const person =
      clockOut && mayStartInstead(clockOut, latest.slice(0, place), now) && (await personOf(clockOut))
    if (!clockOut || !person)
      throw new NotPossible('Too late to change this punch. The owner can correct it.')
    return record(
      {
        id: newId(),
        at: startTimeFor(Date.parse(clockOut.scannedAt)),
        target: SHIFT,
        method: clockOut.method,
        person,
        verdict: { result: 'accepted', direction: 'in' },
        visitsToday: 0,
        clockedInAt: null,
        needsSync: false,
        isUnproven: false,
        clockFault,
      },
      { startsShift: true },
    )
  }

  return {
    scan: (code, target = ENTRY) => inTurn(async () => decide(await identify.one([code]), target)),
    scanTyped: (readings, target = ENTRY) =>
      inTurn(async () => {
        const results: ScanResult[] = []
        for (const identity of await identify.all(readings)) results.push(await decide(identity, target))
        return results
      }),
    choose: (personId, target = ENTRY) =>
      inTurn(async () =>
        decide({ credential: { method: 'manual' }, person: await people.byId(personId) }, target),
      ),
    isStray: identify.isStray,
    claimedIn: (scanId) => claims.get(scanId) ?? null,
    async objectionsTo(refused) {
      const person = await personOf(refused)
      return person ? objectionsTo(person, await situation(targetOf(refused), person, clock.now())) : []
    },
    letIn: (refused, reason) =>
      inTurn(async () =>
        decide(
          { credential: { method: 'override' }, person: await personOf(refused) },
          targetOf(refused),
          reason,
        ),
      ),
    startInstead: (clockOutId) => inTurn(() => startInstead(clockOutId)),
    undo: (scanId) =>
      inTurn(async () => {
        requireLastingStorage(context)
        await local.push([{ kind: 'undo', event: { id: newId(), scanId, undoneAt: toIso(clock.now()) } }])
        onRecorded(false)
      }),
  }
}
