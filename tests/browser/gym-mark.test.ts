import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { logoOf, photoOf, RED } from '../support/pictures.ts'
import { until } from '../support/until.ts'
import { openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

const WHITE_LETTERS = '<path d="M100 100h300v300H100zm450 0h300v300H550zm450 0h500v300h-500z" fill="white"/>'

const bandOf = (page) => page.getByTestId('gym-logo').filter({ visible: true }).last().locator('..')
const showsMark = async (page) => {
  await bandOf(page).locator('img[src]').waitFor({ state: 'attached' })
  const paint = (band) => [getComputedStyle(band).backgroundColor, getComputedStyle(band.lastChild).color]
  assert.deepEqual(await bandOf(page).evaluate(paint), ['rgb(255, 214, 10)', 'rgb(0, 0, 0)'])
}

test("the gym's logo and colour", async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const owner = await signedIn(t, server, gym.owner, { viewport: { width: 1280, height: 800 } })
  const stored = async () => (await gym.pull()).gym
  async function choose(name, mimeType, buffer) {
    const chooser = owner.page.waitForEvent('filechooser')
    await owner.press(/Choose a logo|Change logo/)
    await (await chooser).setFiles({ name, mimeType, buffer })
  }

  await t.test('are chosen by the owner, who sees the colour before it is saved', async () => {
    await owner.openTab('Settings')
    await owner.press('Logo and colour')
    await choose('logo.png', 'image/png', Buffer.from('no picture'))
    await owner.sees('could not be read as a picture')
    await choose('logo.jpg', 'image/jpeg', photoOf(RED, 1200))
    await until(async () => (await stored()).logo?.width === 168)
    await owner.sees('Change logo')
    await choose('logo.png', 'image/png', await logoOf(WHITE_LETTERS, 1600, 500))
    await until(async () => (await stored()).logo.ground === 'dark')

    await owner.fill('Colour code', 'yellow')
    await owner.press('Save')
    await owner.sees('Use six letters or digits')
    await owner.page.getByRole('radio', { name: 'Yellow' }).click()
    await showsMark(owner.page)
    assert.deepEqual(await inspect(owner.page, 'Logo and colour'), [])
    assert.equal((await stored()).colour, undefined)
    await owner.press('Save')
    await owner.sees('Saved.')
    assert.equal((await stored()).colour, '#FFD60A')
  })

  await t.test('are on an invitation, before anyone has signed in', async () => {
    const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Ben')).id}/invite`)
    const { page } = await openProfile(t, server, { path: `/join/${token}` })
    await showsMark(page)
  })

  await t.test("are on a member's pass with no network, and head their Settings", async () => {
    const phone = await signedIn(t, server, await gym.join('Mia Member'))
    await showsMark(phone.page)
    await phone.page.evaluate(() => navigator.serviceWorker.ready)
    await phone.setOffline(true)
    await phone.page.reload()
    await showsMark(phone.page)
    await phone.openTab('Settings')
    await phone.sees('Sync now')
    const words = await phone.page.getByRole('main').filter({ hasText: 'Sync now' }).innerText()
    assert.match(words, /^Settings\s+North Studio\s+Account.*Sign out.*Uploads.*Sync now/s)
  })

  await t.test('head the kiosk', async () => {
    await owner.openTab('Scanner')
    await owner.press('Kiosk mode')
    for (const [submit, next] of [
      ['Next', 'Enter it again'],
      ['Start', 'Show your pass'],
    ]) {
      for (const name of [...'2580', submit])
        await owner.page.getByRole('button', { name, exact: true }).click()
      await owner.sees(next)
    }
    await showsMark(owner.page)
    assert.deepEqual(await inspect(owner.page, 'Kiosk'), [])
  })
})
