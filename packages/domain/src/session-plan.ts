import type { Calendar } from './calendar.ts'
import { addDays, daysBetween, type Day } from './days.ts'
import { capacityOf, type SessionTerms, type SessionType } from './session.ts'
import { DAY, toIso } from './time.ts'

/** A session as a timetable has it, with `HH:mm` on the gym's wall clock. */
export interface SessionPlan {
  title: string
  type: SessionType
  day: Day
  start: string
  end: string
  capacity: number
  invitedIds: string[]
}

/** What an edit changed, in a form that also fits a week that differs from the edited one. */
export interface SessionEdit {
  title?: string
  type?: SessionType
  capacity?: number
  daysLater?: number
  start?: string
  length?: number
  invited?: string[]
  uninvited?: string[]
}

const sinceMidnight = (time: string): number => Date.parse(`1970-01-01T${time}Z`)

/** In milliseconds of the wall clock. An end before the start is on the next day. */
export const lengthOf = ({ start, end }: Pick<SessionPlan, 'start' | 'end'>): number =>
  (sinceMidnight(end) - sinceMidnight(start) + DAY) % DAY

export const endAfter = (start: string, length: number): string =>
  toIso(sinceMidnight(start) + length).slice(11, 16)

export const planOf = (session: SessionTerms & { title: string }, calendar: Calendar): SessionPlan => ({
  title: session.title,
  type: session.type,
  day: calendar.dayOf(session.startsAt),
  start: calendar.timeOf(session.startsAt),
  end: calendar.timeOf(session.endsAt),
  capacity: capacityOf(session),
  invitedIds: [...session.invitedIds],
})

const without = (ids: readonly string[], others: readonly string[]): string[] =>
  ids.filter((id) => !others.includes(id))

/** Leaves out each field that is as it was. A start without an end keeps the length. */
export function editOf(plan: SessionPlan, wanted: Partial<SessionPlan>): SessionEdit {
  const ifNew = <Value>(value: Value, old: Value): Value | undefined => (value === old ? undefined : value)
  const { day = plan.day, start = plan.start, end, invitedIds = plan.invitedIds } = wanted
  return {
    title: ifNew(wanted.title, plan.title),
    type: ifNew(wanted.type, plan.type),
    capacity: ifNew(wanted.capacity, plan.capacity),
    daysLater: daysBetween(plan.day, day),
    start: ifNew(start, plan.start),
    length: end === undefined ? undefined : ifNew(lengthOf({ start, end }), lengthOf(plan)),
    invited: without(invitedIds, plan.invitedIds),
    uninvited: without(plan.invitedIds, invitedIds),
  }
}

export function edited(plan: SessionPlan, edit: SessionEdit): SessionPlan {
  const { title = plan.title, type = plan.type, capacity = plan.capacity } = edit
  const { daysLater = 0, start = plan.start, length = lengthOf(plan), invited = [], uninvited = [] } = edit
  return {
    title,
    type,
    capacity,
    day: addDays(plan.day, daysLater),
    start,
    end: endAfter(start, length),
    invitedIds: type === 'group' ? [] : [...new Set([...without(plan.invitedIds, uninvited), ...invited])],
  }
}

export type Places = Pick<SessionPlan, 'type' | 'capacity' | 'invitedIds'>

/** What is wrong with who a session is for, and the field to say it beside. */
export function objectionTo({
  type,
  capacity,
  invitedIds,
}: Places): { field: keyof Places; message: string } | null {
  if (type === 'group') return null
  const { size } = new Set(invitedIds)
  if (size === 0) return { field: 'invitedIds', message: 'Invite at least one person' }
  if (size <= capacity) return null
  return { field: 'capacity', message: `${size} people are invited, so it needs at least ${size} places` }
}
