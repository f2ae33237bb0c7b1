import type { ScanResult } from '@gym/client/gym/desk'
import type { Person } from '@gym/domain/api/records'
import { minutesBetween } from '@gym/domain/clock-state'
import { daysBetween, type Day } from '@gym/domain/days'
import { METHOD_NAMES, REASON_MESSAGES } from '@gym/domain/messages'
import { firstName, freezeOn } from '@gym/domain/person'
import { formatMinutes } from '@gym/domain/shifts'
import type { Refusal } from '@gym/domain/verdict'
import type { Format } from '../../state/format'

export interface Shown {
  signal: 'accepted' | 'duplicate' | 'refused'
  headline: string
  /** A punch's direction and length, in the largest type, since a wrong one must be noticed there and then. */
  lead?: string
  line: string
  notes: string[]
  /** Whose photo to show. */
  person: Person | null
  /** The scan that "I am starting now" would answer. */
  clockOutId?: string
}

export interface Setting {
  format: Format
  today: Day
  /** The screen faces the public. */
  unattended: boolean
}

export const DONE = { entry: 'Checked in', in: 'Clocked in', out: 'Clocked out' }
const WARN_DAYS_BEFORE_END = 7

export const notRecorded = (why: string): Shown => ({
  signal: 'refused',
  headline: 'Not recorded',
  line: why,
  notes: [],
  person: null,
})

export function describeVerdict(result: ScanResult, setting: Setting): Shown {
  const { verdict, person, method, at } = result
  const { format, unattended } = setting
  const name = person && (unattended ? firstName(person.name) : person.name)
  const shown = (signal: Shown['signal'], line: string, notes: (string | false)[]): Shown => ({
    signal,
    headline: name ?? 'Refused',
    line,
    notes: [
      ...notes,
      (method === 'tag' || method === 'override') && METHOD_NAMES[method],
      result.clockFault === 'reset' && "Check this device's date",
    ].filter((note) => note !== false),
    person,
  })

  if (verdict.result === 'accepted') {
    const { direction } = verdict
    const since = result.clockedInAt
    const line = `${DONE[direction ?? 'entry']} at ${format.time(at)}`
    if (since !== null) {
      const lead = `Out · ${formatMinutes(minutesBetween(since, at))}`
      return {
        ...shown('accepted', `${line}, in since ${format.time(since)}`, []),
        lead,
        clockOutId: result.id,
      }
    }
    if (direction) return { ...shown('accepted', line, []), lead: 'In' }
    return shown('accepted', line, [
      result.visitsToday > 1 && `${ordinal(result.visitsToday)} visit today`,
      endingNote(person, setting.today),
    ])
  }
  if (verdict.result === 'duplicate') {
    return shown('duplicate', `Already scanned at ${format.time(verdict.earlierAt)}`, [])
  }
  // The queue behind need not learn why.
  if (unattended) {
    const line = verdict.result === 'inactive' ? 'Membership inactive' : refusalLine(verdict, result)
    return shown('refused', line, ['Please ask a member of staff'])
  }
  const freeze = verdict.reason === 'frozen' && person && freezeOn(person, setting.today)
  return shown('refused', refusalLine(verdict, result), [
    result.isUnproven && 'Not checked: make sure it is them',
    verdict.reason === 'not_a_pass' && result.needsSync && 'If it is new, sync and scan again',
    freeze ? `Frozen until ${format.day(freeze.to)}` : false,
  ])
}

function refusalLine({ reason }: Refusal, { needsSync }: ScanResult): string {
  if (reason !== 'unknown_person') return REASON_MESSAGES[reason]
  return needsSync ? `${REASON_MESSAGES[reason]} – sync needed` : 'No longer in this gym'
}

function endingNote(person: Person | null, today: Day): string | false {
  if (!person?.membershipEndsOn) return false
  const days = daysBetween(today, person.membershipEndsOn)
  if (days < 0 || days > WARN_DAYS_BEFORE_END) return false
  return `Membership ends ${['today', 'tomorrow'][days] ?? `in ${days} days`}`
}

function ordinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1
  return `${count}${(!isTeen && ['', 'st', 'nd', 'rd'][count % 10]) || 'th'}`
}
