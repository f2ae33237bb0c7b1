import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR } from '@gym/domain/time'
import jpeg from 'jpeg-js'
import { BLUE, colourOf, photoOf, RED } from '../support/pictures.ts'
import { until } from '../support/until.ts'
import { gymWithStaff, openDesk } from './support/desk.ts'
import { DESKTOP } from './support/profile.ts'
import { signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

test('notes, Undo and Let in anyway, all offline', async (t) => {
  const { server, gym, staff, counts } = await gymWithStaff(t)
  const mia = await gym.add('Mia Member', { membershipEndsOn: '2027-01-09' })
  const ben = await gym.add('Ben Marsh', { status: 'expired' })
  await gym.push([gym.scan(mia, { scannedAt: '2027-01-06T07:00:00+01:00' })])
  const desk = await openDesk(t, server, staff)
  await desk.setOffline(true)

  await desk.type(`${mia.code}\n`)
  await desk.saw(/accepted Mia Member .* 2nd visit today \| Membership ends in 3 days$/)
  await desk.press('Undo')
  assert.deepEqual(await inspect(desk.page, 'Undo'), [])
  await desk.press('Undo scan')
  await desk.lastScans.getByText('Undone').waitFor()

  await desk.type(`junk\n${ben.code}\n`)
  await desk.saw(/refused Ben Marsh \| Membership inactive/)
  await desk.lastScans.getByText('Ben Marsh').waitFor()
  assert.equal(await desk.lastScans.getByRole('button', { name: 'Let in anyway' }).count(), 1)
  await desk.press('Let in anyway')
  await desk.press(/^Let in$/)
  await desk.sees('Give a reason')
  assert.deepEqual(await inspect(desk.page, 'Let in anyway'), [])
  await desk.fill('Reason', 'Paid in cash')
  await desk.press(/^Let in$/)
  await desk.saw(/accepted Ben Marsh .* Let in anyway/)

  await desk.page.reload()
  await desk.lastScans.getByText(/Checked in · Let in anyway/).waitFor()
  assert.equal(await desk.lastScans.getByRole('button', { name: 'Let in anyway' }).count(), 0)
  assert.deepEqual(await inspect(desk.page, 'Last scans'), [])
  await desk.setOffline(false)
  await counts(2)
  const { scans } = await gym.pull()
  assert.deepEqual(scans.map(({ result, outcome }) => `${result} ${outcome}`).sort(), [
    'accepted counted',
    'accepted counted',
    'accepted undone',
    'inactive refused',
    'invalid refused',
  ])
  const { rows } = await gym.owner.get(
    `${gym.path}/reports/scans?list=overrides&from=2027-01-06&to=2027-01-06`,
  )
  assert.deepEqual(
    rows.map(({ note }) => note),
    ['Paid in cash'],
  )
  assert.deepEqual(desk.problems, [])
})

test('a photo, from the desk to the verdict', async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  const mia = await gym.add('Mia Member')
  const stored = async () => {
    const { status, body } = await gym.owner.request('GET', `${gym.path}/people/${mia.id}/photo`)
    return status === 200 ? body : null
  }
  const desk = await openDesk(t, server, staff)
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  const dialog = (profile) => profile.page.getByRole('dialog')
  async function choose(buffer) {
    const chooser = owner.page.waitForEvent('filechooser')
    await owner.press('Choose a picture')
    await (await chooser).setFiles({ name: 'mia.jpg', mimeType: 'image/jpeg', buffer })
  }

  await t.test('staff take it with the camera, offline, and it is on the next verdict', async () => {
    await desk.setOffline(true)
    await desk.type(`${mia.code}\n`)
    await desk.press('Photo of Mia Member')
    await desk.holdUp(photoOf(RED))
    await desk.press('Take photo')
    await desk.page.waitForFunction(() => document.querySelector('[role=dialog] video')?.currentTime > 0)
    await desk.press('Take it')
    await dialog(desk).locator('img').waitFor({ state: 'attached' })
    assert.deepEqual(await inspect(desk.page, 'Photo'), [])
    await desk.press('Close')
    await desk.holdUp(null)
    await desk.isScanning()
    await desk.type(`${mia.code}\n`)
    await desk.saw(/duplicate Mia Member .*\[photo]/)
    await desk.setOffline(false)
    await until(stored)
  })

  await t.test(
    'the owner picks a large one, which is shrunk; a file that is no picture is refused',
    async () => {
      const before = await stored()
      await owner.page.goto(`${server.url}/people/${mia.id}`)
      await owner.press('Change photo')
      await choose(Buffer.from('not a picture'))
      await owner.sees(/could not be read as a picture/)
      // The desk must get on without it.
      await desk.page.context().route('**/photo', () => {})
      await choose(photoOf(BLUE, 1200, 800))
      await until(async () => !before.equals(await stored()))
      const { width, height } = jpeg.decode(await stored())
      assert.deepEqual([width, height, colourOf(await stored())], [360, 360, BLUE])
    },
  )

  await t.test('a verdict does not wait for a photo that has not arrived', async () => {
    server.clock.advance(HOUR)
    await desk.syncThenOpen('Scanner')
    await desk.isScanning()
    await desk.type(`${mia.code}\n`)
    await desk.saw(/accepted Mia Member .* 2nd visit today$/)
  })

  await t.test('the owner removes it', async () => {
    await owner.press('Remove')
    await owner.press('Remove photo')
    await dialog(owner).locator('img').waitFor({ state: 'detached' })
    assert.equal(await stored(), null)
  })

  assert.deepEqual([...desk.problems, ...owner.problems], [])
})

test('the owner plans a freeze, the desk refuses during it, and the owner ends it early', async (t) => {
  const { server, gym } = await gymWithStaff(t)
  const mia = await gym.add('Mia Member')
  const owner = await openDesk(t, server, gym.owner, { viewport: DESKTOP })
  const openMia = () => owner.page.goto(`${server.url}/people/${mia.id}`)
  async function freeze(from, to) {
    await owner.fill('First day', from)
    await owner.fill('Last day', to)
    await owner.press(/^Freeze$/)
  }

  await openMia()
  await owner.press('Add freeze')
  await freeze('2027-01-07', '2027-01-05')
  await owner.sees('Must not be before the first day')
  await freeze('2027-01-07', '2027-01-20')
  await owner.sees('Planned · 14 days')
  await owner.press('Add freeze')
  await freeze('2027-01-20', '2027-01-25')
  await owner.sees('These days overlap another freeze')
  assert.deepEqual(await inspect(owner.page, 'Add freeze'), [])
  await owner.press('Close')

  server.clock.advance(3 * DAY)
  await owner.syncThenOpen('Scanner')
  await owner.isScanning()
  await owner.type(`${mia.code}\n`)
  await owner.saw(/refused Mia Member \| Membership inactive – frozen \| Frozen until 20 Jan 2027/)

  await openMia()
  await owner.press('End now')
  await owner.page.getByRole('dialog').getByRole('button', { name: 'End now' }).click()
  await owner.sees('Over · 2 days')
  await owner.openTab('Scanner')
  await owner.isScanning()
  await owner.type(`${mia.code}\n`)
  await owner.saw(/accepted Mia Member/)
})
