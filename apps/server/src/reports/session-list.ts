import type { ListedSession, ReportFilters } from '@gym/domain/api/reports'
import { attendanceRate } from '@gym/domain/attendance'
import { DELETED_PERSON } from '@gym/domain/messages'
import { capacityOf, DOORS_OPEN_BEFORE, sessionStatus } from '@gym/domain/session'
import { toIso } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { pageByTime } from '../db/paging.ts'
import type { GymRow, SessionRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import { sessionsOf } from '../sessions/read-sessions.ts'
import { termsOf } from '../sessions/session-view.ts'
import { turnoutOf } from '../sessions/turnout.ts'
import type { CsvColumns, PageReader } from './csv.ts'
import { personNames, type Labels } from './labels.ts'

export async function sessionList(
  context: Context,
  gym: GymRow,
  { personId, ...range }: ReportFilters,
): Promise<PageReader<ListedSession>> {
  const { start, end } = context.calendarOf(gym).spanOf(range)
  const within = { start, end: Math.min(end, context.now() + DOORS_OPEN_BEFORE + 1) }
  let sessions = sessionsOf(context, gym.id)
  if (personId)
    sessions = sessions.where('trainerId', '=', (await requirePerson(context, gym.id, personId)).id)
  const names = personNames(context, gym.id)
  return async (after, options) => {
    const { rows, next } = await pageByTime(sessions, 'startsAt', after, { ...options, within })
    return { next, rows: await listedSessions(context, names, rows) }
  }
}

export async function listedSessions(
  { vault, now }: Context,
  names: Labels,
  sessions: readonly SessionRow[],
): Promise<ListedSession[]> {
  const nameOf = await names(sessions.map(({ trainerId }) => trainerId))
  return sessions.map((session) => ({
    id: session.id,
    title: vault.unseal(session.title, session.id),
    type: session.type,
    trainer: nameOf(session.trainerId),
    startsAt: toIso(session.startsAt),
    status: sessionStatus(termsOf(session), now()),
    ...turnoutOf(session),
    overCapacity: session.attended > capacityOf(termsOf(session)),
  }))
}

export const SESSION_COLUMNS: CsvColumns<ListedSession> = {
  Start: ({ startsAt }, format) => format.dateTime(startsAt),
  'Time zone': (_, format) => format.timeZone,
  Session: ({ title }) => title,
  Type: ({ type }) => type,
  Trainer: ({ trainer }) => trainer ?? DELETED_PERSON,
  Status: ({ status }) => status,
  Attended: ({ attended }) => attended,
  Places: ({ places }) => places,
  'Rate (%)': (session) => (session.status === 'done' ? attendanceRate([session]) : null),
  Flags: ({ overCapacity }) => (overCapacity ? 'Over capacity' : null),
  'Start offset': ({ startsAt }, format) => format.offset(startsAt),
}
