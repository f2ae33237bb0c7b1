import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PASSWORD } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { lineTo } from './support/line.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

const keptFor = (page, script) =>
  page.waitForFunction((script) => navigator.serviceWorker.controller?.scriptURL.endsWith(script), script)

/** Leaves the device with only what the service worker kept. */
async function restartOffline({ page, setOffline }) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
  await setOffline(true)
  await page.reload()
}

test('a member gets from a link to a pass that works offline in 900 kB, with nothing meant for staff', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const { id } = await gym.add('Mia Moreno', { email: 'mia@example.com' })
  const { token } = await gym.owner.post(`${gym.path}/people/${id}/invite`)
  const line = await lineTo(t, server)

  const mia = await openProfile(t, line, { path: `/join/${token}` })
  await mia.fill('Password', PASSWORD)
  await mia.press('Join')
  await mia.passPicture()
  await keptFor(mia.page, '?member')
  t.diagnostic(`${line.bytes} bytes`)
  assert.ok(line.bytes <= 900_000, `${line.bytes} bytes for ${line.paths.join(' ')}`)
  assert.ok(line.paths.some((path) => path.includes('sqlite3')))
  assert.deepEqual(
    line.paths.filter((path) => /chart|zxing|decoder|staff/.test(path)),
    [],
  )

  await restartOffline(mia)
  await mia.passPicture()
  await mia.openTab('History')
  await mia.sees('No visits yet')
  await mia.openTab('Settings')
  await mia.sees('Leave gym')
  assert.deepEqual(mia.problems, [])
})

test('a member who is made staff can scan with no network, without having opened the scanner before', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam Staff')
  const desk = await signedIn(t, server, sam, { camera: false, viewport: DESKTOP })
  await keptFor(desk.page, '?member')

  await gym.change(sam, { role: 'staff' })
  await keptFor(desk.page, '/service-worker.js')
  const kept = await desk.page.evaluate(async () => {
    const [build] = await caches.keys()
    return (await (await caches.open(build)).keys()).map(({ url }) => url).join(' ')
  })
  for (const part of [/chart-/, /decoder-worker-/, /zxing_reader-/]) assert.match(kept, part)

  await restartOffline(desk)
  await desk.page.goto(`${server.url}/scanner`)
  await desk.sees('Kiosk mode')
  assert.deepEqual(desk.problems, [])
})

test('charts that did not download leave the dashboard standing, and come with another try', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.push([gym.scan(await gym.add('Mia Moreno'))])
  const owner = await openProfile(t, server, { camera: false })
  const browser = owner.page.context()
  await browser.route('**/chart-*.js', (route) => route.abort())
  await owner.signIn(gym.owner)
  await owner.sees('This needs a connection')
  await owner.seesToday(1)

  await browser.unroute('**/chart-*.js')
  await owner.press('Try again')
  await owner.page
    .getByRole('img', { name: /check-ins/i })
    .locator('svg')
    .first()
    .waitFor()
})
