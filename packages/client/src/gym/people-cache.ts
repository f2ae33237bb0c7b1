import type { Person } from '@gym/domain/api/records'
import { addDays } from '@gym/domain/days'
import { ENDING_SOON_DAYS, normaliseTag, type Role, type Status } from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'
import type { SqlValue, Statement } from '../ports.ts'
import type { GymContext } from './gym-state.ts'

export interface PeopleFilter {
  /** Every word must occur in the name, e-mail address, tag or member id. */
  text?: string
  role?: Role
  /**
   * `expired` includes those whose end date has passed, and `active` leaves them out. `ending` is active people
   * whose end date is near. `old-key` is passes that a key made which has since been replaced.
   */
  status?: Status | 'ending' | 'old-key'
}

export interface PeopleCache {
  byId(id: string): Promise<Person | null>
  byIds(ids: readonly string[]): Promise<Person[]>
  /** Who holds each of these tags, in their order. Give them as `normaliseTag` does. */
  byTags(tags: readonly string[]): Promise<Map<string, Person>>
  /** In name order, or for `ending` the soonest first. */
  search(filter: PeopleFilter, page?: { limit?: number; offset?: number }): Promise<Person[]>
  count(filter: PeopleFilter): Promise<number>
  ids(filter: PeopleFilter): Promise<string[]>
  /** Those whose pass this account shows: its own person and their children. */
  withPasses(): Promise<Person[]>
}

export const savePeople = (people: readonly Person[]): Statement => ({
  // Replacing a row would move it, and so rewrite its entry in every index.
  sql: `insert into people values (?, ?, ?, ?, ?, ?, ?, ?) on conflict (id) do update set
    search = excluded.search, role = excluded.role, status = excluded.status, ends_on = excluded.ends_on,
    tag = excluded.tag, has_code = excluded.has_code, body = excluded.body`,
  rows: people.map((person) => [
    person.id,
    searchText([person.name, person.email, person.tag, person.memberId].filter(Boolean).join('\n')),
    person.role,
    person.status,
    person.membershipEndsOn,
    person.tag ? normaliseTag(person.tag) : null,
    person.code ? 1 : 0,
    JSON.stringify(person),
  ]),
})

type Test = [sql: string, ...parameters: SqlValue[]]

const MOST_WORDS = 8
const STATUS_TODAY = "case when status = 'active' and ends_on < ? then 'expired' else status end"

export function createPeopleCache({ database, state, now }: GymContext): PeopleCache {
  async function read(clauses: string, parameters: SqlValue[]): Promise<Person[]> {
    const rows = await database.read<{ body: string }>(`select body from people ${clauses}`, parameters)
    return rows.map(({ body }) => JSON.parse(body) as Person)
  }

  function statusTest(status: NonNullable<PeopleFilter['status']>): Test {
    const { gym, calendar } = state.get()
    const today = calendar.dayOf(now())
    // The first test spares a gym that is on its first key from reading everyone.
    if (status === 'old-key')
      return ["? > 1 and body ->> 'keyVersion' < ?", gym.codeSecretVersion, gym.codeSecretVersion]
    return status === 'ending'
      ? ["status = 'active' and ends_on between ? and ?", today, addDays(today, ENDING_SOON_DAYS)]
      : [`${STATUS_TODAY} = ?`, today, status]
  }

  function where({ text = '', role, status }: PeopleFilter): [string, SqlValue[]] {
    const words = searchText(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS)
    const tests = words.map((word): Test => ['instr(search, ?)', word])
    if (role) tests.push(['role = ?', role])
    if (status) tests.push(statusTest(status))
    return [
      `where ${tests.map(([sql]) => sql).join(' and ') || 'true'}`,
      tests.flatMap(([, ...values]) => values),
    ]
  }

  return {
    byId: async (id) => (await read('where id = ?', [id]))[0] ?? null,
    byIds: (ids) =>
      read('where id in (select value from json_each(?)) order by search', [JSON.stringify(ids)]),
    async byTags(tags) {
      const found = await read('where tag in (select value from json_each(?))', [JSON.stringify(tags)])
      const holders = found.map((person) => [normaliseTag(person.tag ?? ''), person] as const)
      return new Map(holders.sort(([a], [b]) => tags.indexOf(a) - tags.indexOf(b)))
    },
    withPasses: () => read('where has_code = 1 order by search', []),
    search(filter, { limit = 50, offset = 0 } = {}) {
      const [sql, parameters] = where(filter)
      const order = filter.status === 'ending' ? 'ends_on, search' : 'search'
      return read(`${sql} order by ${order} limit ? offset ?`, [...parameters, limit, offset])
    },
    async count(filter) {
      const [sql, parameters] = where(filter)
      const [row] = await database.read<{ n: number }>(`select count(*) as n from people ${sql}`, parameters)
      return row?.n ?? 0
    },
    async ids(filter) {
      const [sql, parameters] = where(filter)
      const rows = await database.read<{ id: string }>(
        `select id from people ${sql} order by search`,
        parameters,
      )
      return rows.map(({ id }) => id)
    },
  }
}
