import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PASSWORD, signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { DESKTOP, openProfile, PHONE } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

const DEAD = 'This link has been used or no longer works.'

async function invite(gym, name, fields) {
  const person = await gym.add(name, fields)
  const { token } = await gym.owner.post(`${gym.path}/people/${person.id}/invite`)
  return { person, token, path: `/join/${token}` }
}

test('a newcomer types a password and has their pass, and their link keeps leading to it', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const { path, token } = await invite(gym, 'Mia Moreno', { email: 'mia@example.com' })
  const mia = await openProfile(t, server, { path })
  const { page } = mia
  const asked = []
  page.on('request', (request) => asked.push(request.url()))

  await t.test('the screen names the gym, the person and the role, after a reload too', async () => {
    await mia.sees('North Studio')
    await page.reload()
    for (const text of ['North Studio', 'Mia Moreno', /^Member$/]) await mia.sees(text)
    assert.equal(await page.getByLabel('E-mail').inputValue(), 'mia@example.com')
    assert.deepEqual(await inspect(page, 'invitation'), [])
    await page.setViewportSize(DESKTOP)
    assert.deepEqual(await inspect(page, 'invitation wide'), [])
    await page.setViewportSize(PHONE)
  })

  await t.test('a second press mends a lost reply', async () => {
    await page.context().route('**/auth/sign-up', (route) => route.fetch().then(() => route.abort()))
    await mia.fill('Password', PASSWORD)
    await mia.press('Join')
    await page.getByRole('alert').waitFor()
    await page.context().unroute('**/auth/sign-up')
    await mia.press('Join')
    await mia.passPicture()
    await page.waitForURL('**/pass')
    assert.deepEqual(new Set(asked.filter((url) => url.includes(token))), new Set([server.url + path]))
  })

  await t.test('the used link shows the pass with no network', async () => {
    await page.evaluate(() => navigator.serviceWorker.ready)
    await mia.setOffline(true)
    await page.goto(server.url + path)
    await mia.passPicture()
    assert.deepEqual(mia.problems, [])
  })

  await t.test('on another phone it names nobody, and shows the pass only to its account', async () => {
    const other = await openProfile(t, server, { path })
    await other.sees(DEAD)
    assert.doesNotMatch(await other.page.locator('body').innerText(), /Mia|North/)
    assert.deepEqual(await inspect(other.page, 'dead link'), [])
    async function signIn(email) {
      await other.fill('E-mail', email)
      await other.fill('Password', PASSWORD)
      await other.press('Sign in')
    }
    await signIn((await signUp(server.url, 'Stranger')).email)
    await other.sees('You are signed in as')
    await other.sees(DEAD)
    await other.press('Use another account')
    await signIn('mia@example.com')
    await other.passPicture()
  })
})

test('an account joins with one press, whether it is signed in or not', async (t) => {
  const server = await serve(t)
  const [north, south] = [await testGym(server), await testGym(server, { name: 'South Studio' })]
  const ben = await signUp(server.url, 'Ben')
  const { path } = await invite(north, 'Ben Baker')
  const browser = await signedIn(t, server, north.owner)

  await browser.page.goto(server.url + path)
  await browser.sees('This account is already Olga Owner at this gym.')
  assert.deepEqual(await inspect(browser.page, 'invitation for another'), [])
  await browser.press('Use another account')
  await browser.press(/^Sign out$/)
  await browser.fill('E-mail', ben.email)
  await browser.fill('Password', 'not his password')
  await browser.press('Join')
  await browser.sees('Wrong password')
  await browser.fill('Password', PASSWORD)
  await browser.press('Join')
  await browser.passPicture()

  await browser.page.goto(server.url + (await invite(south, 'Ben Baker')).path)
  await browser.sees(`You are signed in as ${ben.email}.`)
  await browser.press('Join')
  await browser.passPicture()
  await browser.sees('South Studio')

  await browser.page.goto(server.url + path)
  await browser.passPicture()
  await browser.sees('North Studio')
  assert.deepEqual(browser.problems, [])
})

test('the owner sees which account joined, and takes the gym from the wrong one', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const wrong = await gym.join('Mia Moreno')
  const phone = await signedIn(t, server, wrong)
  const owner = await signedIn(t, server, gym.owner)
  await owner.page.goto(`${server.url}/people/${wrong.id}`)
  await owner.sees(wrong.email)
  await owner.page.getByText('Joined on').scrollIntoViewIfNeeded()
  assert.deepEqual(await inspect(owner.page, 'linked account'), [])
  await owner.press('Unlink')
  await owner.sees(`Unlink ${wrong.email}?`)
  await owner.press('Unlink and reissue')
  await owner.sees('Not joined yet')
  await phone.sees('You no longer have access to North Studio.')
})
