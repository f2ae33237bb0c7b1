import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isSignUpOpen } from '@gym/server/auth/sign-up-rule'
import { readSettings } from '@gym/server/settings'
import { apiClient, PASSWORD, signUp } from '../support/api.ts'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testProvider } from '../support/provider.ts'
import { rawRequest } from '../support/raw-request.ts'
import { runCommand, serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const UNSAID = { GYM_SIGN_UP: undefined }
const PUBLISHED = { ...UNSAID, GYM_BEHIND_TLS_PROXY: 'true' }

const offered = async ({ url }) => (await apiClient(url).get('/auth/options')).signUp

async function signUpAs({ url }, name, invitation, headers) {
  const body = JSON.stringify({ name, email: `${name}@example.com`, password: PASSWORD, invitation })
  const { status, text } = await rawRequest(`${url}/auth/sign-up`, { body, headers })
  return status === 200 ? 'made' : JSON.parse(text).error.code
}

const printedToken = (command) =>
  until(() => /^https:\/\/gym\.example\/first-account\/(\S+)\n/m.exec(command.stdout)?.[1])

test('sign-up is open only where no other machine can reach the server, unless the host says otherwise', () => {
  const tls = { GYM_TLS_CERT: 'cert.pem', GYM_TLS_KEY: 'key.pem' }
  const isOpen = (environment) => isSignUpOpen(readSettings(environment))
  for (const local of [{}, { HOST: '::1' }, tls, { GYM_PUBLIC_URL: 'http://localhost:4280' }]) {
    assert.deepEqual([isOpen(local), isOpen({ ...local, GYM_SIGN_UP: 'invited' })], [true, false])
  }
  for (const reached of [{ HOST: '0.0.0.0', ...tls }, PUBLISHED, { GYM_PUBLIC_URL: 'https://gym.example' }]) {
    assert.deepEqual([isOpen(reached), isOpen({ ...reached, GYM_SIGN_UP: 'open' })], [false, true])
  }
})

test('a tunnel to a server on loopback lets no stranger sign up', async (t) => {
  const server = await testServer(t, { env: UNSAID })
  const tunnels = [
    { host: 'gym.example' },
    { 'x-forwarded-for': '192.0.2.1' },
    { forwarded: 'for=192.0.2.1' },
  ]
  const strangers = () => Promise.all(tunnels.map((headers) => signUpAs(server, 'sam', undefined, headers)))
  assert.deepEqual(await strangers(), Array(3).fill('first_link_needed'))
  assert.deepEqual([await offered(server), await signUpAs(server, 'olga')], ['open', 'made'])
  assert.deepEqual(await strangers(), Array(3).fill('invitation_needed'))
})

test('the first account needs the link, and of several who bring it at once, one gets in', async (t) => {
  const server = await testServer(t, { env: PUBLISHED })
  const token = await server.firstAccountToken()
  const ofAnother = await (await testServer(t, { env: PUBLISHED })).firstAccountToken()
  assert.equal(await offered(server), 'first')
  for (const wrong of [undefined, token.slice(0, -1), ofAnother]) {
    assert.equal(await signUpAs(server, 'sam', wrong), 'first_link_needed')
  }

  const outcomes = await Promise.all(['a', 'b', 'c', 'd'].map((name) => signUpAs(server, name, token)))
  assert.equal(outcomes.filter((outcome) => outcome === 'made').length, 1)
  assert.equal((await server.context.db.selectFrom('users').select('id').execute()).length, 1)
  assert.deepEqual([await offered(server), await signUpAs(server, 'sam')], ['invited', 'invitation_needed'])
})

test('a used link stays dead when its account is deleted, and the server has a new one', async (t) => {
  const server = await testServer(t, { env: PUBLISHED })
  const used = await server.firstAccountToken()
  const olga = await signUp(server.url, 'Olga', used)
  await olga.post('/me/delete', { password: PASSWORD })
  assert.equal(await signUpAs(server, 'sam', used), 'first_link_needed')
  const fresh = await server.firstAccountToken()
  assert.equal(await signUpAs(server, 'sam', used), 'first_link_needed')
  assert.equal(await signUpAs(server, 'olga', fresh), 'made')
})

test('a used link stays dead when a backup from before its use is restored', async (t) => {
  const server = await testServer(t, { env: PUBLISHED })
  const used = await server.firstAccountToken()
  const backup = await backupOf(t, server)
  await signUp(server.url, 'Olga', used)
  await goBackTo(server, backup)
  assert.equal(await signUpAs(server, 'sam', used), 'first_link_needed')
})

test('the first account needs the link through the provider too', async (t) => {
  const provider = await testProvider(t, { olga: { name: 'Olga Owner' } })
  const server = await testServer(t, { env: { ...provider.env, ...PUBLISHED } })
  provider.register(server)
  const nobody = apiClient(server.url)
  async function signIn(invitation) {
    const { url, ticket } = await nobody.post('/auth/provider/start', { app: 'phone' })
    const [, answer] = (await provider.visit(url, { subject: 'olga' })).split('?')
    return (await nobody.request('POST', '/auth/provider/finish', { ticket, answer, invitation })).body
  }
  assert.equal((await signIn()).error.code, 'first_link_needed')
  assert.equal((await signIn(await server.firstAccountToken())).isNew, true)
})

test('every start and every process prints the same link, until it is used', async (t) => {
  const environment = await freshEnvironment(t, { ...UNSAID, GYM_PUBLIC_URL: 'https://gym.example' })
  const first = await serverProcess(t, environment)
  const token = await printedToken(first)
  assert.equal(await printedToken(await runCommand(t, ['first-account'], environment)), token)
  await first.kill()

  const second = await serverProcess(t, environment)
  assert.equal(await printedToken(second), token)
  assert.equal(await signUpAs(second, 'olga', token), 'made')
  const { stdout } = await runCommand(t, ['first-account'], environment)
  assert.equal(stdout, 'This server already has its first account.\n')
})
