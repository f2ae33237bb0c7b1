import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addPerson, names, openRoster, startSite } from './bare-page.ts'

const keepFor = (page, audience) =>
  page.evaluate(async (audience) => (await import('/platform.js')).keepOffline(audience), audience)
async function installed(page, audience = 'member') {
  await keepFor(page, audience)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
}
const update = (page) =>
  page.evaluate(async () => {
    const replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done))
    await (await navigator.serviceWorker.ready).update()
    await replaced
  })
const keepsReader = (page, build) =>
  page.evaluate(
    async (build) => (await (await caches.open(build)).keys()).some(({ url }) => url.includes('zxing')),
    build,
  )
const buildOf = (page) => page.getAttribute('meta[name=build]', 'content')
const loadChunk = (page, label) =>
  page.evaluate(async (label) => (await import(`/_expo/static/${label}.js`)).default, label)

test('after one visit any screen opens with no network, and no answer of the API comes from a cache', async (t) => {
  const site = await startSite(t)
  const page = await site.openTab()
  await openRoster(page)
  await addPerson(page, 'Ada')
  await installed(page)
  await page.evaluate(async () => (await fetch('/people')).text())
  await site.quitBrowser()
  site.stopServer()

  const offline = await site.openTab('/people')
  await openRoster(offline)
  assert.deepEqual(await names(offline), ['Ada'])
  assert.equal(await loadChunk(offline, 'first'), 'first')
  await assert.rejects(
    offline.evaluate(() => fetch('/people')),
    /Failed to fetch/,
  )
  await assert.rejects(site.openTab('/auth/callback'), /ERR_CONNECTION_REFUSED/)
})

test('an upgrade leaves an open tab working, and the next load gets the new build', async (t) => {
  const site = await startSite(t)
  const page = await site.openTab()
  await installed(page)
  const first = await buildOf(page)

  await site.release('second')
  await update(page)
  assert.equal(await loadChunk(page, 'first'), 'first')

  await page.reload()
  assert.notEqual(await buildOf(page), first)
  await keepFor(page, 'member')
  await page.evaluate(async (first) => {
    while (await caches.has(first)) await new Promise(requestAnimationFrame)
  }, first)
})

for (const audience of ['member', 'staff']) {
  test(`an upgrade brings the barcode reader to staff only, before the page says who it is for: ${audience}`, async (t) => {
    const site = await startSite(t)
    const page = await site.openTab()
    await installed(page, audience)
    await site.release('second')
    await update(page)
    site.stopServer()

    await page.reload()
    assert.equal(await loadChunk(page, 'second'), 'second')
    assert.equal(await keepsReader(page, await buildOf(page)), audience === 'staff')
  })
}

test('a member who is made staff on a page that the server has upgraded from gets the whole new build', async (t) => {
  const site = await startSite(t)
  const page = await site.openTab()
  await installed(page, 'member')
  const first = await buildOf(page)
  await site.release('second')

  await Promise.all([page.waitForEvent('load'), keepFor(page, 'staff')])
  assert.notEqual(await buildOf(page), first)
  assert.ok(await keepsReader(page, await buildOf(page)))
})
