import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

const check = async ({ page, problems }, name) => void problems.push(...(await inspect(page, name)))

test('a dead link says so on opening, and a failing server does not ask for a connection', async (t) => {
  const server = await serve(t)
  const mia = await openProfile(t, server, { path: '/new-password/used-long-ago' })
  await mia.sees('This link no longer works')
  await check(mia, 'dead link')
  await mia.press('Get a new link')
  await mia.sees('This server sends no e-mail.')

  await mia.page.goto(server.url)
  await server.context.db.schema.alterTable('users').renameTo('mislaid').execute()
  await mia.fill('E-mail', 'mia@example.com')
  await mia.fill('Password', 'correct horse battery')
  await mia.press('Sign in')
  await mia.sees('Could not reach the server, try again.')
  assert.deepEqual(mia.problems, [])
})

test('an owner finds any time zone, changes their e-mail, and deletes the gym', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const desk = await signedIn(t, server, await gym.join('Sam', 'staff'))
  const owner = await signedIn(t, server, gym.owner)
  const { page } = owner
  await page.goto(`${server.url}/settings`)

  await t.test('time zones', async () => {
    await owner.press(/time zone/)
    await owner.press(/^Time zone/)
    for (const [search, zone] of [
      ['UTC', 'UTC'],
      ['America/New_York', 'America/New York'],
      ['new york', 'America/New York'],
      ['Europe/Kyiv', 'Europe/Kyiv'],
      ['us/pacific', 'America/Los Angeles'],
      ['etc/gmt+5', 'Etc/GMT+5'],
    ]) {
      await owner.fill('Search', search)
      await page.getByRole('radio', { name: zone, exact: true }).waitFor()
    }
    await page.getByRole('radio', { name: 'Etc/GMT+5' }).click()
    await owner.sees('Etc/GMT+5')
    await owner.press(/^Save$/)
    await owner.sees('Saved.')
    assert.equal((await gym.owner.get('/me')).gyms[0].gym.timeZone, 'Etc/GMT+5')
  })

  await t.test('a mistyped address is caught', async () => {
    await owner.press('Account and security')
    await owner.press('Change e-mail')
    await owner.fill('New e-mail', 'olga@example.org')
    await owner.fill('New e-mail again', 'ogla@example.org')
    await owner.fill('Password', gym.owner.password)
    await owner.press('Save e-mail')
    await owner.sees('The two addresses differ')
    await check(owner, 'change e-mail')
    await owner.fill('New e-mail again', 'Olga@example.org')
    await owner.press('Save e-mail')
    await owner.sees(/^olga@example.org$/)
    await page.goBack()
  })

  await t.test('the export comes first, and the desk is told', async () => {
    await owner.press('Delete gym')
    const saved = page.waitForEvent('download')
    await page.getByRole('dialog').getByRole('button', { name: 'Export all data' }).click()
    assert.match((await saved).suggestedFilename(), /^gym-data-.*zip$/)
    await owner.fill('Type the gym’s name', 'North')
    await owner.fill('Password', gym.owner.password)
    await owner.press('Delete for good')
    await owner.sees('This is not the name of the gym')
    await check(owner, 'delete gym')
    await owner.fill('Type the gym’s name', 'North Studio')
    await owner.press('Delete for good')
    await owner.sees('North Studio is deleted.')
    await owner.sees('You do not belong to a gym yet.')
    await desk.sees('You no longer have access to North Studio.')
    await check(desk, 'gym deleted')
  })
  assert.deepEqual([...owner.problems, ...desk.problems], [])
})
