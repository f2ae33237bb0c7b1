import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { barcode, gymWithStaff, openDesk } from './support/desk.ts'
import { inspect } from './support/tour.ts'

function noteHardware() {
  const { getUserMedia } = navigator.mediaDevices
  navigator.mediaDevices.getUserMedia = (wanted) => (
    (window.facing = wanted.video.facingMode),
    getUserMedia()
  )
  window.wakeLocks = 0
  navigator.wakeLock.request = async () => (
    window.wakeLocks++,
    { released: false, release: () => window.wakeLocks-- }
  )
}

test("an owner's tablet as a kiosk", async (t) => {
  const { server, gym, counts } = await gymWithStaff(t)
  const [mia, ben] = [await gym.add('Mia Marchetti'), await gym.add('Ben Marsh', { status: 'suspended' })]
  const { url: invitation } = await gym.owner.post(`${gym.path}/people/${mia.id}/invite`)
  const tablet = await openDesk(t, server, gym.owner, { viewport: { width: 1024, height: 768 } })
  const { page } = tablet
  async function isLocked() {
    await tablet.sees('Show your pass')
    const controls = await page
      .locator('[role=button], [role=tab], input')
      .evaluateAll((all) => all.map((each) => each.ariaLabel))
    assert.deepEqual(controls, ['Leave kiosk'])
  }
  async function enterPin(pin, submit, answer) {
    for (const name of [...pin, submit]) await page.getByRole('button', { name, exact: true }).click()
    await page.getByText('••••').waitFor({ state: 'detached' })
    await tablet.sees(answer)
  }
  const tryPin = (pin, answer) => enterPin(pin, 'Unlock', answer)

  await t.test('faces the member, stays awake, and offers no lookup or list', async () => {
    await page.evaluate(noteHardware)
    await tablet.press('Kiosk mode')
    await enterPin('2580', 'Next', 'Enter it again')
    await enterPin('2581', 'Start', 'The two PINs differ')
    assert.deepEqual(await inspect(page, 'Start kiosk'), [])
    await enterPin('2580', 'Next', 'Enter it again')
    await enterPin('2580', 'Start', 'Show your pass')
    await isLocked()
    await page.waitForFunction(() => window.facing === 'user' && window.wakeLocks > 0)
    assert.deepEqual(await inspect(page, 'Kiosk'), [])
  })

  await t.test('is not left by Back, a reload, a typed address or an invitation', async () => {
    await page.goBack()
    await isLocked()
    await page.reload()
    await isLocked()
    for (const address of [`${server.url}/people/${mia.id}`, `${server.url}/scanner`, invitation]) {
      await page.goto(address)
      await isLocked()
    }
  })

  await t.test('checks in by camera and scanner offline, with first names only', async () => {
    await tablet.setOffline(true)
    await page.reload()
    await tablet.holdUp(await barcode(mia.code))
    await tablet.saw(/accepted Mia \| Checked in/)
    await tablet.holdUp(null)
    await tablet.type(`${ben.code}\n`)
    await tablet.saw(/refused Ben \| Membership inactive \| Please ask a member of staff/)
  })

  await t.test('makes the right PIN wait after five wrong ones, even after a reload', async () => {
    await tablet.press('Leave kiosk')
    for (const pin of ['0000', '1111', '2222', '3333']) await tryPin(pin, 'Wrong PIN.')
    await tryPin('4444', /Too many wrong PINs/)
    await page.reload()
    await tablet.press('Leave kiosk')
    await tryPin('2580', /Too many wrong PINs/)
    await tablet.press('Close')
  })

  await t.test(
    'opens to the staffed scanner with the PIN, and to the rest only with a new sign-in',
    async () => {
      server.clock.advance(2 * MINUTE)
      const pulled = page.waitForResponse(/sync\/pull/)
      await tablet.setOffline(false)
      await Promise.all([pulled, counts(1)])
      await page.getByText(/^Offline/).waitFor({ state: 'detached' })
      await tablet.press('Leave kiosk')
      await tryPin('2580', 'Last scans')
      assert.equal(await page.getByRole('tab').count(), 0)
      assert.deepEqual(await inspect(page, 'Unlocked kiosk'), [])
      await tablet.press(/^Lock$/)
      await isLocked()

      await tablet.press('Leave kiosk')
      await tryPin('2580', 'Last scans')
      await tablet.press('End kiosk mode')
      await tablet.press('Sign out')
      await tablet.signIn(gym.owner)
      await tablet.openTab('People')
      await tablet.sees('Mia Marchetti')
    },
  )

  assert.deepEqual(tablet.problems, [])
})
