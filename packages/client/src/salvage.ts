import { isDamage } from './damage.ts'
import type { Database, Ports, SqlValue } from './ports.ts'

export type Row = Record<string, SqlValue>

/** Answers null where the file is damaged. Any other failure is thrown. */
export type TryRead = (sql: string, parameters?: SqlValue[]) => Promise<Row[] | null>

export async function withReader<Result>(
  ports: Ports,
  name: string,
  work: (read: TryRead) => Promise<Result>,
): Promise<Result> {
  let database: Database | undefined
  async function close(): Promise<void> {
    await database?.close().catch(() => {})
    database = undefined
  }
  const read: TryRead = async (sql, parameters) => {
    const isFresh = !database
    try {
      database ??= await ports.openDatabase(name)
      return await database.read<Row>(sql, parameters)
    } catch (error) {
      if (!isDamage(error)) throw error
      // Once SQLCipher has met a bad page, even without saying so, it refuses the good ones too.
      await close()
      return isFresh ? null : read(sql, parameters)
    }
  }
  return work(read).finally(close)
}

/** 0 for an empty database, and undefined for one that does not open. */
export const readVersion = async (read: TryRead): Promise<number | undefined> =>
  (await read('pragma user_version'))?.[0]?.user_version as number | undefined

const BATCH = 100
/** More rows than a page holds. Past as many misses in a row, the search takes ever longer strides. */
const SINGLE_STEPS = 128
const LAST_ROWID = 2 ** 32

/** Every row that can still be reached, on both sides of any bad page. */
export async function salvageRows(read: TryRead, table: string): Promise<{ rows: Row[]; isWhole: boolean }> {
  const rows: Row[] = []
  let isWhole = true
  let limit = BATCH
  let misses = 0
  for (let passed = 0, stride = 1; passed < LAST_ROWID;) {
    const found = await read(`select rowid as at, * from ${table} where rowid >= ? order by rowid limit ?`, [
      passed + stride,
      limit,
    ])
    if (!found && limit > 1) {
      limit = 1
    } else if (!found) {
      isWhole = false
      passed += stride
      if (++misses > SINGLE_STEPS) stride *= 2
    } else if (stride > 1) {
      // The damage ends somewhere within this stride.
      stride = 1
      misses = 0
    } else {
      if (found.length === 0) break
      for (const { at, ...row } of found) {
        rows.push(row)
        passed = at as number
      }
      limit = Math.min(limit * 2, BATCH)
      misses = 0
    }
  }
  return { rows, isWhole }
}
