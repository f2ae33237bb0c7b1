import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { restoreBackup } from '@gym/server/backup/restore'
import { backUp } from '@gym/server/backup/write-backup'
import { createLog } from '@gym/server/log'
import { readSettings } from '@gym/server/settings'
import { tempFolder } from './cleanup.ts'

/** Backs a test server up while it runs, and gives the file. */
export async function backupOf(t, { environment, clock }) {
  const settings = readSettings(environment)
  const file = join(tempFolder(t), 'test.gymbackup')
  await backUp(settings, { file, madeAt: clock.now(), log: createLog(settings) })
  return file
}

export function restoreInto({ environment, clock }, file, options) {
  const settings = readSettings(environment)
  return restoreBackup(settings, file, { log: createLog(settings), now: clock?.now, ...options })
}

/** Stops the server, puts the backup in place of its data, and starts it again. */
export async function goBackTo(server, file, options) {
  await server.stop()
  const restored = await restoreInto(server, file, { replace: true, ...options })
  await server.start()
  return restored
}

/** Gives each table that is still empty a made-up row, so that a comparison covers tables that no test knows of. */
export async function fillEmptyTables({ db }) {
  for (const { name, columns } of await db.introspection.getTables()) {
    if (await db.selectFrom(name).selectAll().limit(1).executeTakeFirst()) continue
    const valueOf = (type) =>
      ({ text: `"Zoë"\n${randomUUID()}`, bytea: Buffer.of(0, 255, 7), bigint: 2 ** 52, int8: 2 ** 52 })[
        type
      ] ?? 1
    const row = Object.fromEntries(
      columns.map((column) => [column.name, valueOf(column.dataType.toLowerCase())]),
    )
    await db.insertInto(name).values(row).execute()
  }
}

/** Every row of every table that the database itself lists, less what a restore is meant to change. */
export async function everyRow({ db }) {
  const tables = {}
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'losses') continue
    const rows = await db.selectFrom(name).selectAll().execute()
    tables[name] = rows
      .filter((row) => row.action !== 'backup_restored')
      .map((row) =>
        name === 'gyms' ? { ...row, epoch: null, seq: null, writtenAt: null, restartedAfter: null } : row,
      )
      .map((row) => JSON.stringify(row))
      .sort()
  }
  return tables
}
