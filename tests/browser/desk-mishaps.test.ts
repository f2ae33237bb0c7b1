import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, toIso } from '@gym/domain/time'
import { heldSession } from '../support/sessions.ts'
import { barcode, gymWithStaff, openDesk } from './support/desk.ts'
import { inspect } from './support/tour.ts'

/** Waits until a verdict is what a finger would touch in the middle of the window. */
const verdictInFront = ({ page }) =>
  page.waitForFunction(() =>
    document.elementFromPoint(innerWidth / 2, innerHeight / 2).closest('[data-testid^=verdict-]'),
  )

test('a hardware scan is heard and seen whatever dialog is open', async (t) => {
  const { server, gym, staff, counts } = await gymWithStaff(t)
  const ben = await gym.add('Ben', { status: 'suspended' })
  await gym.owner.post(`${gym.path}/people/${ben.id}/reissue`)
  const [ada, eve, mia] = [
    await gym.add('Ada'),
    await gym.add('Eve'),
    await gym.add('Mia', { tag: '0013748911' }),
  ]
  const desk = await openDesk(t, server, staff)
  const dialog = desk.page.getByRole('dialog')
  async function scanOverDialog(text, name) {
    await dialog.waitFor()
    await Promise.all([verdictInFront(desk), desk.type(text, { computer: 'german' })])
    await desk.saw(new RegExp(`accepted ${name}`))
  }
  await desk.page.getByRole('main').getByText('North Studio').waitFor()

  await desk.type(`${ben.code}\n`)
  await desk.press('Let in anyway')
  await dialog.getByText('Old pass – reissued').waitFor()
  await dialog.getByText('Membership inactive – suspended').waitFor()
  await desk.fill('Reason', 'Paid')
  await scanOverDialog(`]Q2\\000026${ada.code}\n`, 'Ada')
  assert.equal(await desk.page.getByLabel('Reason').inputValue(), 'Paid')
  await desk.press('Close')

  await desk.press('Photo of Ada')
  await scanOverDialog(`${eve.code}\n`, 'Eve')
  await desk.press('Close')

  await desk.press('Kiosk mode')
  for (const key of [...'2580', 'Next']) await desk.press(key)
  await desk.sees('Enter it again')
  for (const key of [...'2580', 'Start']) await desk.press(key)
  await desk.press('Leave kiosk')
  await scanOverDialog(`]C0${mia.tag}\n`, 'Mia')
  await counts(3)
  assert.deepEqual(desk.problems, [])
})

test('the desk says what it knows of a code that it cannot accept', async (t) => {
  const { server, gym, staff, counts } = await gymWithStaff(t)
  const [mia, ben, tara] = [await gym.add('Mia'), await gym.add('Ben'), await gym.join('Tara', 'trainer')]
  await gym.owner.delete(`${gym.path}/people/${ben.id}`)
  const desk = await openDesk(t, server, staff)
  await desk.page.context().route('**/sync/**', (route) => route.abort())
  await desk.setOffline(true)
  await desk.holdUp(await barcode(ben.code))
  await desk.saw(/refused Refused \| No longer in this gym$/)
  await desk.holdUp(null)

  await gym.pull(tara)
  await gym.owner.post(`${gym.path}/people/${tara.id}/reissue`, { lostPhone: true })
  const { code } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  await desk.type(`${code}\n`)
  await desk.saw(/refused Mia \| New pass – sync needed \| Not checked/)
  await desk.press('Let in anyway')
  await desk.sees(/could not check the pass/)
  await desk.press('Owner agreed')
  await desk.press(/^Let in$/)
  await desk.saw(/accepted Mia/)
  await desk.page.context().unroute('**/sync/**')
  await desk.setOffline(false)
  await counts(1)
})

test('Shift mode outlasts a reload, takes no names, and mends a missed punch offline', async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  const [tara, cora] = [await gym.add('Tara', { role: 'trainer' }), await gym.add('Cora', { role: 'staff' })]
  const clockIn = { mode: 'shift', scannedAt: toIso(server.clock.now() - 8 * HOUR) }
  await gym.push([gym.scan(tara, clockIn), gym.scan(cora, clockIn)])
  const desk = await openDesk(t, server, staff)
  const starting = (place) => place.getByRole('button', { name: 'I am starting now' })
  await desk.page.getByRole('radio', { name: 'Shift' }).click()
  await desk.sees(/A shift needs a pass/)
  await desk.setOffline(true)
  await desk.page.reload()
  await desk.page.getByRole('radio', { name: 'Shift', checked: true }).waitFor()
  assert.equal(await desk.page.getByRole('button', { name: 'Look up by name' }).isDisabled(), true)
  await desk.isScanning()

  await desk.type(`${tara.code}\n`)
  await desk.saw(/accepted Tara \| Out · 8 h \d m \| Clocked out at/)
  await starting(desk.page.getByTestId('verdict-accepted')).click()
  await desk.saw(/accepted Tara \| In \| Clocked in at/)

  await desk.type(`${cora.code}\n`)
  await desk.page.getByTestId('verdict-accepted').getByText('Cora').click()
  await starting(desk.lastScans).waitFor()
  assert.deepEqual(await inspect(desk.page, 'Shift mode'), [])
  await starting(desk.lastScans).click()
  await desk.saw(/accepted Cora \| In \|/)
  await starting(desk.lastScans).waitFor({ state: 'detached' })
  assert.deepEqual(desk.problems, [])
})

test("left open past midnight, the Scanner lists today's sessions and scans into none of yesterday's", async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  const mia = await gym.add('Mia')
  await heldSession(gym, '2027-01-06', [], { title: 'Yoga', start: '09:00', end: '10:00' })
  await heldSession(gym, '2027-01-07', [], { title: 'Boxing' })
  const desk = await openDesk(t, server, staff)
  await desk.page.getByRole('radio', { name: 'Session' }).click()
  await desk.sees(/Yoga/)
  await desk.setOffline(true)
  await desk.page.clock.setSystemTime(Date.now() + DAY)

  await desk.sees('Choose one to start scanning')
  await desk.type(`${mia.code}\n`)
  await desk.saw(/refused Not recorded \| Choose a session first/)
  await desk.page.getByText('Choose one to start scanning').click()
  await desk.sees(/Boxing/)
  assert.equal(await desk.page.getByText(/Yoga/).count(), 0)
})
