import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { until } from '../support/until.ts'
import { gymWithStaff, openDesk } from './support/desk.ts'
import { DESKTOP, PHONE } from './support/profile.ts'
import { inspect } from './support/tour.ts'

test('a desk that serves two gyms and two accounts', async (t) => {
  const { server, gym: north, staff, counts } = await gymWithStaff(t)
  const mia = await north.add('Mia')
  const desk = await openDesk(t, server, staff)
  const { page } = desk
  const south = await testGym(server, { name: 'South Studio' })
  const { id } = await south.add('Sam Staff', { role: 'staff' })
  await staff.post('/invites/accept', await south.owner.post(`${south.path}/people/${id}/invite`))

  async function looksRight(name) {
    for (const size of [DESKTOP, PHONE]) {
      await page.setViewportSize(size)
      assert.deepEqual(await inspect(page, `${name} ${size.width}`), [])
    }
  }
  async function switchTo(name) {
    await desk.openTab('Settings')
    await desk.press('Switch gym')
    await desk.press(name)
  }

  await t.test("counts one gym's scan while the other is open", async () => {
    await switchTo('South Studio')
    await switchTo('North Studio')
    await desk.openTab('Scanner')
    await desk.isScanning()
    await desk.setOffline(true)
    await desk.type(`${mia.code}\n`)
    await desk.saw(/accepted Mia/)
    await switchTo('South Studio')
    await desk.openTab('Settings')
    await desk.sees(/^1 pending/)
    await desk.sees('Waiting for North Studio: 1 scan.')
    await looksRight('Waiting in Settings')
    await desk.openTab('Scanner')
    await desk.sees('Offline – 1 pending')
  })

  await t.test('keeps the Tab key out of the screens that were left', async () => {
    const hidden = []
    for (let presses = 0; presses < 30; presses++) {
      await page.keyboard.press('Tab')
      const focused = page.locator('[aria-hidden=true] :focus')
      hidden.push(...(await focused.allTextContents()))
    }
    assert.deepEqual(hidden, [])
  })

  await t.test('names the scan before each step that could strand it', async () => {
    const steps = {
      Scanner: ['Kiosk mode'],
      Settings: ['Leave gym', 'Sign out'],
      Account: ['Sign out everywhere', 'Delete my account'],
    }
    for (const [screen, buttons] of Object.entries(steps)) {
      await (screen === 'Account' ? desk.press('Account and security') : desk.openTab(screen))
      for (const button of buttons) {
        await desk.press(button)
        await desk.sees('Not uploaded yet: 1 scan.')
        assert.deepEqual(await inspect(page, `Warning at ${button}`), [])
        await page.keyboard.press('Escape')
        await page.getByText('Not uploaded yet').waitFor({ state: 'detached' })
      }
    }
    await page.goBack()
  })

  await t.test('tells the next account that it waits, and not whose it is', async () => {
    await desk.press('Switch gym')
    await desk.press('Sign out')
    await desk.sees('until Sam Staff signs in here again')
    await desk.press('Sign out')
    await desk.sees('Waiting on this device: 1 scan.')
    await looksRight('Waiting at sign-in')
    await desk.setOffline(false)
    await desk.signIn(await south.join('Nora', 'staff'))
    await desk.openTab('Settings')
    await desk.sees(/^1 pending/)
    await desk.sees('Left by another account')
    assert.doesNotMatch(await page.locator('body').innerText(), /Sam|North/)

    await desk.press('Sign out')
    await desk.press('Sign out')
    await desk.fill('E-mail', staff.email)
    await desk.fill('Password', staff.password)
    await desk.press('Sign in')
    await counts(1)
  })

  await t.test('stops and says so when the open gym removes the person, also after a reload', async () => {
    await desk.press('North Studio')
    await desk.openTab('Scanner')
    await desk.isScanning()
    await north.owner.delete(`${north.path}/people/${staff.id}`)
    await desk.sees('You no longer have access to North Studio.')
    await until(async () => (await page.getByRole('button', { name: 'North Studio' }).count()) === 0)
    await page.reload()
    await desk.sees('You no longer have access to North Studio.')
    await looksRight('Lost gym')
  })

  await t.test('says what a kiosk leaves behind when it is ended offline', async () => {
    const ben = await south.add('Ben')
    async function enterPin(submit) {
      for (const name of [...'2580', submit]) await page.getByRole('button', { name, exact: true }).click()
      await page.getByText('••••').waitFor({ state: 'detached' })
    }
    await desk.press('South Studio')
    await desk.syncThenOpen('Scanner')
    await desk.press('Kiosk mode')
    await enterPin('Next')
    await enterPin('Start')
    await desk.sees('Show your pass')
    await desk.isScanning()
    await desk.setOffline(true)
    await desk.type(`${ben.code}\n`)
    await desk.sees('Offline – 1 pending')
    await desk.press('Leave kiosk')
    await enterPin('Unlock')
    await desk.press('End kiosk mode')
    await desk.sees('Not uploaded yet: 1 scan.')
    await desk.press('Sign out')
    await desk.sees('Waiting on this device: 1 scan.')
  })

  await t.test('lets the next account discard it, after a question', async () => {
    await desk.setOffline(false)
    await desk.signIn(await south.join('Nils', 'staff'))
    await desk.openTab('Settings')
    await desk.sees('Left by another account')
    await looksRight('Left behind')
    await desk.press('Discard')
    await desk.sees('This erases 1 scan for good.')
    await looksRight('Discard question')
    await desk.press('Discard for good')
    await desk.sees(/^0 pending/)
  })
  assert.deepEqual(desk.problems, [])
})
