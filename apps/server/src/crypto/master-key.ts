import { randomBytes, randomUUID } from 'node:crypto'
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { SetupError } from '../settings.ts'
import { flushFolder } from '../flush-folder.ts'

/** Reads the key. Only a server with no data yet may make one. */
export function loadMasterKey(file: string, hasData: boolean): Buffer {
  if (!existsSync(file)) {
    if (hasData) {
      throw new SetupError(
        `There is data, but no key at ${file}. Put the key file back, or point GYM_KEY_FILE at it.`,
      )
    }
    createKeyFile(file)
  }
  const hex = readFileSync(file, 'utf8').trim()
  if (!/^[0-9a-f]{64}$/i.test(hex)) throw new SetupError(`${file} is not a key: it must hold 64 hex digits.`)
  return Buffer.from(hex, 'hex')
}

export const wrongKey = (file: string): SetupError =>
  new SetupError(
    `The key in ${file} does not open this data. Point GYM_KEY_FILE at the key it was made with.`,
  )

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
