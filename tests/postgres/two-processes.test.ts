import assert from 'node:assert/strict'
import { test } from 'node:test'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment } from '../support/server.ts'

test('two server processes, started together on an empty database, are one server', async (t) => {
  const environment = await freshEnvironment(t)
  const servers = await Promise.all([serverProcess(t, environment), serverProcess(t, environment)])
  const gym = await testGym(servers[0])
  const owners = servers.map(({ url }) => apiClient(url, gym.owner.tokens))

  await t.test('a scanner that follows its cursor misses no row while six desks write', async () => {
    const [written, pulled] = [new Set(), new Set()]
    const lastId = crypto.randomUUID()
    async function desk(number) {
      for (let round = 0; round < 25; round++) {
        const by = owners[(number + round) % 2]
        const { person } = await by.post(`${gym.path}/people`, { name: 'Mia', role: 'member' })
        const scans = Array.from({ length: 1 + ((number * round) % 19) }, () => gym.scan(person))
        for (const { id, status } of await gym.push(scans, by)) {
          assert.equal(status, 'stored')
          written.add(id)
        }
        written.add(person.id)
      }
    }
    async function follow() {
      for (let turn = 0, query = {}; !pulled.has(lastId); turn++) {
        const { cursor, people, scans, reset } = await gym.pull(owners[turn % 2], query)
        assert.equal(reset, turn === 0)
        for (const { id } of [...people, ...scans]) pulled.add(id)
        query = { cursor, wait: 25 }
      }
    }
    const desks = Promise.all([0, 1, 2, 3, 4, 5].map(desk))
    await Promise.all([follow(), desks.then(() => gym.push([gym.scan(gym.owner, { id: lastId })]))])
    assert.ok(written.size > 1000)
    assert.deepEqual([...written.difference(pulled)], [])
  })

  await t.test('a batch sent to both at once is counted once', async () => {
    const scans = [gym.scan(await gym.add('Ben'), { scannedAt: '2026-03-02T10:00:00Z' })]
    await Promise.all(owners.map((by) => gym.push(scans, by)))
    assert.equal(await gym.checkIns('2026-03-02'), 1)
  })

  await t.test('ten wrong passwords are all that an address gets, whichever process hears them', async () => {
    const guess = { email: gym.owner.email, password: 'not the password' }
    const answers = await Promise.all(
      Array.from({ length: 14 }, (_, n) =>
        apiClient(servers[n % 2].url).request('POST', '/auth/sign-in', guess),
      ),
    )
    assert.deepEqual(answers.map(({ status }) => status).sort(), [
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ])
  })

  await t.test('both stop cleanly, having logged no error', async () => {
    for (const server of servers) {
      const { status, stderr } = await server.kill('SIGTERM')
      assert.deepEqual([status, stderr], [0, ''])
    }
  })
})
