import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { DESKTOP } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

test('an owner works the app by keyboard', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.add('Sam Staff', { role: 'staff' })
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  const { page } = owner
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name)
  }
  const hasFocus = (locator) => locator.and(page.locator(':focus')).waitFor()
  const dialog = page.getByRole('dialog')

  await t.test('arrows move among the tabs, Enter opens one, and Tab leaves them', async () => {
    const tabs = page.getByRole('tab')
    await tabs.first().focus()
    await keys('ArrowUp')
    await hasFocus(tabs.last())
    await keys('Home', 'ArrowDown', 'Enter')
    await page.getByRole('tab', { name: 'People', selected: true }).waitFor()
    await keys('Tab')
    assert.equal(await page.locator('[role=tab]:focus').count(), 0)
  })

  await t.test('arrows choose within a group, which is one stop for Tab', async () => {
    await owner.press('Add person')
    await owner.fill('Name', 'Ada Stone')
    const radios = (name) => page.getByRole('form').getByRole('radiogroup', { name }).getByRole('radio')
    const chosen = (name) => radios(name).and(page.locator('[aria-checked=true]'))
    await keys('Tab')
    await hasFocus(chosen('Role'))
    await keys('End', 'ArrowRight', 'ArrowRight')
    await hasFocus(radios('Role').nth(1).and(chosen('Role')))
    await keys('Tab')
    await hasFocus(chosen('Status'))
  })

  await t.test('a reload asks before it loses what was typed, and not once that is saved', async () => {
    const asked = page.waitForEvent('dialog')
    await page.evaluate(() => void setTimeout(() => location.reload()))
    assert.equal((await asked).type(), 'beforeunload')
    await (await asked).dismiss()
    assert.equal(await page.getByLabel('Name', { exact: true }).inputValue(), 'Ada Stone')

    await owner.press('Save')
    await page.getByRole('heading', { name: 'Ada Stone' }).waitFor()
    const questions = []
    page.on('dialog', (question) => question.accept().then(() => questions.push(question.type())))
    await page.reload()
    assert.deepEqual(questions, [])
  })

  await t.test(
    'a dialog keeps the focus, and Escape closes the top one and gives the focus back',
    async () => {
      await page.goto(`${server.url}/reports?report=hours`)
      const opener = page.getByRole('button', { name: 'Add shift' })
      await opener.press('Enter')
      await hasFocus(dialog.getByRole('button', { name: 'Close' }))
      await keys('Shift+Tab')
      await hasFocus(dialog.getByRole('button', { name: 'Save' }))
      await keys('Tab')
      await hasFocus(dialog.getByRole('button', { name: 'Close' }))

      await keys('Tab', 'Enter')
      await page.getByRole('dialog', { name: 'Person' }).waitFor()
      await keys('Escape')
      await hasFocus(page.getByRole('dialog', { name: 'Add shift' }).getByRole('button', { name: /^Person/ }))

      await owner.fill('Reason', 'Forgot')
      await keys('Escape')
      await owner.press('Keep editing')
      assert.equal(await dialog.getByLabel('Reason').inputValue(), 'Forgot')
      await keys('Escape')
      await owner.press('Discard')
      await hasFocus(opener)
    },
  )

  await t.test('a long list is searched, and chosen from with arrows and Enter', async () => {
    await page.goto(`${server.url}/settings`)
    await page.getByRole('button', { name: /time zone/ }).press('Enter')
    await page.getByRole('button', { name: /^Time zone/ }).press('Enter')
    await hasFocus(dialog.getByLabel('Search', { exact: true }))
    await page.keyboard.type('europe/l')
    await dialog.getByRole('radio', { name: 'Africa' }).first().waitFor({ state: 'detached' })
    await dialog.getByRole('radio', { name: 'Europe/Lisbon' }).focus()
    await keys('ArrowDown', 'ArrowDown', 'Enter')
    await hasFocus(page.getByRole('button', { name: 'Time zone: Europe/London' }))
    await keys('Tab', 'Tab', 'Enter')
    await owner.sees('Saved.')
    assert.equal((await gym.pull()).gym.timeZone, 'Europe/London')
  })

  assert.deepEqual(owner.problems, [])
})
