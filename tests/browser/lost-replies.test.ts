import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { namesIn } from '../support/keyed.ts'
import { serve, signedIn } from './support/site.ts'

test('a button pressed again after a lost reply acts once', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { membershipEndsOn: '2027-03-15' })
  const owner = await signedIn(t, server, gym.owner)
  const { page } = owner

  /** The server gets the request, and the browser no answer. */
  async function pressUnanswered(button, address, failure = 'Could not reach the server') {
    await page.context().route(address, (route) => route.fetch().then(() => route.abort()))
    await owner.press(button)
    await owner.sees(failure)
    await page.context().unroute(address)
  }

  await t.test('Extend adds one month, and another when that is meant', async () => {
    await page.goto(`${server.url}/people/${mia.id}`)
    await owner.press('Extend')
    await pressUnanswered('Extend', '**/bulk/extend')
    await owner.press('Extend')
    await page.getByRole('dialog').waitFor({ state: 'detached' })
    const stored = (await gym.pull()).people.find(({ id }) => id === mia.id)
    assert.equal(stored.membershipEndsOn, '2027-04-15')
    await owner.press('Extend')
    await owner.press('Extend')
    await page.getByRole('dialog').waitFor({ state: 'detached' })
    await owner.sees('15 May 2027')
  })

  await t.test('Add person, with the name mended, says that the first went through', async () => {
    await page.goto(`${server.url}/people`)
    await owner.press('Add person')
    await owner.fill('Name', 'Bne')
    await pressUnanswered('Save', '**/gyms/*/people')
    await owner.fill('Name', 'Ben')
    await owner.press('Save')
    await owner.sees('Your earlier try went through')
    assert.deepEqual(await namesIn(gym), ['Bne', 'Mia', 'Olga Owner'])
  })

  await t.test('Start kiosk starts it without a second press', async () => {
    const type = async (...keys) => {
      for (const name of keys) await page.getByRole('button', { name, exact: true }).click()
    }
    await page.goto(`${server.url}/scanner`)
    await owner.press('Kiosk mode')
    await type(...'2580', 'Next')
    await page.getByText('••••').waitFor({ state: 'detached' })
    await type(...'2580')
    await pressUnanswered(/^Start$/, '**/kiosk', 'Connect once')
    // Any change ends the long poll, and the next one learns of the lock.
    await gym.add('Ida')
    await owner.sees('Show your pass')
  })
})
