import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export const bytesIn = (folder) =>
  Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))))

/** Every value of every table, as a dump would hold it. */
export async function dump({ db }) {
  const tables = await db.introspection.getTables()
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()))
  return Buffer.concat(
    rows
      .flat()
      .flatMap(Object.values)
      .map((value) => (Buffer.isBuffer(value) ? value : Buffer.from(`${value}`))),
  )
}
