import { isDamage } from './damage.ts'
import { NotPossible } from './errors.ts'
import type { Database, Ports, Statement } from './ports.ts'
import { readVersion, salvageRows, withReader, type Row } from './salvage.ts'
import { migrate, saveFacts, type Migrations } from './tables.ts'

/** A kind of database, and what of it is carried over when it is damaged. */
export interface Layout {
  migrations: Migrations
  /** Tables whose rows may exist nowhere else. */
  originals: string[]
  /** Tables that are kept if they can be read, and are no loss otherwise. */
  copies: string[]
  facts: string[]
  /** Run on what was carried over, in the same commit. */
  finish: Statement[]
}

export interface DamageFacts {
  /** Mending had to leave something behind, and nobody has taken note yet. */
  lostToDamage: boolean
}

const rescueOf = (name: string): string => `${name}-rescue`

const insert = (table: string, rows: Row[]): Statement[] =>
  rows.slice(0, 1).map((first) => ({
    sql: `insert into ${table} values (${Object.keys(first).map(() => '?')})`,
    rows: rows.map((row) => Object.values(row)),
  }))

/** The wrong key looks just like a damaged first page, except that it opens no other database either. */
async function requireRightKey(ports: Ports): Promise<void> {
  for (const other of (await ports.listDatabases()).sort()) {
    if (await withReader(ports, other, readVersion)) return
  }
  throw new NotPossible('The data on this device does not open with its key. Restart the device.')
}

/** One commit that makes an empty database hold what can be read of this one, at the same version. */
const salvage = (ports: Ports, name: string, layout: Layout): Promise<Statement[]> =>
  withReader(ports, name, async (read) => {
    const stored = await readVersion(read)
    if (stored === undefined) await requireRightKey(ports)
    const version = stored || layout.migrations.length
    const statements = migrate(layout.migrations.slice(0, version), 0)
    let lostToDamage = stored === undefined
    if (stored) {
      for (const table of [...layout.originals, ...layout.copies]) {
        const { rows, isWhole } = await salvageRows(read, table)
        statements.push(...insert(table, rows))
        lostToDamage ||= !isWhole && layout.originals.includes(table)
      }
      for (const fact of [...layout.facts, 'lostToDamage']) {
        statements.push(...insert('facts', (await read('select * from facts where name = ?', [fact])) ?? []))
      }
    }
    return lostToDamage ? [...statements, saveFacts<DamageFacts>({ lostToDamage })] : statements
  })

async function replace(ports: Ports, name: string, statements: Statement[]): Promise<void> {
  await ports.removeDatabase(name)
  const database = await ports.openDatabase(name)
  await database.write(statements).finally(database.close)
}

/**
 * Replaces a damaged database, which must be closed. What is saved goes to a rescue database first, so at every
 * moment one of the two holds it.
 */
export async function mend(ports: Ports, name: string, layout: Layout): Promise<void> {
  const saved = [...(await salvage(ports, name, layout)), ...layout.finish]
  await replace(ports, rescueOf(name), saved)
  await replace(ports, name, saved)
  await ports.removeDatabase(rescueOf(name))
}

async function finishInterruptedMending(ports: Ports, name: string, layout: Layout): Promise<void> {
  const rescue = rescueOf(name)
  if (!(await ports.listDatabases()).includes(rescue)) return
  const version = await withReader(ports, rescue, readVersion)
  if (version) await replace(ports, name, await salvage(ports, rescue, layout))
  else if (version === undefined) await requireRightKey(ports)
  await ports.removeDatabase(rescue)
}

/** Opens a database at its latest version for `start`. If either meets damage, both are repeated after mending. */
export async function openMended<Result>(
  ports: Ports,
  name: string,
  layout: Layout,
  start: (database: Database) => Promise<Result>,
): Promise<Result> {
  async function open(): Promise<Result> {
    const database = await ports.openDatabase(name)
    try {
      const [row] = await database.read<{ user_version: number }>('pragma user_version')
      const due = migrate(layout.migrations, row?.user_version ?? 0)
      if (due.length > 0) await database.write(due)
      return await start(database)
    } catch (error) {
      await database.close().catch(() => {})
      throw error
    }
  }

  await finishInterruptedMending(ports, name, layout)
  return open().catch(async (error: unknown) => {
    if (!isDamage(error)) throw error
    await mend(ports, name, layout)
    return open()
  })
}
