import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { DESKTOP, openProfile, PHONE } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

const DAY = 86_400_000

async function withMember(t, { viewport = PHONE, ...fields } = {}) {
  const server = await serve(t)
  const gym = await testGym(server)
  const pat = await gym.join('Pat Parent', 'member', fields)
  await gym.add('Kit Child', { guardianId: pat.id })
  const member = await signedIn(t, server, pat, { viewport, camera: false })
  await member.sees('Kit Child')
  await member.page.waitForFunction(() => navigator.serviceWorker.controller)
  await untilStored(member.page, 'pass-picture')
  return { server, gym, pat, member, page: member.page }
}

async function anotherTab(page, url) {
  const tab = await page.context().newPage()
  await tab.goto(url)
  return tab
}

const storedNames = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const vault = await done(indexedDB.open('vault'))
    return done(vault.transaction('entries').objectStore('entries').getAllKeys())
  })

async function untilStored(page, name, isStored = true) {
  while ((await storedNames(page)).includes(name) !== isStored) await page.waitForTimeout(50)
}

/** Playwright's tabs are all in view. */
function hide() {
  Object.defineProperty(document, 'hidden', { value: true })
  document.dispatchEvent(new Event('visibilitychange'))
}

/** A new tab in which the app's own scripts never run. */
async function beforeTheApp(page, url, prepare = async (_tab) => {}) {
  const tab = await page.context().newPage()
  await prepare(tab)
  await tab.addInitScript(() => {
    const { append } = Element.prototype
    Element.prototype.append = function (element) {
      if (element.tagName === 'SCRIPT') window.isAppDue = true
      else append.call(this, element)
    }
  })
  await tab.goto(url)
  await tab.waitForFunction(() => window.isAppDue)
  return { tab, hasPicture: (await tab.locator('#pass-picture').count()) === 1 }
}

test('a member has their own and their child’s pass in a second tab, offline, while the first is suspended', async (t) => {
  const { server, member, page } = await withMember(t)
  const own = await member.passPicture()
  await page.getByText('Kit Child').click()
  const childs = await member.passPicture()
  await member.setOffline(true)
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Debugger.enable')
  await devTools.send('Debugger.pause')

  const second = await anotherTab(page, `${server.url}/history`)
  const code = second.getByTestId('pass-code')
  assert.ok((await code.screenshot()).equals(own))
  await second.getByText('Kit Child').click()
  assert.ok((await code.screenshot()).equals(childs))
  assert.ok(!childs.equals(own))
  await second.getByRole('tab', { name: 'History' }).click()
  await second.getByText('Open in another tab').waitFor()
})

test('a second tab follows the first without ever calling the server, and loses the pass on sign-out', async (t) => {
  const { server, gym, pat, member, page } = await withMember(t)
  const second = await page.context().newPage()
  const calls = []
  second.on('request', (request) => request.headers().authorization && calls.push(request.url()))
  await second.goto(server.url)
  await second.getByTestId('pass-code').waitFor()
  await gym.change(pat, { status: 'suspended' })
  await second.getByText('Membership inactive.').waitFor()

  await member.openTab('Settings')
  await member.press('Sign out')
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await second.getByTestId('pass-code').waitFor({ state: 'detached' })
  await untilStored(page, 'tokens', false)
  assert.deepEqual(await storedNames(page), ['database key', 'vault key'])
  assert.deepEqual(calls, [])
})

test('in a second tab a used link shows the pass, and a new invitation does not pass for that one', async (t) => {
  const { server, gym, page } = await withMember(t)
  const sam = await gym.add('Sam Spouse')
  const { token } = await gym.owner.post(`${gym.path}/people/${sam.id}/invite`)

  const used = await page.context().newPage()
  const answered = used.waitForResponse('**/invites/preview')
  await used.goto(`${server.url}/join/${'x'.repeat(token.length)}`)
  assert.equal((await answered).status(), 404)
  await used.getByTestId('pass-code').waitFor()
  await used.close()

  const invited = await anotherTab(page, `${server.url}/join/${token}`)
  await invited.getByRole('button', { name: 'Use here' }).click()
  await invited.getByText('Sam Spouse').waitFor()
})

test('a member’s tab that is out of view hands over by itself, and stays signed in', async (t) => {
  const { server, page } = await withMember(t)
  await page.evaluate(hide)
  const second = await page.context().newPage()
  const pulled = second.waitForResponse((response) => response.url().includes('/sync/pull') && response.ok())
  await second.goto(server.url)
  await pulled
  await page.getByTestId('pass-code').waitFor()
})

test('a scanner keeps its tab, in view or not, until "Use here", and keeps no pass for other tabs', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const { page, openTab } = await signedIn(t, server, await gym.join('Sam Staff', 'staff'))
  await openTab('Shift')
  await page.evaluate(hide)
  const second = await anotherTab(page, server.url)
  await second.getByText('Open in another tab').waitFor()
  assert.equal(await page.evaluate(() => document.hidden), true)
  assert.deepEqual(await storedNames(page), ['database key', 'tokens', 'vault key'])
  await second.getByRole('button', { name: 'Use here' }).click()
  await second.getByRole('tab', { name: 'Scanner' }).waitFor()
  await page.getByText('Open in another tab').waitFor()
})

test('a page that was left lets go, and on its return calls nobody until it has started again', async (t) => {
  const { server, page } = await withMember(t)
  await page.evaluate(() => dispatchEvent(new PageTransitionEvent('pagehide', { persisted: true })))
  const calls = []
  page.on('request', (request) => request.headers().authorization && calls.push(request.url()))
  await page.evaluate(() => dispatchEvent(new Event('online')))

  const second = await page.context().newPage()
  const pulled = second.waitForResponse(/sync\/pull/)
  await second.goto(server.url)
  await pulled
  await second.close()
  assert.deepEqual(calls, [])

  const reloaded = page.waitForEvent('load')
  await page.evaluate(() => void dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })))
  await reloaded
  await page.waitForResponse(/sync\/pull/)
})

test('a first visit’s form needs no database, and stands in no other tab’s way', async (t) => {
  const server = await serve(t)
  const mia = await (await testGym(server)).join('Mia Member')
  const member = await openProfile(t, server)
  await member.sees('Sign in')
  const first = await member.page.context().newPage()
  await first.addInitScript(
    () =>
      void (window.Worker = class extends EventTarget {
        postMessage() {}
      }),
  )
  await first.goto(server.url)
  await first.getByLabel('Password', { exact: true }).waitFor()

  await member.signIn(mia)
  await first.getByTestId('pass-code').waitFor()
})

for (const [name, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`on a ${name} the pass is there before the app, exactly as the app then draws it`, async (t) => {
    const { server, page } = await withMember(t, { viewport })
    await page.reload()
    await page.getByText('Kit Child').waitFor()
    await page.locator('#pass-picture').waitFor({ state: 'detached' })
    await page.mouse.move(0, 0)
    const drawn = await page.screenshot()

    const { tab, hasPicture } = await beforeTheApp(page, server.url)
    await tab.evaluate(() => document.fonts.ready)
    assert.ok(hasPicture)
    assert.ok((await tab.screenshot()).equals(drawn))
  })
}

test('the early pass is not shown once it has expired or the window has changed', async (t) => {
  const { server, page } = await withMember(t, { membershipEndsOn: '2027-01-08' })
  const shows = async (prepare, path = '') =>
    (await beforeTheApp(page, server.url + path, prepare)).hasPicture
  const after = (days) => (tab) => tab.addInitScript((now) => (Date.now = () => now), Date.now() + days * DAY)
  assert.equal(await shows(after(2)), true)
  assert.equal(await shows(after(3)), false)
  assert.equal(await shows((tab) => tab.setViewportSize({ width: 780, height: 390 })), false)
  assert.equal(await shows((tab) => tab.emulateMedia({ colorScheme: 'dark' })), false)
  assert.equal(await shows(undefined, '/history'), false)
})
