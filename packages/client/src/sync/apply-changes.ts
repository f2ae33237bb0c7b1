import type { Changes } from '@gym/domain/api/sync'
import { createCalendar } from '@gym/domain/calendar'
import { DAY, RESEND_PERIOD } from '@gym/domain/time'
import { countBacklog } from '../gym/backlog.ts'
import { noteDeleted } from '../gym/deleted-people.ts'
import type { GymContext } from '../gym/gym-state.ts'
import { CLEAR_CACHE, type GymFacts } from '../gym/gym-tables.ts'
import { SEND_ALL_AGAIN } from '../gym/outbox.ts'
import { savePeople } from '../gym/people-cache.ts'
import { trackPhotos } from '../gym/photo-cache.ts'
import { saveScans } from '../gym/scan-cache.ts'
import { saveSessions } from '../gym/session-cache.ts'
import type { Statement } from '../ports.ts'
import { commit, saveFacts } from '../tables.ts'

const KEEP_CACHED = 8 * DAY

/** Commits a page together with its cursor, and only then tells the screens. */
export async function applyChanges(context: GymContext, page: Changes, restored: boolean): Promise<void> {
  const { database, state, status, now } = context
  const before = state.get()
  const previousSyncAt = page.reset ? null : status.get().lastSyncAt
  const lastSyncAt = page.more ? previousSyncAt : now()
  const isNewDay = Math.floor((status.get().lastSyncAt ?? 0) / DAY) !== Math.floor(now() / DAY)

  // Unchanged objects keep their identity, so that a quiet poll redraws nothing.
  const gym = JSON.stringify(page.gym) === JSON.stringify(before.gym) ? before.gym : page.gym
  const me = page.people.find(({ id }) => id === page.personId) ?? before.me
  const keys = page.keys ?? (page.reset ? [] : before.keys)
  const { role, cursor, epoch } = page
  const deletedPeople = page.deletedPersonIds.map((id) => [id])

  await commit(database, [
    ...(page.reset ? CLEAR_CACHE : []),
    ...(restored ? [SEND_ALL_AGAIN] : []),
    savePeople(page.people),
    ...trackPhotos(page),
    saveSessions(page.sessions),
    saveScans(page.scans),
    { sql: 'delete from people where id = ?', rows: deletedPeople },
    noteDeleted(page.deletedPersonIds),
    { sql: 'update scans set person_id = null where person_id = ?', rows: deletedPeople },
    {
      // Replaced, not removed: the server takes no "Let in anyway" without a reason.
      sql: "update outbox set body = json_replace(body, '$.note', 'Erased') where json_extract(body, '$.personId') in (select value from json_each(?))",
      rows: deletedPeople.length > 0 ? [[JSON.stringify(page.deletedPersonIds)]] : [],
    },
    { sql: 'delete from sessions where id = ?', rows: page.deletedSessionIds.map((id) => [id]) },
    ...(isNewDay && !page.more && !restored ? prune(now()) : []),
    saveFacts<GymFacts>({ gym, me, role, keys, cursor, epoch, lastSyncAt }),
  ])

  const calendar = gym.timeZone === before.calendar.timeZone ? before.calendar : createCalendar(gym.timeZone)
  state.set({ gym, calendar, me, role, keys, scanOnly: page.scanOnly })
  status.set({ lastSyncAt })
  // Their unsent photos went with them.
  if (deletedPeople.length > 0) status.set(await countBacklog(database))
}

const prune = (now: number): Statement[] => [
  { sql: "delete from outbox where state = 'uploaded' and uploaded_at < ?", rows: [[now - RESEND_PERIOD]] },
  { sql: 'delete from sessions where ends_at < ?', rows: [[now - KEEP_CACHED]] },
  {
    sql: `delete from scans where scanned_at < ? and id not in (select id from outbox)
      and (person_id is null or person_id not in (select id from people where has_code = 1))`,
    rows: [[now - KEEP_CACHED]],
  },
]
