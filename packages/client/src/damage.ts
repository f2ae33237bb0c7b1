import { NotPossible } from './errors.ts'
import type { Database } from './ports.ts'

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. Of an error, only the message leaves a browser's worker. */
export const isDamage = (error: unknown): boolean =>
  error instanceof BeingMended || /disk image is malformed|file is not a database/.test(String(error))

/** The database that was asked is being replaced by a mended one. */
export class BeingMended extends NotPossible {
  constructor() {
    super('This device is repairing its data. Try again in a moment.')
  }
}

/** From the first sign of damage it answers nothing more, so that work under way cannot mix old data with new. */
export function watchForDamage(database: Database, onDamage: () => void): Database {
  let failure: BeingMended | undefined
  let closed: Promise<void> | undefined

  async function watched<Result>(work: () => Promise<Result>): Promise<Result> {
    if (failure) throw failure
    try {
      return await work()
    } catch (error) {
      if (!isDamage(error)) throw error
      if (!failure) onDamage()
      throw (failure ??= new BeingMended())
    }
  }

  return {
    read: (sql, parameters) => watched(() => database.read(sql, parameters)),
    write: (statements) => watched(() => database.write(statements)),
    close: () => (closed ??= database.close()),
  }
}
