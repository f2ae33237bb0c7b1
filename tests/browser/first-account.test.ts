import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PASSWORD } from '../support/api.ts'
import { testProvider } from '../support/provider.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve } from './support/site.ts'
import { inspect } from './support/tour.ts'

const PUBLISHED = { GYM_SIGN_UP: undefined, GYM_BEHIND_TLS_PROXY: 'true' }

async function createAccount(browser) {
  await browser.fill('Name', 'Olga Owner')
  await browser.fill('E-mail', 'olga@example.com')
  await browser.fill('Password', PASSWORD)
  await browser.press('Create account')
}

test('a new server asks for its link, which makes one account and then says that it is used', async (t) => {
  const server = await serve(t, PUBLISHED)
  const path = `/first-account/${await server.firstAccountToken()}`
  const olga = await openProfile(t, server)
  await olga.sees('This server has no account yet.')
  const findings = await inspect(olga.page, 'no account yet')

  await olga.page.goto(server.url + path.slice(0, -1))
  await createAccount(olga)
  await olga.sees('needs the whole link')
  findings.push(...(await inspect(olga.page, 'first account, link cut short')))

  await olga.page.goto(server.url + path)
  await createAccount(olga)
  await olga.press(/Create (a )?gym/)
  await olga.sees('Time zone')

  const late = await openProfile(t, server, { path, viewport: DESKTOP })
  await late.sees('This link has been used.')
  findings.push(...(await inspect(late.page, 'first account, link used')))
  await late.press('Go to sign in')
  await late.sees('Forgot your password?')
  assert.deepEqual([...findings, ...olga.problems, ...late.problems], [])
})

test('the link makes the first account through the provider too', async (t) => {
  const provider = await testProvider(t, { olga: { name: 'Olga Owner' } })
  const server = await serve(t, { ...provider.env, ...PUBLISHED })
  provider.register(server)
  const path = `/first-account/${await server.firstAccountToken()}`
  const olga = await openProfile(t, server, { path, viewport: DESKTOP })
  await olga.sees('Continue with Club ID')
  assert.deepEqual(await inspect(olga.page, 'first account'), [])
  await olga.press('Continue with Club ID')
  await olga.fill('User name', 'olga')
  await olga.press('Allow')
  await olga.sees('Your gyms')
  assert.equal(await server.firstAccountToken(), undefined)
})
