import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { resetPassword } from '@gym/domain/api/account'
import { DAY, MINUTE } from '@gym/domain/time'
import { createResetLink } from '@gym/server/auth/password-resets'
import { checkBackup } from '@gym/server/backup/read-backup'
import { sealFrames } from '@gym/server/backup/sealed-file'
import { runHousekeeping } from '@gym/server/housekeeping'
import { apiClient } from '../support/api.ts'
import { backupOf, everyRow, fillEmptyTables, goBackTo, restoreInto } from '../support/backups.ts'
import { tempFolder } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { runCommand } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

async function backedUpGym(t, env) {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const mia = await gym.add('Mia Müller', { note: 'Bad knee' })
  await gym.push([gym.scan(mia)])
  return { server, gym, mia, file: await backupOf(t, server) }
}

test('a backup holds every row of every table, and shows none of them', async (t) => {
  const { server, gym } = await backedUpGym(t)
  await fillEmptyTables(server.context)
  const before = await everyRow(server.context)
  assert.ok(Object.values(before).every((rows) => rows.length > 0))
  const file = await backupOf(t, server)
  await gym.add('Ben')

  await goBackTo(server, file, { keepSignIns: true })
  assert.deepEqual(await everyRow(server.context), before)
  for (const text of [gym.id, gym.name, 'people']) assert.ok(!readFileSync(file).includes(text))
  assert.equal(statSync(file).mode & 0o777, 0o600)
})

test('the command backs up one moment of a server that is busy with scans', async (t) => {
  const { server, gym, mia } = await backedUpGym(t)
  const folder = tempFolder(t)
  let [minutes, done] = [0, false]
  const entry = () => gym.scan(mia, { scannedAt: server.clock.iso(-10 * MINUTE * ++minutes) })
  for (let n = 0; n < 6; n++) await gym.push(Array.from({ length: 500 }, entry))
  const command = runCommand(t, ['backup', folder], server.environment).finally(() => (done = true))
  while (!done) await gym.push([entry()])
  const { status, stdout } = await command
  assert.deepEqual([status, stdout.trim()], [0, join(folder, ...readdirSync(folder))])

  await server.stop()
  const { GYM_KEY_FILE } = server.environment
  const elsewhere = await freshEnvironment(t, { GYM_KEY_FILE })
  assert.equal((await runCommand(t, ['restore', stdout.trim()], elsewhere)).status, 0)
  const { db } = (await testServer(t, { env: elsewhere })).context
  const { scans } = await db.selectFrom('scans').select(db.fn.countAll().as('scans')).executeTakeFirst()
  const { counted } = await db
    .selectFrom('checkInCounts')
    .select(db.fn.sum('count').as('counted'))
    .executeTakeFirst()
  assert.ok(scans > 3000)
  assert.equal(counted, scans)
})

test('a backup that is cut short, altered or extended anywhere is refused', async (t) => {
  const { server, file } = await backedUpGym(t)
  const whole = readFileSync(file)
  const refused = (bytes, message) => {
    writeFileSync(file, bytes)
    return assert.rejects(checkBackup(server.context.vault, file), message)
  }
  const frames = []
  for (let at = 58; at < whole.length; at += 20 + whole.readUInt32BE(at)) frames.push(at)
  const places = [...Array(64).keys(), ...frames, ...frames.map((at) => at + 9), whole.length - 1]
  for (const at of places) {
    await refused(whole.subarray(0, at), /is incomplete|is not a Gym Attendance backup/)
    await refused(
      whole.with(at, whole[at] ^ 1),
      /is damaged|is incomplete|is not a|newer version|another key/,
    )
  }
  await refused(Buffer.concat([whole, Buffer.of(0)]), /is damaged/)
  await refused(Buffer.concat([whole.subarray(0, frames[1]), whole.subarray(frames[2])]), /is damaged/)
  await refused(whole.with(9, 2), /newer version/)

  const future = [JSON.stringify({ madeAt: 0, migration: '999-future', tables: [] })]
  await refused(
    Buffer.concat(await Array.fromAsync(sealFrames(server.context.vault, future))),
    /another version/,
  )
})

test('a restore that is refused says why, and leaves the data as it was', async (t) => {
  const { server, gym, file } = await backedUpGym(t)
  await gym.add('Ben')
  const before = await everyRow(server.context)
  const withKey = (GYM_KEY_FILE) => ({ environment: { ...server.environment, GYM_KEY_FILE } })
  const [otherKey, noKey, half] = ['other.key', 'no.key', 'half'].map((name) => join(tempFolder(t), name))
  writeFileSync(otherKey, randomBytes(32).toString('hex'))
  writeFileSync(half, readFileSync(file).subarray(0, -30))

  await assert.rejects(restoreInto(server, file, { replace: true }), /A server is running/)
  await server.stop()
  await assert.rejects(restoreInto(server, file), /Add --replace/)
  await assert.rejects(restoreInto(withKey(otherKey), file, { replace: true }), /made with another key/)
  await assert.rejects(restoreInto(withKey(noKey), file, { replace: true }), /no key at/)
  const { status, stderr } = await runCommand(t, ['restore', '--replace', half], server.environment)
  assert.deepEqual([status, stderr], [1, `${half} is incomplete. Copy it again, or use another backup.\n`])
  assert.ok(!existsSync(noKey))
  await server.start()
  assert.deepEqual(await everyRow(server.context), before)
})

test('data that a restore replaces can be had back', async (t) => {
  const { server, gym, file } = await backedUpGym(t)
  const names = async () => (await gym.pull()).people.map(({ name }) => name).sort()
  await gym.add('Ben')
  const { oldData } = await goBackTo(server, file, { keepSignIns: true })
  assert.deepEqual(await names(), ['Mia Müller', 'Olga Owner'])

  server.clock.advance(MINUTE)
  if (server.environment.DATABASE_URL) await goBackTo(server, oldData, { keepSignIns: true })
  else await server.stop().then(() => server.start({ GYM_DATA_DIR: oldData }))
  assert.deepEqual(await names(), ['Ben', 'Mia Müller', 'Olga Owner'])
})

test('a link for a new password that was used after the backup stays used', async (t) => {
  const { server, gym } = await backedUpGym(t)
  const link = await createResetLink(server.context, gym.owner.email, server.url, server.clock.now())
  const file = await backupOf(t, server)
  const body = { token: link.split('/').at(-1), newPassword: 'another long password' }
  const reset = async () => (await apiClient(server.url).request('POST', resetPassword.path, body)).status
  assert.equal(await reset(), 204)
  await goBackTo(server, file)
  assert.equal(await reset(), 404)
})

test('a database file that has turned to rubbish is replaced', async (t) => {
  const { server, gym, file } = await backedUpGym(t, { DATABASE_URL: undefined })
  await server.stop()
  writeFileSync(join(server.environment.GYM_DATA_DIR, 'gym.db'), randomBytes(8192))
  await goBackTo(server, file, { keepSignIns: true })
  assert.equal(await gym.checkIns(), 1)
})

test('a backup overwrites no file, and an empty folder is not passed off as one', async (t) => {
  const { server, file } = await backedUpGym(t)
  const before = readFileSync(file)
  assert.match((await runCommand(t, ['backup', file], server.environment)).stderr, /already exists/)
  assert.deepEqual(readFileSync(file), before)
  await assert.rejects(
    backupOf(t, { ...server, environment: await freshEnvironment(t) }),
    /no data to back up/,
  )
})

test('the embedded database keeps a backup of each of the last 14 days', async (t) => {
  const { server } = await backedUpGym(t, { DATABASE_URL: undefined })
  const folder = join(server.environment.GYM_DATA_DIR, 'backups')
  mkdirSync(folder, { recursive: true })
  for (const name of ['mine.gymbackup', 'daily-2027-01-01.gymbackup.x.partial'])
    writeFileSync(join(folder, name), '')
  for (let day = 6; day <= 21; day++, server.clock.advance(DAY)) {
    await runHousekeeping(server.context)
    await runHousekeeping(server.context)
  }
  const days = Array.from(
    { length: 14 },
    (_, n) => `daily-2027-01-${String(8 + n).padStart(2, '0')}.gymbackup`,
  )
  assert.deepEqual(readdirSync(folder).sort(), [...days, 'mine.gymbackup'])
  await checkBackup(server.context.vault, join(folder, days[13]))

  const emptied = await testServer(t, {
    clock: server.clock,
    env: { GYM_BACKUP_DIR: folder, GYM_BACKUPS_KEPT: '1' },
  })
  await runHousekeeping(emptied.context)
  assert.equal(readdirSync(folder).length, 15)
})
