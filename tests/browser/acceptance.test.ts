import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

test('check 1: a new owner lands on an empty dashboard, and an invited member gets a pass', async (t) => {
  const server = await serve(t)
  const owner = await openProfile(t, server, { viewport: DESKTOP })
  await owner.signUp('Olga Owner', 'olga@example.com')
  await owner.press('Create gym')
  await owner.fill('Gym name', 'North Studio')
  await owner.press('Create gym')
  await owner.sees('No check-ins yet.')

  await owner.openTab('People')
  await owner.press('Add person')
  await owner.fill('Name', 'Zoë Müller')
  await owner.press('Save')
  await owner.press('Invite')
  const link = new URL(await owner.page.getByTestId('invite-link').textContent())

  const member = await openProfile(t, server, { path: link.pathname })
  await member.fill('E-mail', 'zoe@example.com')
  await member.fill('Password', 'correct horse battery')
  await member.press('Join')
  await member.passPicture()
  await member.sees('Zoë Müller')
  await member.page.evaluate(() => navigator.serviceWorker.ready)
  await member.setOffline(true)
  await member.page.reload()
  await member.page.getByRole('img', { name: 'Your pass' }).waitFor()
  assert.deepEqual([...owner.problems, ...member.problems], [])
})

test('a day at the desk', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const [mia, sam] = [await gym.join('Mia Member'), await gym.join('Sam Staff', 'staff')]
  const others = [await gym.join('Ada Stone'), await gym.join('Ben Marsh')]
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  const member = await signedIn(t, server, mia)
  const desk = await signedIn(t, server, sam)
  const pass = await member.passPicture()
  await desk.syncThenOpen('Scanner')

  await t.test("check 2: a member's pass is green, and today's count rises", async () => {
    await owner.sees('No check-ins yet.')
    await desk.scan(pass, 'accepted', 'Mia Member')
    await owner.seesToday(1)
    await owner.page
      .getByRole('img', { name: /Check-ins by hour/ })
      .locator('svg')
      .waitFor()
  })

  await t.test('check 3: four minutes later it is amber, and the count stays', async () => {
    server.clock.advance(4 * MINUTE)
    await desk.syncThenOpen('Scanner')
    await desk.scan(pass, 'duplicate', /Already scanned at 0?9:0/)
    await desk.syncThenOpen('Scanner')
    assert.equal(await gym.checkIns(), 1)
  })

  await t.test('check 11: the member sees their pass and their visit', async () => {
    await member.openTab('History')
    await member.sees('Check-in')
    await member.openTab('My pass')
    await member.page.getByRole('img', { name: 'Your pass' }).waitFor()
  })

  await t.test('check 4: a suspended member is red, and is not counted', async () => {
    server.clock.advance(20 * MINUTE)
    await owner.page.goto(`${server.url}/people/${mia.id}`)
    await owner.press('Deactivate')
    await owner.page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click()
    await member.sees('Membership inactive.')
    await desk.syncThenOpen('Scanner')
    await desk.scan(pass, 'refused', /inactive/)
    await desk.syncThenOpen('Scanner')
    assert.equal(await gym.checkIns(), 1)
  })

  await t.test('check 5: a reissued pass is refused as old', async () => {
    await gym.change(mia, { status: 'active' })
    await owner.press('Reissue code')
    await owner.page.getByRole('dialog').getByRole('button', { name: 'Reissue' }).click()
    await owner.sees('The pass was reissued.')
    await desk.syncThenOpen('Scanner')
    await desk.scan(pass, 'refused', 'Old pass – reissued')
  })

  await t.test('check 6: three offline scans wait, outlast a reload, and reach the dashboard', async () => {
    await member.syncThenOpen('My pass')
    const passes = [['Mia Member', await member.passPicture()]]
    for (const other of others)
      passes.push([other.name, await (await signedIn(t, server, other)).passPicture()])
    await desk.syncThenOpen('Scanner')
    await desk.page.evaluate(() => navigator.serviceWorker.ready)
    await desk.setOffline(true)
    for (const [name, picture] of passes) {
      await desk.holdUp(picture)
      await desk.seesVerdict('accepted', name)
    }
    await desk.page.reload()
    await desk.sees('Offline – 3 pending')
    await desk.openTab('Settings')
    await desk.sees(/^3 pending/)
    await desk.setOffline(false)
    await desk.sees(/^0 pending/)
    await owner.openTab('Dashboard')
    await owner.seesToday(4)
  })

  assert.deepEqual([...owner.problems, ...member.problems, ...desk.problems], [])
})

test('check 10: without the camera there is a prompt, and manual lookup works', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.add('Zoë Müller')
  const desk = await signedIn(t, server, await gym.join('Sam Staff', 'staff'), { camera: false })
  await desk.sees('Camera access needed')
  await desk.sees('Open settings')
  await desk.press('Look up by name')
  await desk.fill('Search people', 'zoe mul')
  await desk.press('Zoë Müller')
  await desk.seesVerdict('accepted', 'Zoë Müller')
})
