import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { apiClient, signUp } from '../support/api.ts'
import { testClock } from '../support/clock.ts'
import { testMailServer } from '../support/mail.ts'
import { runCommand } from '../support/server-process.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const newPassword = 'a whole new password'
const tokenIn = (text) => /\/new-password\/(\S+)/.exec(text)[1]

async function setUp(t, options) {
  const server = await testServer(t, options)
  const [nobody, mia] = [apiClient(server.url), await signUp(server.url, 'Mia')]
  const status = async (path, body) => (await nobody.request('POST', path, body)).status
  return {
    server,
    nobody,
    mia,
    signIn: (password) => status('/auth/sign-in', { email: mia.email, password }),
    forgot: (email) => status('/auth/forgot-password', { email }),
    reset: (token) => status('/auth/reset-password', { token, newPassword }),
  }
}

async function withMail(t) {
  const { env, letters } = await testMailServer(t)
  const parts = await setUp(t, { env })
  async function askForToken() {
    const count = letters.length
    await parts.forgot(parts.mia.email)
    return tokenIn((await until(() => letters[count])).text)
  }
  return { ...parts, letters, askForToken }
}

test('changing a password takes the old one, and signs out only the other devices', async (t) => {
  const { server, nobody, mia, signIn } = await setUp(t)
  const other = apiClient(
    server.url,
    await nobody.post('/auth/sign-in', { email: mia.email, password: mia.password }),
  )
  const refused = await mia.request('POST', '/me/password', { password: 'not it', newPassword })
  assert.deepEqual([refused.status, refused.body.error.fields], [400, { password: 'Wrong password' }])
  await other.get('/me')

  await mia.post('/me/password', { password: mia.password, newPassword })
  await mia.get('/me')
  assert.equal((await other.request('GET', '/me')).status, 401)
  assert.deepEqual([await signIn(mia.password), await signIn(newPassword)], [401, 200])
})

test('an e-mailed link sets a password once, signs out every device, and lifts a lock-out', async (t) => {
  const { server, mia, letters, signIn, reset, askForToken } = await withMail(t)
  for (let guess = 0; guess < 10; guess++) await signIn('forgotten')
  assert.equal(await signIn(mia.password), 429)

  const token = await askForToken()
  assert.deepEqual(letters[0].to, [mia.email])
  assert.ok(letters[0].text.includes(`https://gym.example/new-password/${token}`))
  assert.ok(
    !JSON.stringify(await server.context.db.selectFrom('users').selectAll().execute()).includes(token),
  )

  assert.deepEqual((await Promise.all([reset(token), reset(token)])).sort(), [204, 404])
  assert.equal((await mia.request('GET', '/me')).status, 401)
  assert.deepEqual([await signIn(mia.password), await signIn(newPassword)], [401, 200])
})

test('a link ends after an hour, with a newer link, or with a change of password', async (t) => {
  const { server, mia, reset, askForToken } = await withMail(t)
  const [older, newer] = [await askForToken(), await askForToken()]
  assert.equal(await reset(older), 404)
  server.clock.advance(HOUR)
  assert.equal(await reset(newer), 404)
  const open = await askForToken()
  await mia.post('/me/password', { password: mia.password, newPassword })
  assert.equal(await reset(open), 404)
})

test('asking for links does not tell which addresses have an account, and cannot flood one', async (t) => {
  const { mia, letters, forgot } = await withMail(t)
  for (const email of ['nobody@example.com', mia.email]) {
    const answers = []
    while (answers.length < 6) answers.push(await forgot(email))
    assert.deepEqual(answers, [204, 204, 204, 204, 204, 429])
  }
  await until(() => letters.length >= 5)
  assert.deepEqual(new Set(letters.flatMap(({ to }) => to)), new Set([mia.email]))
})

test('without mail, the command line makes the link while the server runs', async (t) => {
  const { server, mia, signIn, forgot, reset } = await setUp(t, {
    clock: testClock(new Date().toISOString()),
  })
  assert.equal(await forgot(mia.email), 409)
  const [known, unknown] = await Promise.all(
    [mia.email.toUpperCase(), 'nobody@example.com'].map((email) =>
      runCommand(t, ['reset-password', email], server.environment),
    ),
  )
  assert.equal(unknown.status, 1)
  assert.match(unknown.stderr, /No account signs in with nobody@example.com/)
  assert.deepEqual([await reset(tokenIn(known.stdout)), await signIn(newPassword)], [204, 200])
})
