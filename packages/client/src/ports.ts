/** What a device needs from the platform it runs on. */
export interface Ports {
  /** Opens, or creates, the encrypted database of that name. Names hold only letters, digits and hyphens. */
  openDatabase(name: string): Promise<Database>
  listDatabases(): Promise<string[]>
  /** Deletes a closed database and its logs, whatever state they are in. There need not be one. */
  removeDatabase(name: string): Promise<void>
  secrets: Secrets
  /**
   * `blank` has never been written to, so the device starts without waiting for a database. `temporary` is blank too,
   * and ends with the page, as in a private window, so it takes nothing that would have to wait for an upload.
   */
  storage: 'kept' | 'blank' | 'temporary'
  fetch: typeof fetch
  /** The device's own clock in epoch milliseconds, right or wrong. */
  now(): number
  /** A fresh UUID. Version 7 keeps inserts at the end of the server's index. */
  newId(): string
  /** How the owner's list of scanners names this device, such as "Chrome on Windows". */
  deviceName: string
}

export type DatabasePorts = Pick<Ports, 'openDatabase' | 'listDatabases' | 'removeDatabase'>

export type SqlValue = string | number | Uint8Array | null

/** One statement with `?` parameters, run once for each of `rows`, or once when `rows` is left out. */
export interface Statement {
  sql: string
  rows?: SqlValue[][]
}

/** Calls take effect in the order they were made, and a read never sees half of a write. */
export interface Database {
  read<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>
  /** One transaction. It resolves only once the commit would survive a crash. */
  write(statements: Statement[]): Promise<void>
  close(): Promise<void>
}

/** Short strings in the keychain. Keys hold only letters, digits, dots and hyphens. */
export interface Secrets {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}
