import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { heldSession } from '../support/sessions.ts'
import { DESKTOP } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

/** A gym whose owner reads the reports in a browser, on Wednesday 6 January 2027 at 09:00. */
async function payday(t, options) {
  const server = await serve(t)
  const gym = await testGym(server)
  const owner = await signedIn(t, server, gym.owner, options)
  const { page } = owner
  const total = page.getByRole('group', { name: 'Total' })
  return {
    server,
    gym,
    owner,
    total,
    totalIs: (hours) => total.getByText(hours, { exact: true }).waitFor(),
    open: (query) => page.goto(`${server.url}/reports?${query}`),
    punch: (who, ...times) => gym.push(times.map((scannedAt) => gym.scan(who, { mode: 'shift', scannedAt }))),
    looksWell: async (name) => assert.deepEqual([...(await inspect(page, name)), ...owner.problems], []),
  }
}

test('the owner settles the hours on a phone', async (t) => {
  const { server, gym, owner, total, totalIs, open, punch, looksWell } = await payday(t)
  const { page } = owner
  const staff = (name) => gym.add(name, { role: 'staff' })
  const shiftsOf = ({ id }, days = 'period=month') => open(`report=hours&per=shift&personId=${id}&${days}`)
  const storedFor = async ({ id }, from, to) =>
    (await gym.owner.get(`${gym.path}/reports/hours?personId=${id}&from=${from}&to=${to}`)).people[0].shifts

  await t.test('adding the missed punch pairs up the rest, and it can be taken back', async () => {
    const sam = await staff('Sam Staff')
    const times = ['06T16', '06T21', '07T08', '07T12', '07T16', '07T21']
    await punch(sam, server.clock.iso())
    for (const time of times) {
      const at = `2027-01-${time}:00:00+01:00`
      server.clock.advance(Date.parse(at) - server.clock.now())
      await punch(sam, at)
    }
    server.clock.advance(18 * HOUR)
    await shiftsOf(sam)
    await totalIs('38 h 0 m')
    await total.getByText('31 h 0 m unchecked').waitFor()
    await looksWell('hours flagged')

    await owner.press(/21:00 – 8:00 next day/)
    await owner.sees('the night between two days counts as a shift')
    await owner.sees('Scanned by Olga Owner · arrived 21:00')
    await looksWell('hours shift')
    await owner.press('Add missing punch')
    await owner.sees('Punches that day: 9:00 · 16:00 · 21:00')
    await owner.fill('Time', '12:00')
    await looksWell('hours punch')
    await owner.press('Add punch')
    await totalIs('17 h 0 m')
    assert.equal(await total.getByText('unchecked').count(), 0)

    await owner.press(/9:00 – 12:00/)
    await owner.sees(/Added by Olga Owner.*Missed punch/)
    await owner.press('Remove')
    await page
      .getByRole('dialog', { name: 'Remove this punch?' })
      .getByRole('button', { name: 'Remove' })
      .click()
    await totalIs('38 h 0 m')
  })

  await t.test('"Looks right" clears a flag and keeps the hours, until it is taken back', async () => {
    const lou = await staff('Lou Long')
    await punch(lou, '2027-01-04T07:00:00+01:00', '2027-01-04T20:00:00+01:00')
    await shiftsOf(lou)
    await owner.press(/Over 12 hours/)
    await owner.sees(/arrived Fri, 8 Jan 2027/)
    await owner.press('Looks right')
    await total.getByText('unchecked').waitFor({ state: 'detached' })
    await totalIs('13 h 0 m')
    await owner.press(/Checked/)
    await owner.press('Mark as unchecked')
    await total.getByText('13 h 0 m unchecked').waitFor()
  })

  await t.test(
    'a shift that ends in the repeated autumn hour keeps its end when its start changes',
    async () => {
      const nia = await staff('Nia Night')
      await punch(nia, '2026-10-24T22:00:00+02:00', '2026-10-25T02:30:20+01:00')
      await shiftsOf(nia, 'from=2026-10-24&to=2026-10-25')
      await owner.press(/The clocks went back 60 minutes/)
      await owner.press('Correct')
      await owner.fill('Clock in', '21:00')
      await owner.sees('That makes 6 h 30 m, ending the next day.')
      await owner.fill('Reason', 'Came early')
      await looksWell('hours correction')
      await owner.press('Save')
      await totalIs('6 h 30 m')
      assert.equal((await storedFor(nia, '2026-10-24', '2026-10-25'))[0].clockOut, '2026-10-25T01:30:20.000Z')

      await owner.press(/Came early/)
      await owner.press('Correct')
      await page.getByRole('radio', { name: 'Before' }).click()
      await owner.fill('Reason', 'Left early')
      await owner.press('Save')
      await totalIs('5 h 30 m')
    },
  )

  await t.test('a shift over the edge of the period says that it is cut', async () => {
    const eve = await staff('Eve Edge')
    await punch(eve, '2026-12-31T22:00:00+01:00', '2027-01-01T01:00:00+01:00')
    await shiftsOf(eve, 'period=last-month')
    await totalIs('2 h 0 m')
    await owner.sees('Counted until midnight')
    await shiftsOf(eve)
    await totalIs('1 h 0 m')
    await owner.sees('Counted from midnight')
  })

  await t.test("an open shift's start is corrected, and their clock-out still ends it", async () => {
    const otto = await staff('Otto Open')
    await punch(otto, '2027-01-08T13:00:00+01:00')
    await shiftsOf(otto)
    await owner.press(/13:00 onward/)
    await owner.press('Correct')
    await owner.fill('Clock in', '12:00')
    await owner.fill('Reason', 'Scanned late')
    await owner.press('Save')
    await owner.sees('12:00 onward')
    await punch(otto, '2027-01-08T15:00:00+01:00')
    await totalIs('3 h 0 m')
  })

  await t.test('a member left in the filter is not chosen for a new shift', async () => {
    const mia = await gym.add('Mia Member')
    await shiftsOf(mia)
    await owner.sees('Mia Member')
    await owner.press('Add shift')
    await owner.fill('Clock in', '08:00')
    await owner.fill('Clock out', '09:00')
    await owner.fill('Reason', 'Opened up')
    await owner.press('Save')
    await owner.sees('Choose a person')
    await owner.press('Person: Choose')
    await page.getByRole('radio', { name: 'Olga Owner' }).click()
    await owner.press('Save')
    await owner.sees('The hours are updated.')
    assert.equal((await storedFor(gym.owner, '2027-01-08', '2027-01-08'))[0].minutes, 60)
  })

  await t.test("a deleted person's automatically closed shift can be corrected", async () => {
    const gus = await staff('Gus Gone')
    await punch(gus, '2026-11-10T08:00:00+01:00')
    await gym.change(gus, { status: 'suspended' })
    await gym.owner.delete(`${gym.path}/people/${gus.id}`)
    await open('report=hours&per=shift&from=2026-11-01&to=2026-11-30')
    await totalIs('16 h 0 m')
    await owner.press(/Closed automatically/)
    await page.setViewportSize({ width: 320, height: 568 })
    await looksWell('hours shift that scrolls')
    await owner.press('Correct')
    await owner.fill('Clock out', '10:00')
    await owner.fill('Reason', 'Forgot')
    await owner.press('Save')
    await totalIs('2 h 0 m')
  })
})

test('the owner reads the reports at a desk', async (t) => {
  const { server, gym, owner, totalIs, open, punch, looksWell } = await payday(t, { viewport: DESKTOP })
  const { page } = owner

  await t.test('a chosen session is shown in place of the period, and a period replaces it', async () => {
    const december = await heldSession(gym, '2026-12-10', [await gym.add('Ada Stone')])
    await heldSession(gym, '2027-01-05', [await gym.add('Ben Marsh')])
    await open(`report=attendance&period=month&sessionId=${december.id}`)
    await owner.sees('Ada Stone')
    await owner.press('Period: Whole session')
    await page.getByRole('radio', { name: 'This week' }).click()
    await owner.sees('Ben Marsh')
    assert.equal(await page.getByText('Ada Stone').count(), 0)
  })

  await t.test('Conflicts says what kind each scan is, and what each decision does', async () => {
    const sam = await gym.add('Sam Staff', { role: 'staff' })
    const sue = await gym.add('Sue Member', { status: 'suspended' })
    await punch(sam, server.clock.iso())
    await gym.push([gym.scan(sue)])
    await heldSession(gym, '2027-01-04', [sue], { title: 'Yoga' })
    server.clock.advance(HOUR)
    await gym.change(sam, { status: 'suspended' })
    server.clock.advance(23 * HOUR)
    await punch(sam, '2027-01-06T13:00:00+01:00')
    await open('report=conflicts')
    await page.getByRole('row', { name: /Sue Member Entry .*Approve: counts as a check-in/ }).waitFor()
    await page.getByRole('row', { name: /Sue Member Session: Yoga .*Approve: counts as attended/ }).waitFor()
    const row = page.getByRole('row', {
      name: /Punch for wages .*Approve: paid 4 h 0 m Dismiss: paid 16 h 0 m/,
    })
    await row.waitFor()
    await looksWell('conflicts wide')
    await page.setViewportSize({ width: 320, height: 700 })
    await looksWell('conflicts narrow')
    await page.setViewportSize(DESKTOP)
    await row.getByRole('button', { name: 'Approve' }).click()
    await row.waitFor({ state: 'detached' })
    await open('report=hours&per=shift')
    await totalIs('4 h 0 m')
    await looksWell('hours wide')
  })

  await t.test('"Today" moves on when the report is left open past midnight', async () => {
    await gym.push([gym.scan(gym.owner)])
    await page.clock.install()
    await open('period=today')
    await totalIs('1')
    server.clock.advance(16 * HOUR)
    await page.clock.setSystemTime(Date.now() + 16 * HOUR)
    await totalIs('0')
    await owner.sees('8 Jan')
  })
})

test('a forgotten clock-out on the Shift tab', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const staff = await signedIn(t, server, await gym.join('Sam Staff', 'staff'))
  const { page } = staff
  let ahead = 0
  async function wait(time) {
    server.clock.advance(time)
    await page.clock.setSystemTime(Date.now() + (ahead += time))
  }
  await page.clock.install()
  await page.goto(`${server.url}/shift`)
  await staff.press('Clock in')
  await staff.sees(/Clocked in since 9:0\d/)

  await t.test('Leave gym warns someone who is clocked in', async () => {
    await staff.openTab('Settings')
    await staff.press('Leave gym')
    await staff.sees(/You are still clocked in, since 9:0\d/)
    await staff.press('Cancel')
    await staff.openTab('Shift')
  })

  await t.test('"I am starting now" begins a new shift, and leaves the last one unchecked', async () => {
    await wait(7 * HOUR)
    await staff.press('I am starting now')
    await staff.sees(/Clocked in since 16:0\d/)
    await staff.sees(/7 h \d m unchecked/)
    assert.deepEqual(await inspect(page, 'shift tab'), [])
    await staff.press(/Closed automatically/)
    await staff.sees(/Pressed by Sam Staff · arrived 9:0\d/)
    await staff.press(/^Close$/)
  })

  await t.test('left open, it says that the shift began yesterday, and then that it closed', async () => {
    await wait(9 * HOUR)
    await staff.sees(/Clocked in since 16:0\d yesterday/)
    await wait(8 * HOUR)
    await staff.sees('Clocked out')
    await staff.sees(/23 h \d m this week/)
    assert.deepEqual(staff.problems, [])
  })
})
