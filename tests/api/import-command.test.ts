import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { tempFolder } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const main = fileURLToPath(import.meta.resolve('@gym/server/cli/main'))

function run(t, env, text, ...options) {
  const file = join(tempFolder(t), 'members.csv')
  writeFileSync(file, text)
  return new Promise((resolve) =>
    execFile(process.execPath, [main, 'import', ...options, file], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  )
}

test('a dry run needs no gym, prints only JSON, and fails when it has to ask', async (t) => {
  const home = join(tempFolder(t), 'home')
  const file = 'Name,Expiry\nAda Stone,03/04/2031\n,01/01/2031'
  const asked = await run(t, { HOME: home }, file, '--dry-run', '--json')
  assert.equal(asked.code, 1)
  assert.match(JSON.parse(asked.stdout).problems[0].message, /"Expiry".*--answer dates=/)

  const answered = await run(t, { HOME: home }, file, '--dry-run', '--json', '--answer', 'dates=day-first')
  assert.equal(answered.code, 0)
  assert.deepEqual(JSON.parse(answered.stdout), {
    people: [{ name: 'Ada Stone', email: null, status: 'active', membershipEndsOn: '2031-04-03', tag: null }],
    problems: [{ row: 3, message: 'Skipped. It has no name.' }],
  })
  assert.equal(existsSync(home), false)
})

test("the command imports into a running server's gym, and only once confirmed", async (t) => {
  const server = await testServer(t)
  const [gym] = [await testGym(server), await testGym(server, { name: 'South Studio' })]
  const command = (...options) => run(t, server.environment, 'Name\nAda Stone', ...options)
  assert.match((await command('--yes')).stderr, /Choose a gym.*North Studio.*South Studio/s)
  const unconfirmed = await command('--gym', 'North Studio')
  assert.deepEqual([unconfirmed.code, (await gym.pull()).people.length], [1, 1])
  assert.match(unconfirmed.stdout, /1 to add/)
  assert.equal((await command('--gym', 'North Studio', '--yes')).code, 0)
  assert.equal((await gym.pull()).people.at(-1).name, 'Ada Stone')
})

test('an import by command wakes the polls that are waiting', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const { changes, db } = server.context
  const { seq } = await db.selectFrom('gyms').select('seq').executeTakeFirst()
  let heard = seq
  void changes.waitPast(gym.id, seq, t.signal).then((counter) => (heard = counter))
  assert.equal((await run(t, server.environment, 'Name\nAda Stone', '--yes')).code, 0)
  await until(() => heard > seq)
})

test('the command lists the rows that it asks about, and takes one answer for all or one for some', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  await gym.add('Ada Stnoe', { memberId: '1' })
  await gym.add('Ben Marsh', { memberId: '2' })
  const command = (...options) =>
    run(t, server.environment, 'ID,Name\n1,Ada Stone\n2,Cy Young', '--yes', ...options)
  const asked = await command()
  assert.equal(asked.code, 1)
  assert.match(
    asked.stderr,
    /--answer renamed=CHOICE.*Row 2: Ada Stone.*Ada Stnoe.*Row 3: Cy Young.*Ben Marsh/s,
  )
  assert.equal((await command('--answer', 'renamed=same', '--answer', 'renamed:different=3')).code, 0)
  const names = (await gym.pull()).people.map(({ name }) => name)
  assert.deepEqual(names.sort(), ['Ada Stone', 'Ben Marsh', 'Cy Young', 'Olga Owner'])
})

test('the command says which character set it read, and reads another when told', async (t) => {
  const file = Buffer.from('Name\nPawe\xb3 D\xb9browski', 'latin1')
  const json = async (...options) =>
    JSON.parse((await run(t, {}, file, '--dry-run', '--json', ...options)).stdout)
  assert.match(
    (await json()).problems[0].message,
    /Character set.*: "windows-125\d" was read.*--answer charset=/,
  )
  assert.equal((await json('--answer', 'charset=windows-1250')).people[0].name, 'Paweł Dąbrowski')
})
