import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

const SPIN = { title: 'Spin', type: 'group', day: '2027-01-06', start: '18:00', end: '19:00', capacity: 4 }

async function editing(t) {
  const server = await serve(t)
  const gym = await testGym(server)
  const path = `${gym.path}/sessions`
  const [session] = (await gym.owner.post(path, SPIN)).sessions
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  await owner.openTab('Sessions')
  await owner.page.getByRole('row', { name: /Spin/ }).click()
  await owner.press('Edit')
  await owner.sees('Edit session')
  return { gym, owner, url: `${path}/${session.id}` }
}

const noLongerSees = ({ page }, text) => page.getByText(text).waitFor({ state: 'detached' })

test('moving a session’s start keeps its length, and saving keeps what someone else changed meanwhile', async (t) => {
  const { gym, owner, url } = await editing(t)
  await gym.owner.patch(url, { capacity: 9 })
  await owner.fill('Start', '')
  await owner.fill('Start', '20:30')
  assert.equal(await owner.page.getByLabel('End', { exact: true }).inputValue(), '21:30')
  await owner.press('Save')
  await owner.sees('0 of 9 attended')
  const [{ startsAt, endsAt }] = (await gym.pull()).sessions
  assert.deepEqual([startsAt, endsAt], ['2027-01-06T19:30:00.000Z', '2027-01-06T20:30:00.000Z'])
  assert.deepEqual(owner.problems, [])
})

test('a field that is put back after a save whose answer was lost is put back on the server too', async (t) => {
  const { gym, owner, url } = await editing(t)
  const browser = owner.page.context()
  await browser.route(`**${url}`, (route) => route.fetch().then(() => route.abort()))
  await owner.fill('Title', 'Cycling')
  await owner.press('Save')
  await owner.sees('Changing sessions needs the server.')
  assert.equal((await gym.pull()).sessions[0].title, 'Cycling')
  await browser.unrouteAll()
  await owner.fill('Title', 'Spin')
  await owner.press('Save')
  await noLongerSees(owner, 'Edit session')
  assert.equal((await gym.pull()).sessions[0].title, 'Spin')
})

test('saving a session that was deleted meanwhile says so, and makes none', async (t) => {
  const { gym, owner, url } = await editing(t)
  await owner.fill('Title', 'Cycling')
  await gym.owner.delete(url)
  await owner.sees('This session was deleted')
  await owner.press('Save')
  await owner.sees('That session was not found.')
  assert.deepEqual((await gym.pull()).sessions, [])
})

test('a form’s errors go with their cause, be it another field or the connection', async (t) => {
  const { owner } = await editing(t)
  await owner.fill('End', '17:00')
  await owner.press('Save')
  await owner.sees('Choose a time after the start')
  await owner.fill('Start', '16:00')
  await noLongerSees(owner, 'Choose a time after the start')

  await owner.setOffline(true)
  await owner.press('Save')
  await owner.sees('Changing sessions needs the server.')
  await owner.fill('Title', 'Cycling')
  await noLongerSees(owner, 'Changing sessions needs the server.')
  await owner.press('Save')
  await owner.sees('Changing sessions needs the server.')
  await owner.setOffline(false)
  await owner.sees('The connection is back.')
  await owner.press('Save')
  await owner.sees('16:00 – 17:00')
})

test('saving the gym’s name keeps a time zone that was changed meanwhile, and the gym picker has new names', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const other = await gym.owner.post('/gyms', { name: 'East Hall', timeZone: 'Europe/Berlin' })
  const owner = await openProfile(t, server, { viewport: DESKTOP })
  await owner.fill('E-mail', gym.owner.email)
  await owner.fill('Password', gym.owner.password)
  await owner.press('Sign in')
  await owner.press('North Studio')
  await owner.openTab('Settings')
  await owner.press('Name, time zone')
  await gym.owner.patch(gym.path, { timeZone: 'Europe/London' })
  await owner.fill('Gym name', 'South Studio')
  await owner.press('Save')
  await owner.sees('Saved.')
  const { name, timeZone } = (await gym.pull()).gym
  assert.deepEqual([name, timeZone], ['South Studio', 'Europe/London'])

  await gym.owner.patch(`/gyms/${other.gym.id}`, { name: 'West Hall' })
  await owner.press('Switch gym')
  await owner.sees('West Hall')
  await owner.sees('South Studio')
})

test('leaving a screen with typed text asks first, and keeps the text on "Keep editing"', async (t) => {
  const server = await serve(t)
  const owner = await signedIn(t, server, (await testGym(server)).owner)
  await owner.openTab('People')
  await owner.press('Add person')
  await owner.fill('Name', 'Mia')
  await owner.press('Back')
  await owner.press('Keep editing')
  const name = owner.page.getByLabel('Name', { exact: true })
  assert.equal(await name.inputValue(), 'Mia')
  await owner.press('Back')
  await owner.press('Discard')
  await name.waitFor({ state: 'detached' })
})
