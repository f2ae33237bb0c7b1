import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect, settled } from './support/tour.ts'

test('Chromium offers to install the app to the home screen', async (t) => {
  const server = await serve(t)
  const { page } = await signedIn(t, server, (await testGym(server)).owner)
  const browser = await page.context().newCDPSession(page)
  const { errors, url } = await browser.send('Page.getAppManifest')
  assert.deepEqual({ errors, url }, { errors: [], url: `${server.url}/manifest.webmanifest` })
  assert.deepEqual(await browser.send('Page.getInstallabilityErrors'), { installabilityErrors: [] })

  await page.goto(`${server.url}/openapi.json`)
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors')
  assert.notDeepEqual(installabilityErrors, [], 'this Chromium does not judge pages at all')
})

test('a member is offered the Home Screen where the browser may erase their pass', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const mia = await gym.join('Mia Member')
  const member = await signedIn(t, server, mia, {
    viewport: { width: 360, height: 560 },
  })
  const { page } = member
  const browser = await page.context().newCDPSession(page)
  const offer = page.getByText('Keep your pass on your Home Screen')
  const code = page.getByRole('img', { name: 'Your pass' })
  const setTouch = (enabled) => browser.send('Emulation.setTouchEmulationEnabled', { enabled })
  const setPersistent = (setting) =>
    browser.send('Browser.setPermission', { permission: { name: 'persistent-storage' }, setting })
  const reopen = () => page.reload().then(passIsDrawn)
  async function passIsDrawn() {
    // The pass shows before the device is open, and only the device has the account.
    await member.openTab('Settings')
    await member.sees(mia.email)
    await member.openTab('My pass')
    await code.waitFor()
    // Answered after the app's own question.
    await page.evaluate(() => navigator.storage.persisted())
    await settled(page)
  }

  await reopen()
  assert.equal(await offer.count(), 0, 'a computer has no Home Screen')
  const withoutOffer = await code.boundingBox()

  await setTouch(true)
  await reopen()
  await member.sees(/Open the browser’s menu, then tap Add to Home screen\.$/)
  assert.deepEqual(await code.boundingBox(), withoutOffer)

  await setPersistent('granted')
  await reopen()
  assert.equal(await offer.count(), 0, 'persistent storage is safe')
  await setPersistent('denied')

  await page.addInitScript(() => (navigator.standalone = false))
  await reopen()
  await member.sees(/Tap Share, then Add to Home Screen.* sign in once more/)
  await page.getByRole('button', { name: 'No thanks' }).scrollIntoViewIfNeeded()
  assert.deepEqual(await inspect(page, 'Home Screen offer'), [])

  await member.press('No thanks')
  await offer.waitFor({ state: 'detached' })
  await reopen()
  assert.equal(await offer.count(), 0, 'it is not offered twice')

  await browser.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'all' })
  await page.addInitScript(
    () => (navigator.storage.getDirectory = () => Promise.reject(new Error('Refused'))),
  )
  await page.reload()
  await member.signIn(mia)
  await passIsDrawn()
  assert.equal(await offer.count(), 0, 'a private window is meant to forget')
})
