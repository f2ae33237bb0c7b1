import { statSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { toIso } from '@gym/domain/time'
import { checkBackup } from '../backup/read-backup.ts'
import { restoreBackup, vaultForBackups } from '../backup/restore.ts'
import { backUp, backupFolder, EXTENSION, stamp } from '../backup/write-backup.ts'
import { createLog } from '../log.ts'
import { explained, readSettings } from '../settings.ts'

export async function backup(path?: string): Promise<void> {
  const settings = readSettings(process.env)
  const madeAt = Date.now()
  const isFolder = !path || path.endsWith('/') || statSync(path, { throwIfNoEntry: false })?.isDirectory()
  const file = resolve(
    isFolder ? join(path || backupFolder(settings), `gym-${stamp(madeAt)}${EXTENSION}`) : path,
  )
  await backUp(settings, { file, madeAt, log: createLog(settings) }).catch(explained('No backup was made'))
  console.log(file)
  console.error(`Restoring it needs ${settings.GYM_KEY_FILE}. Keep a copy of that file in another place.`)
}

export async function restore(
  file: string,
  { check, ...options }: { check?: boolean; replace?: boolean; keepSignIns?: boolean },
): Promise<void> {
  const settings = readSettings(process.env)
  if (check) {
    const { madeAt } = await checkBackup(vaultForBackups(settings), file).catch(explained('Could not check'))
    return console.log(`${file} is a whole backup, made at ${toIso(madeAt)}.`)
  }

  const { madeAt, oldData } = await restoreBackup(settings, file, {
    ...options,
    log: createLog(settings),
  }).catch(explained('Could not restore'))
  console.log(`Restored the data as it was at ${toIso(madeAt)}.`)
  if (oldData) console.log(`The data that was here before is kept in ${oldData}`)
  console.log(
    options.keepSignIns
      ? 'Start the server. Scanners send back their later scans when they next sync.'
      : 'Every device is signed out. Start the server, and sign in on each scanner so that it sends back its later scans.',
  )
  console.log(
    'Other changes since then must be made again: above all suspensions, deletions and reissued cards.',
  )
}
