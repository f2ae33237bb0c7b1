import { nextClockStep, type ClockState } from './clock-state.ts'
import type { Day } from './days.ts'
import type { VerifiedPass } from './pass.ts'
import { freezeOn, hasEnded, inactiveReason, type Standing } from './person.ts'
import type { Direction, Method, Mode, Reason, Result } from './scan.ts'
import { capacityOf, isOpenForScans, type SessionTerms } from './session.ts'
import { MINUTE } from './time.ts'

export const ENTRY_WINDOW = 10 * MINUTE

export interface Refusal {
  result: Exclude<Result, 'accepted' | 'duplicate'>
  reason: Reason
}

export type Verdict =
  { result: 'accepted'; direction?: Direction } | { result: 'duplicate'; earlierAt: number } | Refusal

export interface Holder extends Standing {
  id: string
  codeVersion: number
  keyVersion: number
}

/**
 * `pass` is null for a code that failed `verifyPass` and is nobody's tag. If it comes with a person, it says that it is
 * their next pass, which a key that this device has yet to get may have signed.
 */
export type Credential = { method: 'pass'; pass: VerifiedPass | null } | { method: Exclude<Method, 'pass'> }

/** What the person is being scanned into, with what is known of their accepted scans there. */
export type Door =
  | { mode: 'entry'; enteredAt: readonly number[] }
  | { mode: 'session'; session: SessionTerms | null; attendedAt: number | null; attendees: number }
  | { mode: 'shift'; clock: ClockState }

export interface Attempt {
  credential: Credential
  person: Holder | null
  door: Door
  at: number
  /** The gym's day at that instant. */
  day: Day
}

const invalid = (reason: Reason): Refusal => ({ result: 'invalid', reason })

/** The one rule for camera, hardware scanner, manual lookup and button alike. The first failed check decides. */
export function judge({ credential, person, door, at, day }: Attempt): Verdict {
  const pass = credential.method === 'pass' ? credential.pass : undefined
  if (pass === null) return invalid(person ? 'new_pass' : 'not_a_pass')
  if (!person) return { result: 'unknown', reason: 'unknown_person' }
  const refusal =
    (pass && checkVersion(pass, person)) ?? checkHolder(person, credential.method, door.mode, day)
  if (refusal) return refusal

  switch (door.mode) {
    case 'entry': {
      const earlierAt = door.enteredAt.find((earlier) => isRepeatEntry(earlier, at))
      return earlierAt === undefined ? { result: 'accepted' } : { result: 'duplicate', earlierAt }
    }
    case 'session':
      if (door.attendedAt !== null) return { result: 'duplicate', earlierAt: door.attendedAt }
      if (credential.method === 'override' && door.session) return { result: 'accepted' }
      return sessionRefusals(door, person.id, at)[0] ?? { result: 'accepted' }
    case 'shift': {
      const step = nextClockStep(door.clock, at)
      return 'repeats' in step
        ? { result: 'duplicate', earlierAt: step.repeats }
        : { result: 'accepted', direction: step.direction }
    }
  }
}

/** All that "Let in anyway" would set aside, where `judge` stops at the first. */
export function objectionsTo(
  person: Holder,
  { door, at, day }: Omit<Attempt, 'credential' | 'person'>,
): Reason[] {
  const ofStanding = [
    person.status !== 'active' && person.status,
    hasEnded(person, day) && 'ended',
    freezeOn(person, day) !== undefined && 'frozen',
  ] as const
  const ofSession = door.mode === 'session' ? sessionRefusals(door, person.id, at) : []
  return [...ofStanding.filter((reason) => reason !== false), ...ofSession.map(({ reason }) => reason)]
}

/** Looks both ways, since another scanner's clock may be a little ahead. */
export const isRepeatEntry = (earlierAt: number, at: number): boolean =>
  Math.abs(at - earlierAt) < ENTRY_WINDOW

function checkVersion(pass: VerifiedPass, person: Holder): Refusal | null {
  if (pass.codeVersion === person.codeVersion && pass.keyVersion === person.keyVersion) return null
  const newer = pass.codeVersion > person.codeVersion && pass.keyVersion >= person.keyVersion
  return invalid(newer ? 'new_pass' : 'old_pass')
}

/** The server repeats this check against the standing that the person really had at the time. */
export function checkHolder(standing: Standing, method: Method, mode: Mode, day: Day): Refusal | null {
  const inactive = method === 'override' ? null : inactiveReason(standing, day)
  if (inactive) return { result: 'inactive', reason: inactive }
  if (mode !== 'shift') return null
  if (standing.role === 'member') return invalid('not_staff')
  // Wages need proof of who it was: a signed pass, or the person's own sign-in.
  return method === 'pass' || method === 'button' ? null : invalid('pass_required')
}

function sessionRefusals(
  { session, attendees }: Extract<Door, { mode: 'session' }>,
  personId: string,
  at: number,
): Refusal[] {
  if (!session) return [invalid('session_cancelled')]
  const refusals: (Refusal | false)[] = [
    session.cancelled && invalid('session_cancelled'),
    !isOpenForScans(session, at) && invalid('session_not_open'),
    session.type === 'personal' &&
      !session.invitedIds.includes(personId) && { result: 'not_invited', reason: 'not_invited' },
    attendees >= capacityOf(session) && { result: 'full', reason: 'full' },
  ]
  return refusals.filter((refusal) => refusal !== false)
}
