import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testProvider } from '../support/provider.ts'
import { testServer } from '../support/server.ts'

const MIA = { name: 'Mia Moreno', email: 'Mia@example.com', email_verified: true }

async function setUp(t, people, env) {
  const provider = await testProvider(t, people)
  const server = await testServer(t, { env: { ...provider.env, ...env } })
  provider.register(server)
  const nobody = apiClient(server.url)

  async function begin(form, app = 'phone', at = provider) {
    const { url, ticket } = await nobody.post('/auth/provider/start', { app })
    const [returnedTo, answer] = (await at.visit(url, form)).split('?')
    return { ticket, answer, returnedTo }
  }
  const finish = ({ ticket, answer, invitation }) =>
    nobody.request('POST', '/auth/provider/finish', { ticket, answer, invitation })
  async function signIn(subject, { invitation, at } = {}) {
    const { status, body } = await finish({ ...(await begin({ subject }, 'phone', at)), invitation })
    return status === 200 ? apiClient(server.url, body).get('/me') : body.error.code
  }
  return { provider, server, nobody, begin, finish, signIn }
}

test('an account follows its issuer and subject, not its e-mail address', async (t) => {
  const people = { mia: { ...MIA }, namesake: MIA }
  const { server, nobody, signIn } = await setUp(t, people)
  assert.equal((await nobody.get('/auth/options')).provider, 'Club ID')
  const { userId, name, email, hasPassword } = await signIn('mia')
  assert.deepEqual([name, email, hasPassword], ['Mia Moreno', 'mia@example.com', false])

  people.mia.email = 'moved@example.com'
  assert.equal((await signIn('mia')).userId, userId)
  const namesake = await signIn('namesake')

  const other = await testProvider(t, people)
  other.register(server)
  await server.stop()
  await server.start(other.env)
  const elsewhere = await signIn('mia', { at: other })
  assert.equal(new Set([userId, namesake.userId, elsewhere.userId, undefined]).size, 4)
})

test("an owner's e-mail address at the provider does not open the owner's account", async (t) => {
  const people = {}
  const { server, signIn } = await setUp(t, people)
  const { email } = (await testGym(server)).owner
  Object.assign(people, { unverified: { email }, verified: { email, email_verified: true } })
  const stranger = await signIn('unverified')
  assert.deepEqual([stranger.email, stranger.gyms], [null, []])
  assert.equal(await signIn('verified'), 'email_taken')
})

test("the provider's answer works once, in time, and only for the app that asked", async (t) => {
  const { server, begin, finish } = await setUp(t, { mia: MIA })
  const [phone, browser] = [await begin({ subject: 'mia' }), await begin({ subject: 'mia' }, 'browser')]
  assert.deepEqual([phone.returnedTo, browser.returnedTo], ['gymattendance://signed-in', '/signing-in'])
  const outcome = async (body) => (await finish(body)).body.error?.code ?? 'signed in'

  // With the state swapped as well, only PKCE stands in the way.
  const caught = new URLSearchParams((await begin({ subject: 'mia' })).answer)
  caught.set('state', new URLSearchParams(browser.answer).get('state'))
  assert.equal(await outcome({ ...browser, answer: `${caught}` }), 'provider_failed')
  assert.equal(await outcome({ ...browser, answer: phone.answer }), 'provider_failed')
  assert.equal(await outcome({ ...phone, ticket: 'made up' }), 'no_ticket')
  assert.deepEqual([await outcome(phone), await outcome(phone)], ['signed in', 'provider_failed'])
  assert.equal(await outcome(await begin({ deny: '1' })), 'provider_refused')
  server.clock.advance(15 * MINUTE)
  assert.equal(await outcome(browser), 'no_ticket')
})

test('where sign-up is by invitation, the provider needs one too, the first time', async (t) => {
  const { server, signIn } = await setUp(t, { mia: MIA }, { GYM_SIGN_UP: 'invited' })
  const gym = await testGym(server)
  assert.equal(await signIn('mia'), 'invitation_needed')
  const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Mia')).id}/invite`)
  assert.equal((await signIn('mia', { invitation: token })).gyms[0].gym.id, gym.id)
  assert.equal((await signIn('mia')).gyms.length, 1)
})

test('a provider that is down is named, and passwords still work', async (t) => {
  const { provider, server, nobody } = await setUp(t, {})
  provider.stop()
  const { body } = await nobody.request('POST', '/auth/provider/start', { app: 'phone' })
  assert.match(body.error.message, /Club ID did not work/)
  const { owner } = await testGym(server)
  await nobody.post('/auth/sign-in', { email: owner.email, password: owner.password })
})
