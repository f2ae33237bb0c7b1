import { disk } from '../../test/hardware/disk'
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from '../../test/hardware/keychain'
import { sqlite } from '../../test/hardware/sqlite'
import { createPorts } from './ports'

const NAME = 'Zebediah Quill'
const INSERT = 'INSERT INTO people (name) VALUES (?)'

async function openRoster() {
  const db = await (await createPorts()).openDatabase('gym')
  await db.write([{ sql: 'CREATE TABLE IF NOT EXISTS people (name TEXT PRIMARY KEY, photo BLOB)' }])
  return db
}

test('a member’s name survives a restart and cannot be read from the phone’s files', async () => {
  const db = await openRoster()
  await db.write([{ sql: INSERT, rows: [[NAME]] }])
  expect(disk.contents().length).toBeGreaterThan(4096)
  expect(disk.contents().includes(NAME)).toBe(false)
  await db.close()

  expect(await (await openRoster()).read('SELECT name FROM people')).toEqual([{ name: NAME }])
})

test('the database key and the tokens never leave the device', async () => {
  const { secrets } = await createPorts()
  await secrets.set('token', 'secret')

  const keychainAccessible = AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  expect([...keychain.items.values()]).toEqual([
    { value: expect.stringMatching(/^[0-9a-f]{64}$/), keychainAccessible },
    { value: 'secret', keychainAccessible },
  ])
})

test('a build that cannot encrypt stores nothing', async () => {
  sqlite.builtWithSqlCipher = false
  await expect(createPorts()).rejects.toThrow('cannot encrypt')
  expect(disk.contents()).toHaveLength(0)
})

test('a missing key is never replaced while there is data that needs it', async () => {
  await (await openRoster()).close()
  const stored = disk.contents()
  keychain.items.clear()

  await expect(createPorts()).rejects.toThrow('key to the data on this device is missing')
  expect(keychain.items.size).toBe(0)
  expect(disk.contents().equals(stored)).toBe(true)
})

test('two starts at once agree on one key', async () => {
  const [first, second] = await Promise.all([createPorts(), createPorts()])
  await (await first.openDatabase('gym')).write([{ sql: 'CREATE TABLE people (name)' }])
  expect(await (await second.openDatabase('gym')).read('SELECT * FROM people')).toEqual([])
})

test('the wrong key opens nothing', async () => {
  await (await openRoster()).close()
  keychain.items.set('database-key', { value: 'ab'.repeat(32) })
  await expect((await createPorts()).openDatabase('gym')).rejects.toMatchObject({ code: 'SQLITE_NOTADB' })
})

test('commits reach the disk, and deleted rows are overwritten', async () => {
  const db = await openRoster()
  expect(
    await db.read('SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_secure_delete'),
  ).toEqual([{ journal_mode: 'wal', synchronous: 2, secure_delete: 1 }])
})

test('a read sees the write made just before it, and nothing of one that failed', async () => {
  const db = await openRoster()
  const [, failed, read] = await Promise.allSettled([
    db.write([{ sql: INSERT, rows: [['Ada']] }]),
    db.write([{ sql: INSERT, rows: [['Bo'], ['Ada']] }]),
    db.read('SELECT name FROM people'),
  ])
  expect(failed.status).toBe('rejected')
  expect(read).toEqual({ status: 'fulfilled', value: [{ name: 'Ada' }] })
})

test('a statement with no rows does not run, and bytes come back as bytes', async () => {
  const db = await openRoster()
  const photo = Uint8Array.of(0, 255)
  await db.write([
    { sql: 'INSERT INTO people VALUES (?, ?)', rows: [[NAME, photo]] },
    { sql: 'DELETE FROM people', rows: [] },
  ])
  expect(await db.read('SELECT photo FROM people')).toEqual([{ photo }])
})

test('a database that is removed leaves no file behind, and no other is touched', async () => {
  const ports = await createPorts()
  await (await openRoster()).close()
  await (await ports.openDatabase('device')).close()
  await ports.removeDatabase('gym')
  await ports.removeDatabase('never-made')
  expect(await ports.listDatabases()).toEqual(['device'])

  await ports.removeDatabase('device')
  expect(disk.contents()).toHaveLength(0)
})
