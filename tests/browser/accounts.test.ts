import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createResetLink } from '@gym/server/auth/password-resets'
import { defer } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { testMailServer } from '../support/mail.ts'
import { testProvider } from '../support/provider.ts'
import { sentryReceiver } from '../support/sentry.ts'
import { until } from '../support/until.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

const NEW_PASSWORD = 'a whole new password'

const check = async ({ page, problems }, name) => void problems.push(...(await inspect(page, name)))

async function invitationPath(gym, name) {
  const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add(name)).id}/invite`)
  return `/join/${token}`
}

async function withProvider(t, env) {
  const provider = await testProvider(t, { mia: { name: 'Mia Moreno' } })
  const server = await serve(t, { ...provider.env, ...env })
  provider.register(server)
  const gym = await testGym(server)
  async function signIn(profile, choice = 'Allow') {
    await profile.press('Continue with Club ID')
    await profile.fill('User name', 'mia')
    await profile.press(choice)
  }
  const problemsOf = ({ problems }) => problems.filter((problem) => !problem.startsWith(provider.url))
  return { server, gym, signIn, problemsOf }
}

test('an invited member signs in through the provider, which asks again after sign-out', async (t) => {
  const { server, gym, signIn, problemsOf } = await withProvider(t)
  const mia = await openProfile(t, server, { path: await invitationPath(gym, 'Mia Moreno') })
  await mia.press('Continue with Club ID')
  await mia.sees('User name')
  await mia.page.goBack()
  await mia.sees('Mia Moreno')
  await check(mia, 'sign in')
  await signIn(mia, 'Deny')
  await mia.sees('The sign-in was cancelled or refused.')
  await check(mia, 'provider refused')
  await mia.page.reload()
  await signIn(mia)
  await mia.passPicture()

  await mia.openTab('Settings')
  await mia.press('Account and security')
  await mia.press('Sign out everywhere')
  await mia.press(/^Sign out$/)
  await signIn(mia)
  await mia.passPicture()
  assert.deepEqual(problemsOf(mia), [])
})

test('where sign-up is by invitation, the link is all that a new member needs', async (t) => {
  const { server, gym, signIn, problemsOf } = await withProvider(t, { GYM_SIGN_UP: 'invited' })
  const browser = await openProfile(t, server, { path: '/sign-up' })
  await browser.sees('Invitation link')
  await check(browser, 'sign up by invitation')
  await signIn(browser)
  await browser.sees('New accounts need an invitation.')

  await browser.page.goto(server.url + (await invitationPath(gym, 'Mia Moreno')))
  await signIn(browser)
  await browser.passPicture()
  await browser.openTab('Settings')
  await browser.press('Account and security')
  await browser.press('Delete my account')
  await browser.press('Delete for good')
  await browser.sees('Your account is deleted.')

  await browser.page.goto(server.url + (await invitationPath(gym, 'Ben Baker')))
  await browser.fill('E-mail', 'ben@example.com')
  await browser.fill('Password', NEW_PASSWORD)
  await browser.press('Join')
  await browser.passPicture()
  assert.deepEqual(problemsOf(browser), [])
})

test('a member resets a forgotten password by e-mail, changes it, and deletes the account', async (t) => {
  const { env, letters } = await testMailServer(t)
  const server = await serve(t, env)
  const { email } = await (await testGym(server)).join('Mia Moreno')
  const mia = await openProfile(t, server)
  await mia.fill('E-mail', email)
  await mia.press('Forgot your password?')
  await mia.press('Send link')
  await mia.sees('Check your e-mail.')
  await check(mia, 'link sent')

  await mia.page.goto(server.url + /\/new-password\/\S+/.exec((await until(() => letters[0])).text))
  await mia.fill('New password', 'from the link')
  await check(mia, 'new password')
  await mia.press('Save password')
  await mia.sees('Your password is changed.')
  await mia.signIn({ email, password: 'from the link' })

  await mia.openTab('Settings')
  await mia.press('Account and security')
  await mia.sees('Signs in with')
  await check(mia, 'account')
  await mia.press('Change password')
  await mia.fill('Current password', 'not it')
  await mia.fill('New password', NEW_PASSWORD)
  await mia.press('Save password')
  await mia.sees('Wrong password')
  await check(mia, 'change password')
  await mia.fill('Current password', 'from the link')
  await mia.press('Save password')
  await mia.page.getByRole('dialog').waitFor({ state: 'detached' })

  await mia.press('Delete my account')
  await mia.fill('Password', NEW_PASSWORD)
  await mia.press('Delete for good')
  await mia.sees('Your account is deleted.')
  assert.deepEqual(mia.problems, [])
})

test('a link for a new password also works in a browser that is still signed in', async (t) => {
  const server = await serve(t)
  const account = await (await testGym(server)).join('Mia Moreno')
  const mia = await signedIn(t, server, account)
  await mia.page.goto(await createResetLink(server.context, account.email, server.url, server.clock.now()))
  await mia.fill('New password', NEW_PASSWORD)
  await mia.press('Save password')
  await mia.sees('You were signed out.')
  await mia.signIn({ ...account, password: NEW_PASSWORD })
})

test('the owner revokes a scanner, which is signed out at once', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const desk = await signedIn(t, server, await gym.join('Sam Staff', 'staff'))
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  await owner.openTab('Settings')
  await owner.press('Devices')
  await owner.sees('Sam Staff')
  await check(owner, 'devices')
  await owner.press('Revoke')
  await owner.sees('Revoke Sam Staff’s Chrome on')
  await owner.press('Revoke')
  await desk.sees('You were signed out.')
  await owner.page.getByText('Sam Staff').waitFor({ state: 'detached' })

  await owner.openTab('Settings')
  await owner.press('Account and security')
  await owner.press('Delete my account')
  await owner.fill('Password', gym.owner.password)
  await owner.press('Delete for good')
  await owner.sees('You are the only active owner of North Studio.')
  await check(owner, 'last owner')
  assert.deepEqual(owner.problems, [])
})

test("a fault at the desk reaches Sentry through the gym's server, with no name or pass", async (t) => {
  const sentry = await sentryReceiver()
  defer(t, sentry.stop)
  const server = await serve(t, sentry.env)
  const gym = await testGym(server)
  const mia = await gym.add('Mia Moreno')
  const desk = await signedIn(t, server, await gym.join('Sam Staff', 'staff'))
  await desk.sees('Look up by name')
  const message = `${mia.name} has ${mia.code}`
  const fail = () => desk.page.evaluate((text) => void Promise.reject(new RangeError(text)), message)

  await fail()
  const { tags, exception } = await until(() => sentry.events[0])
  assert.deepEqual(
    [tags, exception.values[0].type],
    [{ role: 'staff', mode: 'entry', app: 'browser' }, 'RangeError'],
  )
  assert.doesNotMatch(sentry.raw, /Mia|Sam Staff|GA1/)

  sentry.stop()
  const [answer] = await Promise.all([desk.page.waitForResponse(/\/faults$/), fail()])
  assert.deepEqual([answer.status(), new Set(desk.problems)], [204, new Set([message])])
})
