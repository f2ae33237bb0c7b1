import type { Span } from '@gym/domain/time'
import { sql, type SelectQueryBuilder } from 'kysely'
import { invalid } from '../http/errors.ts'
import type { Tables } from './schema.ts'

export interface Page<Row> {
  rows: Row[]
  next: string | null
}

export interface PageOptions {
  size?: number
  order?: 'asc' | 'desc'
  within?: Span
}

const ALL_TIME: Span = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER }
const POSITION = /^(-?\d{1,16})_([0-9a-f-]{36})$/

/** One page in the order of a time column. It continues from a row, not an offset, so every page costs the same. */
export async function pageByTime<
  Table extends keyof Tables,
  Time extends string,
  Row extends { id: string } & Record<Time, number>,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  time: Time,
  after: string | null | undefined,
  { size = 100, order = 'desc', within = ALL_TIME }: PageOptions = {},
): Promise<Page<Row>> {
  const [column, id] = [sql.ref(time), sql.ref('id')]
  // One bound at each end: given two, SQLite may seek to the looser and walk from there.
  let { start, end } = within
  if (after) {
    const [, lastTime, lastId] = POSITION.exec(after) ?? []
    if (!lastId) throw invalid({ after: 'Must be the `next` of the page before' })
    const last = Number(lastTime)
    if (order === 'desc') end = Math.min(end, last + 1)
    else start = Math.max(start, last)
    query = query.where(({ or, eb }) =>
      or([eb(column, '<>', last), eb(id, order === 'desc' ? '<' : '>', lastId)]),
    )
  }
  const rows: Row[] = (await query
    .where(column, '>=', start)
    .where(column, '<', end)
    .orderBy(column, order)
    .orderBy(id, order)
    .limit(size + 1)
    .execute()) as Row[]
  const last = rows.length > size ? rows[size - 1] : undefined
  return { rows: rows.slice(0, size), next: last ? `${last[time]}_${last.id}` : null }
}
