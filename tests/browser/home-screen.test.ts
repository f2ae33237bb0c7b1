import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { serve, signedIn } from './support/site.ts'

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
