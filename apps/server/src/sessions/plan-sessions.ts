import type { Session } from '@gym/domain/api/records'
import type { SessionChanges, SessionFields } from '@gym/domain/api/sessions'
import { placesIn } from '@gym/domain/attendance'
import type { Day } from '@gym/domain/days'
import {
  edited,
  editOf,
  objectionTo,
  planOf,
  type SessionEdit,
  type SessionPlan,
} from '@gym/domain/session-plan'
import { v7 as uuid } from 'uuid'
import { putRows } from '../db/put-rows.ts'
import type { SessionRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { conflict, invalid } from '../http/errors.ts'
import { readPeople } from '../people/read-people.ts'
import { withFollowing } from './read-sessions.ts'
import { admissionsTo, schedule } from './save-sessions.ts'
import { termsOf } from './session-view.ts'
import { wasHeld } from './turnout.ts'

type Saved = Promise<{ sessions: Session[] }>

export async function createSessions(write: GymWrite, trainerId: string, fields: SessionFields): Saved {
  await checkGuests(write, fields.invitedIds)
  const repeatId = fields.weeks > 1 ? uuid() : null
  const rows = Array.from({ length: fields.weeks }, (_, week) => {
    const id = uuid()
    const plan = edited(fields, { daysLater: 7 * week })
    return {
      id,
      gymId: write.gym.id,
      trainerId,
      repeatId,
      attended: 0,
      cancelled: 0,
      deleted: 0,
      title: write.vault.seal(plan.title, id),
      ...placeColumns(plan),
      ...timeColumns(write, plan),
    } as const
  })
  return schedule(write, rows)
}

/** Each week takes what differs from the edited session, and keeps the rest of its own. */
export async function editSessions(write: GymWrite, session: SessionRow, changes: SessionChanges): Saved {
  const edit = editOf(planIn(write, session), changes)
  await checkGuests(write, edit.invited ?? [])
  const rows = changes.following ? await withFollowing(write, session) : [session]
  const isOver = (row: SessionRow): boolean => row.endsAt <= write.now
  // An edit of the weeks to come may start from one that is over. Those stay as they took place, under the one title.
  const looksAhead = !rows.every(isOver)
  if (looksAhead && isOver(session) && edit.daysLater)
    throw conflict('over', 'This week is over. Move the day from one that is still to come.', 'day')
  const saved: SessionRow[] = []
  for (const row of rows)
    saved.push(
      await editRow(write, row, looksAhead && isOver(row) ? { title: edit.title } : edit, row === session),
    )
  if (edit.title !== undefined) await resendAdmissions(write, rows)
  return schedule(write, saved)
}

async function editRow(
  write: GymWrite,
  row: SessionRow,
  edit: SessionEdit,
  isOpened: boolean,
): Promise<SessionRow> {
  const before = planIn(write, row)
  const after = edited(before, edit)
  const differsIn = (...fields: (keyof SessionPlan)[]): boolean =>
    fields.some((field) => String(before[field]) !== String(after[field]))
  const next = {
    ...row,
    title: write.vault.seal(after.title, row.id),
    ...placeColumns(after),
    ...(differsIn('day', 'start', 'end') && timeColumns(write, after)),
  }
  if (differsIn('day')) await checkMayMove(write, row, after.day)
  if (differsIn('type', 'capacity', 'invitedIds')) {
    const objection = objectionTo(after)
    if (objection)
      throw invalid({ [objection.field]: objection.message + (isOpened ? '' : ` on ${before.day}`) })
    checkRateHolds(write, row, next)
  }
  return next
}

const planIn = ({ vault, calendar }: GymWrite, row: SessionRow): SessionPlan =>
  planOf({ ...termsOf(row), title: vault.unseal(row.title, row.id) }, calendar)

const placeColumns = ({ type, capacity, invitedIds }: SessionPlan) => ({
  type,
  capacity,
  invitedIds: JSON.stringify(invitedIds),
})

function timeColumns({ calendar }: GymWrite, { day, start, end }: SessionPlan) {
  if (start === end) throw invalid({ end: 'Must differ from the start' })
  const { start: startsAt, end: endsAt } = calendar.between(day, start, end)
  if (endsAt <= startsAt) throw invalid({ start: `The clocks skip this time on ${day}` })
  return { startsAt, endsAt }
}

async function checkGuests(write: GymWrite, ids: string[]): Promise<void> {
  const people = await readPeople(write, write.gym.id, ids)
  if (!ids.every((id) => people.has(id))) throw invalid({ invitedIds: 'Invite only people of this gym' })
}

/** Its attendance would go with it, and those who came would be duplicates on the new day. */
async function checkMayMove(write: GymWrite, session: SessionRow, day: Day): Promise<void> {
  const scans = await admissionsTo(write, [session])
  if (scans.length === 0 || scans.some(({ scannedAt }) => write.calendar.dayOf(scannedAt) === day)) return
  throw conflict('attended', 'People were scanned in on another day. Create a new session instead.', 'day')
}

/** A session's places are what its attendance is rated against. */
function checkRateHolds({ now }: GymWrite, before: SessionRow, after: SessionRow): void {
  const [had, has] = [placesIn(termsOf(before)), placesIn(termsOf(after))]
  const field = after.type === 'group' ? 'capacity' : 'invitedIds'
  if (has !== had && wasHeld(before, now))
    throw conflict('attended', 'This session is over, so it keeps the places that it had.', field)
  if (has < had && has < before.attended)
    throw conflict('attended', `${before.attended} people are already scanned in.`, field)
}

/** A member's History has a session's title only as part of their scan. */
async function resendAdmissions(write: GymWrite, sessions: readonly SessionRow[]): Promise<void> {
  const scans = await admissionsTo(write, sessions)
  await putRows(
    write,
    'scans',
    scans.map((scan) => ({ ...scan, seq: write.nextSeq() })),
    ['id', 'gymId'],
  )
}
