import type { Person } from '@gym/domain/api/records'
import {
  isEndingSoon,
  normaliseTag,
  statusOn,
  type Cover,
  type DayStatus,
  type Role,
} from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'
import type { SqlValue, Statement } from '../ports.ts'
import type { GymContext } from './gym-state.ts'

export interface PeopleFilter {
  /** Every word must occur in the name, e-mail address, tag or member id. */
  text?: string
  role?: Role
  /** Today's. `ending` is those whose end date is near, and `old-key` is passes that a replaced key made. */
  status?: DayStatus | 'ending' | 'old-key'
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

const writeCover = ({ status, membershipEndsOn, freezes }: Cover): string =>
  JSON.stringify([status, membershipEndsOn, freezes])

function readCover(text: string): Cover {
  const [status, membershipEndsOn, freezes] = JSON.parse(text)
  return { status, membershipEndsOn, freezes }
}

export const savePeople = (people: readonly Person[]): Statement => ({
  // Replacing a row would move it, and so rewrite its entry in every index.
  sql: `insert into people values (?, ?, ?, ?, ?, ?, ?, ?) on conflict (id) do update set
    search = excluded.search, role = excluded.role, cover = excluded.cover, ends_on = excluded.ends_on,
    tag = excluded.tag, has_code = excluded.has_code, body = excluded.body`,
  rows: people.map((person) => [
    person.id,
    searchText([person.name, person.email, person.tag, person.memberId].filter(Boolean).join('\n')),
    person.role,
    writeCover(person),
    person.membershipEndsOn,
    person.tag ? normaliseTag(person.tag) : null,
    person.code ? 1 : 0,
    JSON.stringify(person),
  ]),
})

type Test = [sql: string, ...parameters: SqlValue[]]

const MOST_WORDS = 8

export function createPeopleCache({ database, state, now }: GymContext): PeopleCache {
  async function read(clauses: string, parameters: SqlValue[]): Promise<Person[]> {
    const rows = await database.read<{ body: string }>(`select body from people ${clauses}`, parameters)
    return rows.map(({ body }) => JSON.parse(body) as Person)
  }

  /** People share few covers, so each is put to the gym's own rule, and SQL need not repeat it. */
  async function statusTest(status: NonNullable<PeopleFilter['status']>): Promise<Test> {
    const { gym, calendar } = state.get()
    // The first test spares a gym that is on its first key from reading everyone.
    if (status === 'old-key')
      return ["? > 1 and body ->> 'keyVersion' < ?", gym.codeSecretVersion, gym.codeSecretVersion]
    const today = calendar.dayOf(now())
    const fits = (cover: Cover): boolean =>
      status === 'ending' ? isEndingSoon(cover, today) : statusOn(cover, today) === status
    const rows = await database.read<{ cover: string }>('select distinct cover from people')
    const fitting = rows.map(({ cover }) => cover).filter((cover) => fits(readCover(cover)))
    return ['cover in (select value from json_each(?))', JSON.stringify(fitting)]
  }

  async function where({ text = '', role, status }: PeopleFilter): Promise<[string, SqlValue[]]> {
    const words = searchText(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS)
    const tests = words.map((word): Test => ['instr(search, ?)', word])
    if (role) tests.push(['role = ?', role])
    if (status) tests.push(await statusTest(status))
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
    async search(filter, { limit = 50, offset = 0 } = {}) {
      const [sql, parameters] = await where(filter)
      const order = filter.status === 'ending' ? 'ends_on, search' : 'search'
      return read(`${sql} order by ${order} limit ? offset ?`, [...parameters, limit, offset])
    },
    async count(filter) {
      const [sql, parameters] = await where(filter)
      const [row] = await database.read<{ n: number }>(`select count(*) as n from people ${sql}`, parameters)
      return row?.n ?? 0
    },
    async ids(filter) {
      const [sql, parameters] = await where(filter)
      const rows = await database.read<{ id: string }>(
        `select id from people ${sql} order by search`,
        parameters,
      )
      return rows.map(({ id }) => id)
    },
  }
}
