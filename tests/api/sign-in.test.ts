import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { apiClient, PASSWORD, signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const BEHIND_PROXY = { env: { GYM_BEHIND_TLS_PROXY: 'true' } }
const BY_INVITATION = { env: { GYM_SIGN_UP: 'invited' } }
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)))

async function signInFrom(server, address, email, password) {
  const answer = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'x-forwarded-for': address, 'x-forwarded-proto': 'https' },
    body: JSON.stringify({ email, password }),
  })
  return { status: answer.status, body: await answer.json() }
}

test('an unknown account and a wrong password get the same answer', async (t) => {
  const server = await testServer(t)
  const mia = await signUp(server.url, 'Mia')
  const wrong = await signInFrom(server, '', mia.email, 'not it')
  assert.equal(wrong.status, 401)
  assert.deepEqual(await signInFrom(server, '', 'nobody@example.com', 'not it'), wrong)
  const { passwordHash } = await server.context.db.selectFrom('users').selectAll().executeTakeFirst()
  assert.match(passwordHash, /^\$argon2id\$/)
})

test("100 members sign up, mistype and sign in on the gym's one Wi-Fi address", async (t) => {
  const server = await testServer(t)
  const answers = await times(100, async () => {
    const { email } = await signUp(server.url, 'Member')
    const signIn = async (password) => (await signInFrom(server, '', email, password)).status
    return `${await signIn('mistyped')} ${await signIn(PASSWORD)}`
  })
  assert.deepEqual(new Set(answers), new Set(['401 200']))
})

test('ten wrong guesses stop that address for that account, and nobody else', async (t) => {
  const server = await testServer(t, BEHIND_PROXY)
  const [mia, ben] = [await signUp(server.url, 'Mia'), await signUp(server.url, 'Ben')]
  const status = async (...attempt) => (await signInFrom(server, ...attempt)).status
  const guesses = await times(15, () => status('192.0.2.1', mia.email, 'guess'))
  assert.deepEqual(guesses.sort(), [...Array(10).fill(401), ...Array(5).fill(429)])
  assert.equal(await status('192.0.2.1', mia.email, PASSWORD), 429)
  assert.equal(await status('192.0.2.1', ben.email, PASSWORD), 200)
  assert.equal(await status('192.0.2.2', mia.email, PASSWORD), 200)
})

test('an access token lasts 15 minutes, and an altered refresh token ends nothing', async (t) => {
  const server = await testServer(t)
  const mia = await signUp(server.url, 'Mia')
  const { accessToken, refreshToken } = mia.tokens
  const status = async () => (await apiClient(server.url, { accessToken }).request('GET', '/me')).status
  server.clock.advance(15 * MINUTE - 1)
  assert.equal(await status(), 200)
  server.clock.advance(1)
  assert.equal(await status(), 401)

  for (const altered of [
    refreshToken.replace('.1.', '.0.'),
    refreshToken.replace('.1.', '.9.'),
    accessToken,
  ]) {
    const answer = await apiClient(server.url).request('POST', '/auth/refresh', { refreshToken: altered })
    assert.equal(answer.status, 401)
  }
  await mia.get('/me')
})

const signUpAs = (server, index, invitation) =>
  apiClient(server.url).request('POST', '/auth/sign-up', {
    name: 'New',
    email: `new${index}@example.com`,
    password: PASSWORD,
    invitation,
  })

test('one invitation makes one account, which joins the gym at once', async (t) => {
  const server = await testServer(t, BY_INVITATION)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const { token } = await gym.owner.post(`${gym.path}/people/${mia.id}/invite`)
  assert.equal((await signUpAs(server, 0, mia.code)).status, 404)

  const answers = await times(3, (index) => signUpAs(server, index, token))
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 404, 404])
  const { gyms } = await apiClient(server.url, answers.find(({ status }) => status === 200).body).get('/me')
  assert.equal(gyms[0].person.id, mia.id)
  assert.equal((await server.context.db.selectFrom('users').select('id').execute()).length, 2)
})
