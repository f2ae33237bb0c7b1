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
  return { server, passes, trainer: await signedIn(t, server, await gym.join('Tara Trainer', 'trainer')) }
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
  await owner.press('Correct')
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

test('a weekly class: a walk-in is marked by name, is expected next week, and the rest is called off', async (t) => {
  const { server, trainer } = await studio(t)
  const { page } = trainer
  const radio = (name) => page.getByRole('radio', { name }).click()
  await createSession(trainer, 'Yoga', () => trainer.press(/^Repeat/).then(() => radio('for 4 weeks')))
  await radio('Entry')
  await radio('Session')
  await trainer.sees('0 of 12 scanned in')

  await trainer.openTab('Sessions')
  const weeks = page.getByRole('list', { name: 'Sessions' }).getByRole('button')
  await weeks.filter({ hasText: '0 of 12' }).click()
  await trainer.press('Mark someone else')
  await trainer.press(/^Cleo Park/)
  await trainer.sees('1 of 12 attended')
  assert.equal(await page.getByRole('button', { name: 'Delete' }).count(), 0)

  await trainer.press('Back')
  server.clock.advance(2 * HOUR)
  await page.getByRole('listitem').filter({ hasText: '13 Jan' }).getByRole('button').click()
  await trainer.sees('Scans are taken from Wed, 13 Jan 2027, 8:45.')
  await trainer.sees('Expected')
  assert.equal(await page.getByRole('button', { name: /^Cleo Park/ }).count(), 0)
  await trainer.press('Cancel this and following')
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel this' }).click()
  await trainer.sees('Cancelled')
  await trainer.press('Back')
  await weeks.filter({ hasText: 'Cancelled' }).nth(2).waitFor()
  await weeks.filter({ hasText: '1 of 12' }).filter({ hasNotText: 'Cancelled' }).waitFor()
  assert.deepEqual(trainer.problems, [])
})

test('on a small phone, the owner settles two forgotten clock-outs before paying wages', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const sam = await gym.add('Sam Staff', { role: 'staff' })
  const punches = ['01T08', '01T16', '02T08', '02T16', '20T08', '22T08']
  await gym.push(
    punches.map((at) => gym.scan(sam, { mode: 'shift', scannedAt: `2026-12-${at}:00:00+01:00` })),
  )
  const owner = await signedIn(t, server, gym.owner, { viewport: { width: 320, height: 568 } })
  const { page } = owner
  const totalIs = (hours) =>
    page.getByRole('group', { name: 'Total' }).getByText(hours, { exact: true }).waitFor()
  async function correctFlagged() {
    await page.getByRole('button', { name: 'Closed automatically' }).first().click()
    await owner.press(/^Correct$/)
  }
  await page.goto(`${server.url}/reports?report=hours&from=2026-12-01&to=2026-12-31`)
  await totalIs('48 h 0 m')
  await owner.press('4 flagged')

  await correctFlagged()
  await owner.fill('Reason', 'Forgot')
  await owner.press('Save')
  await owner.sees('Choose a time')
  await owner.fill('Clock out', '12:30')
  await owner.press('Save')
  await totalIs('36 h 30 m')

  await correctFlagged()
  await page.getByRole('switch').click()
  await owner.fill('Reason', 'Came to train')
  await owner.press('Save')
  await totalIs('20 h 30 m')
  assert.deepEqual(owner.problems, [])
})
