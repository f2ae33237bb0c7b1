import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PASSWORD, signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { keyedRequest, namesIn } from '../support/keyed.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment } from '../support/server.ts'

test('one key that reaches two server processes at once makes one write', async (t) => {
  const environment = await freshEnvironment(t)
  const servers = await Promise.all([serverProcess(t, environment), serverProcess(t, environment)])
  const gym = await testGym(servers[0])
  async function sendToBoth(by, path, body) {
    const send = keyedRequest(servers[0], by, 'POST', path, body)
    const [first, second] = await Promise.all(servers.map((server) => send({ server })))
    assert.ok(first.status < 300, JSON.stringify(first))
    assert.deepEqual(second, first)
    return first.body
  }

  const names = Array.from({ length: 20 }, (_, number) => `Member ${number}`)
  const added = await Promise.all(
    names.map((name) => sendToBoth(gym.owner, `${gym.path}/people`, { name, role: 'member' })),
  )
  assert.deepEqual(await namesIn(gym), [...names, 'Olga Owner'].sort())

  const { token } = await gym.owner.post(`${gym.path}/people/${added[0].person.id}/invite`)
  const member = await signUp(servers[0].url, 'Mia')
  await sendToBoth(member, '/invites/accept', { token })
  await sendToBoth(member, '/me/password', { password: PASSWORD, newPassword: 'another long one' })
  await sendToBoth(member, `${gym.path}/leave`)
  await sendToBoth(member, '/me/delete', { password: 'another long one' })
})
