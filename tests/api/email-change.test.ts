import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { createResetLink, mailResetLink } from '@gym/server/auth/password-resets'
import { apiClient, PASSWORD, signIn, signUp } from '../support/api.ts'
import { refusalOf } from '../support/keyed.ts'
import { testMailServer } from '../support/mail.ts'
import { testProvider } from '../support/provider.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const NEW = 'mia@example.org'

const change = (who, email, password = PASSWORD) => who.request('POST', '/me/email', { email, password })

const check = ({ url }, link) =>
  apiClient(url).request('POST', '/auth/reset-password/check', { token: /new-password\/(\S+)/.exec(link)[1] })

const linkFor = ({ context, url, clock }, email) => createResetLink(context, email, url, clock.now())

test('a new address signs in, and the old one is told, loses its link and is free again', async (t) => {
  const { env, letters } = await testMailServer(t)
  const server = await testServer(t, { env })
  const mia = await signUp(server.url, 'Mia')
  const link = await linkFor(server, mia.email)
  assert.equal((await change(mia, ' Mia@Example.org ')).status, 204)

  const { name, email } = await mia.get('/me')
  assert.deepEqual([name, email], ['Mia', NEW])
  assert.equal((await signIn(server.url, { email, password: PASSWORD })).tokens.userId, mia.tokens.userId)
  assert.equal(refusalOf(await check(server, link)), '404 no_reset')
  const { to, text } = await until(() => letters[0])
  assert.deepEqual([to, text.includes(NEW)], [[mia.email], true])
  await apiClient(server.url).post('/auth/sign-up', { name: 'Max', email: mia.email, password: PASSWORD })
})

test('a wrong password, a taken address and a malformed one change nothing', async (t) => {
  const { url } = await testServer(t)
  const [mia, ben] = [await signUp(url, 'Mia'), await signUp(url, 'Ben')]
  const faultIn = async (answer) => Object.keys((await answer).body.error.fields)
  assert.deepEqual(await faultIn(change(mia, ben.email, 'not it')), ['password'])
  assert.equal(refusalOf(await change(mia, ben.email)), '409 email_taken')
  assert.deepEqual(await faultIn(change(mia, 'mia.example.org')), ['email'])
  assert.deepEqual(await faultIn(change(mia, mia.email)), ['email'])
  assert.equal((await mia.get('/me')).email, mia.email)
})

test("an account from a provider keeps the provider's address", async (t) => {
  const provider = await testProvider(t, { mia: { name: 'Mia' } })
  const server = await testServer(t, { env: provider.env })
  provider.register(server)
  const nobody = apiClient(server.url)
  const { url, ticket } = await nobody.post('/auth/provider/start', { app: 'phone' })
  const [, answer] = (await provider.visit(url, { subject: 'mia' })).split('?')
  const mia = apiClient(server.url, await nobody.post('/auth/provider/finish', { ticket, answer }))
  assert.equal(refusalOf(await change(mia, NEW)), '409 no_password')
})

test('a link that is still in the mail when the address changes never works', async (t) => {
  const server = await testServer(t)
  const mia = await signUp(server.url, 'Mia')
  let letter
  const slowMail = { send: async (sent) => (letter = sent) && (await change(mia, NEW)).status === 204 }
  await mailResetLink({ ...server.context, mail: slowMail }, mia.email, server.url)
  assert.equal((await mia.get('/me')).email, NEW)
  assert.equal(refusalOf(await check(server, letter.text)), '404 no_reset')
})

test('a refused letter leaves the link before it working, and opening a link does not use it', async (t) => {
  const server = await testServer(t, { env: (await testMailServer(t)).env })
  const email = 'ann@refused.example'
  await apiClient(server.url).post('/auth/sign-up', { name: 'Ann', email, password: PASSWORD })
  const link = await linkFor(server, email)
  await mailResetLink(server.context, email, server.url)
  assert.deepEqual((await check(server, link)).body, { email })
  assert.deepEqual((await check(server, link)).body, { email })
  server.clock.advance(HOUR)
  assert.equal(refusalOf(await check(server, link)), '404 no_reset')
})
