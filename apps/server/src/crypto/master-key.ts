import { randomBytes, randomUUID } from 'node:crypto'
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { explained, SetupError } from '../settings.ts'
import { flushFolder } from '../flush-folder.ts'

/** Reads the key. Only a server with no data yet may make one. */
export function loadMasterKey(file: string, hasData: boolean): Buffer {
  if (hasData && !existsSync(file)) {
    throw new SetupError(
      `There is data, but no key at ${file}. Put the key file back, or point GYM_KEY_FILE at it.`,
    )
  }
  const hex = readKeyFile(file, !hasData)
  if (!/^[0-9a-f]{64}$/i.test(hex)) throw new SetupError(`${file} is not a key: it must hold 64 hex digits.`)
  return Buffer.from(hex, 'hex')
}

export const wrongKey = (file: string): SetupError =>
  new SetupError(
    `The key in ${file} does not open this data. Point GYM_KEY_FILE at the key it was made with. If this is that key, the data is damaged: restore a backup.`,
  )

function readKeyFile(file: string, mayCreate: boolean): string {
  try {
    if (mayCreate && !existsSync(file)) createKeyFile(file)
    return readFileSync(file, 'utf8').trim()
  } catch (error) {
    return explained(`GYM_KEY_FILE: could not use ${file}`)(error)
  }
}

function createKeyFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
  const draft = `${file}.${randomUUID()}`
  writeFileSync(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true })
  try {
    // A link fails where a rename would overwrite, so processes that start together agree on one key.
    linkSync(draft, file)
  } catch (error) {
    if (!existsSync(file)) throw error
  } finally {
    rmSync(draft)
  }
  flushFolder(dirname(file))
}
