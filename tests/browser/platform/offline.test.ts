import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addPerson, names, openRoster, startSite } from './bare-page.ts'

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)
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
  const build = () => page.getAttribute('meta[name=build]', 'content')
  const first = await build()

  await site.release('second')
  await page.evaluate(async () => {
    const replaced = new Promise((done) => (navigator.serviceWorker.oncontrollerchange = done))
    await (await navigator.serviceWorker.ready).update()
    await replaced
  })
  assert.equal(await loadChunk(page, 'first'), 'first')

  await page.reload()
  assert.notEqual(await build(), first)
  await page.evaluate(async (first) => {
    while (await caches.has(first)) await new Promise(requestAnimationFrame)
  }, first)
})
