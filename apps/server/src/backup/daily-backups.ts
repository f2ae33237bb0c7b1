import { existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { toIso } from '@gym/domain/time'
import type { Context } from '../context.ts'
import { backUp, backupFolder, EXTENSION, UNFINISHED } from './write-backup.ts'

const KEPT_ON_SQLITE = 14
const DAILY = /^daily-\d{4}-\d\d-\d\d\.gymbackup/

/** One backup for each UTC day. Old ones go only after a new one is safe, and no other file is touched. */
export async function keepDailyBackups({ settings, db, log, now, stopping }: Context): Promise<void> {
  const kept = settings.GYM_BACKUPS_KEPT ?? (settings.DATABASE_URL ? 0 : KEPT_ON_SQLITE)
  const folder = backupFolder(settings)
  const today = `daily-${toIso(now()).slice(0, 10)}${EXTENSION}`
  if (kept === 0 || existsSync(join(folder, today))) return
  // A server that has lost its data must not push out the backups that still have it.
  if (!(await db.selectFrom('gyms').select('id').limit(1).executeTakeFirst())) return

  const earlier = existsSync(folder) ? (await readdir(folder)).filter((name) => DAILY.test(name)) : []
  const remove = (names: string[]): Promise<unknown> =>
    Promise.all(names.map((name) => rm(join(folder, name))))
  await remove(earlier.filter((name) => name.endsWith(UNFINISHED)))

  const { signal } = stopping
  try {
    await backUp(settings, { file: join(folder, today), madeAt: now(), log, signal })
  } catch (error) {
    if (signal.aborted) return
    throw error
  }
  log.info({ file: today }, 'Backed up')
  const byDate = earlier.filter((name) => name.endsWith(EXTENSION)).sort()
  // Any dated after today came of a clock that ran ahead, and would otherwise outlast all that are made until then.
  const newestFirst = [
    ...byDate.filter((name) => name > today),
    ...byDate.filter((name) => name < today),
  ].reverse()
  await remove(newestFirst.slice(kept - 1))
}
