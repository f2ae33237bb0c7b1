import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createSampleGym } from '@gym/server/demo/sample-gym'
import { testGym } from '../support/gym.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

const LOOKS = [
  { name: 'phone', viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
  { name: 'desktop', viewport: DESKTOP, colorScheme: 'light' },
]
const REPORTS = [
  'hours',
  'hours&per=shift',
  'sessions',
  'attendance',
  'refused',
  'overrides',
  'conflicts',
  'audit',
]

// Each stop is an address, and then the words to press there.
const EVERYONE = [['pass'], ['history'], ['settings']]
const OWNER = [
  ['dashboard'],
  ['people'],
  ['people/new'],
  ['people/import'],
  ['reports'],
  ...REPORTS.map((report) => [`reports?report=${report}`]),
  ['scanner'],
  ['shift'],
  ['sessions'],
  ['sessions/edit'],
  ['trends'],
  ['settings/devices'],
  ['settings/account'],
  ['more'],
  ...EVERYONE,
]

async function tour(profile, who, stops) {
  const { page, problems } = profile
  page.on('console', (message) => problems.push(message.text()))
  for (const [address, ...presses] of stops) {
    await page.goto(new URL(`/${address}`, page.url()).href)
    for (const words of presses) await page.getByText(words).filter({ visible: true }).first().click()
    for (const { name, viewport, colorScheme } of LOOKS) {
      await page.setViewportSize(viewport)
      await page.emulateMedia({ colorScheme })
      problems.push(...(await inspect(page, `${name} ${who} ${address} ${presses}`)))
    }
  }
  assert.deepEqual(problems, [])
}

test('every screen of the sample gym is accessible and leaves the console clean', async (t) => {
  const server = await serve(t)
  const signIns = await createSampleGym(server.url, 'Europe/Berlin', server.clock.now())
  const stops = {
    owner: [
      ...OWNER,
      ['people', /^Ada /],
      ['people', /^Ada /, 'Edit'],
      ['people?selecting=yes', 'Select all', 'Print cards'],
      ['reports', 'Everyone'],
      ['reports?report=hours', 'Add shift'],
      ['reports?report=hours&per=shift&period=last-month', 'Closed automatically'],
      ['sessions', 'Morning HIIT'],
      ['sessions', 'Spin'],
      ['settings', 'time zone'],
    ],
    trainer: [['sessions'], ['trends'], ['shift']],
    staff: [['scanner'], ['shift'], ['settings']],
    member: EVERYONE,
  }
  for (const [role, own] of Object.entries(stops)) {
    await t.test(role, async (step) => tour(await signedIn(step, server, signIns[role]), role, own))
  }
})

test('so is every screen of an empty gym with a very long name, and those before signing in', async (t) => {
  const server = await serve(t)
  const name = 'The Royal Borough Amateur Weightlifting, Callisthenics and Synchronised Swimming Association'
  const gym = await testGym(server, { name })
  await gym.change(gym.owner, {
    name: 'Maximiliane-Wilhelmine Featherstonehaugh-Cholmondeley von und zu Liechtenstein',
  })
  const profile = await openProfile(t, server)
  await tour(profile, 'visitor', [['sign-up'], ['sign-in']])
  await profile.signIn(gym.owner)
  await tour(profile, 'empty', OWNER)
})
