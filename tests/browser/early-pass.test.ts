import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PASSWORD } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { openProfile } from './support/profile.ts'
import { serve } from './support/site.ts'

/** So low that the code has to shrink once the pass has measured its room. */
const SMALL_PHONE = { width: 375, height: 500 }

/** A member who has pressed Join and sees their pass, while SQLite waits for `release`. */
async function joinAheadOfStorage(t) {
  const server = await serve(t)
  const gym = await testGym(server)
  const { id } = await gym.add('Mia Moreno', { email: 'mia@example.com' })
  const { token } = await gym.owner.post(`${gym.path}/people/${id}/invite`)
  const mia = await openProfile(t, { url: 'about:blank' }, { path: '', viewport: SMALL_PHONE })
  const { promise: released, resolve: release } = Promise.withResolvers()
  const browser = mia.page.context()
  await browser.route('**/sqlite3-*.wasm', async (route) => route[await released]().catch(() => {}))
  const asked = []
  browser.on('request', (request) => asked.push(new URL(request.url()).pathname))

  const link = `${server.url}/join/${token}`
  await mia.page.goto(link)
  await mia.fill('Password', PASSWORD)
  await mia.press('Join')
  await mia.page.getByTestId('pass-code').locator('svg').waitFor()
  await mia.sees('Mia Moreno')
  return { ...mia, link, asked, release }
}

/** Runs in the page: where the code is in each frame, until the app's own has replaced every stand-in. */
function watchTakeover() {
  const seen = new Set()
  window.takeover = new Promise((resolve) => {
    requestAnimationFrame(function look() {
      const isCovered = document.getElementById('pass-picture')
      const box = document.querySelector('[data-testid=pass-code] svg')?.getBoundingClientRect()
      if (!isCovered) seen.add(JSON.stringify(box))
      if (isCovered || !box || document.querySelector('[data-testid=early-pass]')) requestAnimationFrame(look)
      else resolve([...seen])
    })
  })
}

test('a new member has their pass before storage has downloaded, and it stays put when the app takes over', async (t) => {
  const { page, asked, release, ...mia } = await joinAheadOfStorage(t)
  await page.evaluate(() => document.fonts.ready)
  const early = await page.getByTestId('pass-code').screenshot()
  assert.equal(asked.filter((path) => path === '/invites/preview').length, 1)

  await page.evaluate(watchTakeover)
  release('continue')
  const places = await page.evaluate(() => window.takeover)
  assert.equal(places.length, 1, places.join('\n'))
  assert.deepEqual(await mia.passPicture(), early)
  await mia.openTab('History')
  await mia.sees('No visits yet')
})

test('a member who leaves before their pass is stored gets it by signing in at their link', async (t) => {
  const { page, link, release, ...mia } = await joinAheadOfStorage(t)
  await page.goto('about:blank')
  release('continue')

  await page.goto(link)
  await mia.signIn({ email: 'mia@example.com', password: PASSWORD })
  await mia.passPicture()
})

test('a member whose pass could not be stored is told, and a second press mends it', async (t) => {
  const { page, release, ...mia } = await joinAheadOfStorage(t)
  release('abort')
  await page.getByRole('alert').waitFor()
  await page.locator('#pass-picture').waitFor({ state: 'detached' })
  assert.equal(await page.getByTestId('pass-code').count(), 0)

  await page.context().unroute('**/sqlite3-*.wasm')
  await mia.press('Join')
  await mia.passPicture()
})
