import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { DESKTOP } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

async function createSession(trainer, title, fill) {
  await trainer.openTab('Sessions')
  await trainer.press('New session')
  await trainer.fill('Title', title)
  await trainer.fill('Start', '09:15')
  await trainer.fill('End', '10:00')
  await fill()
  await trainer.press('Save')
  await trainer.press(title)
  await trainer.press('Scan into this session')
}

async function studio(t) {
  const server = await serve(t)
  const gym = await testGym(server)
  const passes = []
  for (const name of ['Ada Stone', 'Ben Marsh', 'Cleo Park']) {
    const { id } = await gym.add(name)
    passes.push(await gym.owner.post(`${gym.path}/people/${id}/pass.png`))
  }
  return { passes, trainer: await signedIn(t, server, await gym.join('Tara Trainer', 'trainer')) }
}

test('check 7: the third pass shown for a session of two finds it full', async (t) => {
  const { passes, trainer } = await studio(t)
  await createSession(trainer, 'Yoga', () => trainer.fill('Capacity', '2'))
  await trainer.scan(passes[0], 'accepted', 'Ada Stone')
  await trainer.scan(passes[1], 'accepted', 'Ben Marsh')
  await trainer.scan(passes[2], 'refused', 'Session full')

  await trainer.openTab('Sessions')
  await trainer.press('Yoga')
  await trainer.sees('2 of 2 attended')
  assert.deepEqual(trainer.problems, [])
})

test('check 8: a personal session refuses the pass of someone not invited, and its guest is marked by name', async (t) => {
  const { passes, trainer } = await studio(t)
  await createSession(trainer, 'Coaching', async () => {
    await trainer.page.getByText('Personal', { exact: true }).click()
    await trainer.fill('Search people', 'ada')
    await trainer.press('Ada Stone')
  })
  await trainer.scan(passes[1], 'refused', 'Not invited to this session')

  await trainer.openTab('Sessions')
  await trainer.press('Coaching')
  await trainer.sees('0 of 1 attended')
  await trainer.press('Ada Stone')
  await trainer.sees('1 of 1 attended')
  assert.deepEqual(trainer.problems, [])
})

test('check 9: scans at 09:00 and 13:30 make 4 h 30 m, which the owner corrects and exports', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const tara = await gym.join('Tara Trainer', 'trainer')
  const trainer = await signedIn(t, server, tara, { viewport: DESKTOP })
  await trainer.openTab('My pass')
  const pass = await trainer.passPicture()
  await trainer.syncThenOpen('Scanner')
  await trainer.page.getByRole('main').getByText('Shift', { exact: true }).click()

  await trainer.scan(pass, 'accepted', /Clocked in/)
  await trainer.syncThenOpen('Scanner')
  const { shifts } = await tara.get(`${gym.path}/my-shifts`)
  server.clock.advance(Date.parse(shifts[0].clockIn) + 4.5 * HOUR - server.clock.now())
  await trainer.syncThenOpen('Scanner')
  await trainer.scan(pass, 'accepted', /Clocked out/)
  await trainer.openTab('Shift')
  await trainer.sees('4 h 30 m this week')

  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  await owner.openTab('Reports')
  await owner.page.getByRole('radio', { name: 'Hours' }).click()
  await owner.page.getByRole('row', { name: /Tara Trainer.*4 h 30 m 4.50/ }).click()
  await owner.page.getByRole('row', { name: /6 Jan 2027.*4 h 30 m/ }).click()
  await owner.fill('Clock in', '09:00')
  await owner.fill('Clock out', '13:00')
  await owner.fill('Reason', 'Left early')
  await owner.press('Save')
  await owner.sees(/Corrected: Left early · Was/)
  const download = owner.page.waitForEvent('download')
  await owner.page.getByRole('radio', { name: 'Per person' }).click()
  await owner.press('Export CSV')
  assert.match(readFileSync(await (await download).path(), 'utf8'), /"Tara Trainer".*"4:00","4.00"/)
  assert.deepEqual([...trainer.problems, ...owner.problems], [])
})
