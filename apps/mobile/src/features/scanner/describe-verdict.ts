import type { ScanResult } from '@gym/client/gym/desk'
import type { Person } from '@gym/domain/api/records'
import { daysBetween, type Day } from '@gym/domain/days'
import { METHOD_NAMES, REASON_MESSAGES } from '@gym/domain/messages'
import { firstName, freezeOn } from '@gym/domain/person'
import type { Format } from '../../state/format'

export interface Shown {
  signal: 'accepted' | 'duplicate' | 'refused'
  headline: string
  line: string
  notes: string[]
  /** Whose photo to show. */
  person: Person | null
}

export interface Setting {
  format: Format
  today: Day
  /** The screen faces the public. */
  unattended: boolean
}

const DONE = { entry: 'Checked in', in: 'Clocked in', out: 'Clocked out' }
const WARN_DAYS_BEFORE_END = 7

export function describeVerdict(result: ScanResult, setting: Setting): Shown {
  const { verdict, person, method, at } = result
  const { format, unattended } = setting
  const name = person && (unattended ? firstName(person.name) : person.name)
  const shown = (signal: Shown['signal'], line: string, notes: (string | false)[]): Shown => ({
    signal,
    headline: name ?? 'Refused',
    line,
    notes: [...notes, (method === 'tag' || method === 'override') && METHOD_NAMES[method]].filter(
      (note) => note !== false,
    ),
    person,
  })

  if (verdict.result === 'accepted') {
    return shown('accepted', `${DONE[verdict.direction ?? 'entry']} at ${format.time(at)}`, [
      result.visitsToday > 1 && `${ordinal(result.visitsToday)} visit today`,
      result.target.mode !== 'shift' && endingNote(person, setting.today),
    ])
  }
  if (verdict.result === 'duplicate') {
    return shown('duplicate', `Already scanned at ${format.time(verdict.earlierAt)}`, [])
  }
  // The queue behind need not learn why.
  if (unattended) {
    const line = verdict.result === 'inactive' ? 'Membership inactive' : REASON_MESSAGES[verdict.reason]
    return shown('refused', line, ['Please ask a member of staff'])
  }
  const freeze = verdict.reason === 'frozen' && person && freezeOn(person, setting.today)
  return shown('refused', REASON_MESSAGES[verdict.reason], [
    freeze ? `Frozen until ${format.day(freeze.to)}` : false,
  ])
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
