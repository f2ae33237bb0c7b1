import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR, MINUTE } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { heldSession } from '../support/sessions.ts'
import { DESKTOP } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

async function leftOpen(t) {
  const server = await serve(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia Member')
  await gym.push([gym.scan(mia)])
  await heldSession(gym, '2027-01-06', [mia], { start: '09:00', end: '09:30' })
  await heldSession(gym, '2027-01-07', [], { title: 'Yoga' })
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  await owner.page.evaluate(() => navigator.serviceWorker.ready)
  await owner.page.clock.install()
  await owner.page.reload()
  await owner.seesToday(1)
  function pass(time) {
    server.clock.advance(time)
    return owner.page.clock.fastForward(time)
  }
  return { gym, owner, pass }
}

test('a screen that is left open follows the clock, and starts the new day at midnight', async (t) => {
  const { owner, pass } = await leftOpen(t)
  await owner.openTab('Trends')
  await owner.sees('No finished sessions yet')
  await pass(31 * MINUTE)
  await owner.sees('Attendance rate by week')

  await owner.openTab('Sessions')
  await owner.page.getByRole('row', { name: /Tomorrow.*Yoga/ }).waitFor()
  await pass(15 * HOUR)
  await owner.page.getByRole('row', { name: /Today.*Yoga/ }).waitFor()
  assert.equal(await owner.page.getByRole('row', { name: /Spin/ }).count(), 0)
  await owner.openTab('Dashboard')
  await owner.seesToday(0)
  assert.deepEqual(owner.problems, [])
})

test('a failure’s message goes as soon as the next try starts', async (t) => {
  const { owner } = await leftOpen(t)
  await owner.openTab('Sessions')
  await owner.page.getByRole('row', { name: /Yoga/ }).click()
  await owner.setOffline(true)
  await owner.press('Cancel session')
  await owner.page.getByRole('dialog').getByRole('button', { name: 'Cancel session' }).click()
  const failure = owner.page.getByRole('status').getByText(/reach the server/)
  await failure.waitFor()
  await owner.page.clock.pauseAt(await owner.page.evaluate(() => Date.now() + 1000))
  await owner.press('Cancel session')
  await failure.waitFor({ state: 'detached' })
})

test('a screen whose request was lost loads by itself', async (t) => {
  const { owner, pass } = await leftOpen(t)
  await owner.page.context().route(/\/gyms\/.*trends/, (route) => route.abort())
  await owner.openTab('Trends')
  await owner.sees('This needs a connection')
  await owner.page.context().unrouteAll()
  await pass(MINUTE)
  await owner.sees('No finished sessions yet')
})

test('the Dashboard says how much of the week’s hours is unchecked once a shift closes by itself', async (t) => {
  const { gym, owner, pass } = await leftOpen(t)
  await gym.push([gym.scan(await gym.add('Sam Staff', { role: 'staff' }), { mode: 'shift' })])
  await owner.sees('In since')
  await pass(17 * HOUR)
  await owner.page.getByRole('button', { name: /Sam Staff.*16 h 0 m unchecked/ }).waitFor()
})
