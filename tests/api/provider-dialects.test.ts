// oidc-provider, set up to behave as Google and Microsoft are documented to.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { interactionPolicy } from 'oidc-provider'
import { apiClient } from '../support/api.ts'
import { testProvider } from '../support/provider.ts'
import { testServer } from '../support/server.ts'

const PEOPLE = { mia: { name: 'Mia' }, ben: { name: 'Ben' } }

/** Gives a function that signs someone in, always in the same browser. */
async function signInAt(t, dialect, people = PEOPLE) {
  const provider = await testProvider(t, people, dialect)
  const server = await testServer(t, { env: provider.env })
  provider.register(server)
  const nobody = apiClient(server.url)
  const cookies = new Map()
  return async (subject) => {
    const { url, ticket } = await nobody.post('/auth/provider/start', { app: 'phone' })
    const [, answer] = (await provider.visit(url, { subject }, cookies)).split('?')
    return apiClient(server.url, await nobody.post('/auth/provider/finish', { ticket, answer })).get('/me')
  }
}

test('a provider that offers Basic and refuses it encoded, as Google does, signs people in', async (t) => {
  function middleware(http, next) {
    const [scheme, credentials] = http.get('authorization').split(' ')
    if (scheme !== 'Basic' || !atob(credentials).includes('%')) return next()
    Object.assign(http, { status: 401, body: { error: 'invalid_client' } })
  }
  const signIn = await signInAt(t, { middleware })
  assert.equal((await signIn('mia')).name, 'Mia')
})

test('a provider that offers only Basic signs people in', async (t) => {
  const signIn = await signInAt(t, { settings: { clientAuthMethods: ['client_secret_basic'] } })
  assert.equal((await signIn('mia')).name, 'Mia')
})

test("Microsoft's xms_edov verifies an address, and nothing less does", async (t) => {
  const settings = { claims: { email: ['email', 'email_verified', 'xms_edov'] }, conformIdTokenClaims: false }
  const people = {
    verified: { email: 'mia@example.com', xms_edov: true },
    inDigits: { email: 'ida@example.com', xms_edov: '1' },
    inWords: { email: 'max@example.com', xms_edov: 'true' },
    unverifiedInDigits: { email: 'tom@example.com', xms_edov: '0' },
    unverified: { email: 'ben@example.com', xms_edov: false },
    unsaid: { email: 'ada@example.com' },
    denied: { email: 'eve@example.com', email_verified: false, xms_edov: true },
  }
  const signIn = await signInAt(t, { settings }, people)
  const addresses = []
  for (const subject of Object.keys(people)) addresses.push((await signIn(subject)).email)
  assert.deepEqual(addresses, [
    'mia@example.com',
    'ida@example.com',
    'max@example.com',
    null,
    null,
    null,
    null,
  ])
})

test('the next person at a shared desk is asked who they are', async (t) => {
  const signIn = await signInAt(t)
  assert.deepEqual([(await signIn('mia')).name, (await signIn('ben')).name], ['Mia', 'Ben'])
})

test('so they are by Google, which ignores prompt=login', async (t) => {
  const policy = interactionPolicy.base()
  policy.get('login').checks.remove('login_prompt')
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0)
  const signIn = await signInAt(t, {
    issuer: 'https://accounts.google.com',
    settings: { interactions: { policy } },
  })
  assert.deepEqual([(await signIn('mia')).name, (await signIn('ben')).name], ['Mia', 'Ben'])
})
