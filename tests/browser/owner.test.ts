import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { DAY, MINUTE } from '@gym/domain/time'
import { signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testMailServer } from '../support/mail.ts'
import { addMembers } from '../support/sessions.ts'
import { until } from '../support/until.ts'
import { DESKTOP } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'

async function saved({ page, press }, button) {
  const download = page.waitForEvent('download')
  await press(button)
  return readFileSync(await (await download).path(), 'utf8')
}

test('a report pages as it scrolls, keeps its filters over a reload, and exports what it shows', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const [zoe, early] = [await gym.add('Zoë Müller'), await gym.add('Early Bird')]
  const ago = (time) => ({ scannedAt: new Date(server.clock.now() - time).toISOString() })
  await gym.push([
    gym.scan(early, ago(4 * DAY)),
    ...Array.from({ length: 130 }, (_, index) => gym.scan(zoe, ago(index * 20 * MINUTE))),
  ])
  const owner = await signedIn(t, server, gym.owner, { viewport: DESKTOP })
  const { page } = owner
  await owner.openTab('Reports')
  await page.getByRole('group', { name: 'Total' }).getByText('131').waitFor()
  await page.getByRole('cell', { name: 'Zoë Müller' }).first().hover()
  while (!(await page.getByRole('cell', { name: 'Early Bird' }).isVisible())) await page.mouse.wheel(0, 1500)

  await owner.press('Person: Everyone')
  await owner.press(/^Early Bird/)
  await page.waitForURL(/personId=/)
  await page.reload()
  await page.getByRole('cell', { name: 'Early Bird' }).waitFor()
  assert.match(
    await saved(owner, 'Export CSV'),
    /^\uFEFF"Time".*\r\n"2027-01-02 09:0\d","Europe\/Berlin","Early Bird".*\r\n$/,
  )
  assert.deepEqual(owner.problems, [])
})

test('the dashboard leads to a waiting conflict, which counts once approved', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.push([gym.scan(await gym.add('Sue', { status: 'suspended' }))])
  const owner = await signedIn(t, server, gym.owner)
  await owner.sees('No check-ins yet.')
  await owner.openTab('Reports')
  await owner.sees('Choose a longer period')
  await owner.openTab('Dashboard')
  await owner.press('Review')
  const chosen = owner.page.getByRole('radio', { name: 'Conflicts', checked: true })
  await until(() => chosen.evaluate((chip) => chip.getBoundingClientRect().right <= window.innerWidth))
  await owner.press('Approve')
  await owner.sees('No conflicts')
  await owner.openTab('Dashboard')
  await owner.seesToday(1)
})

test('the first steps stay after an owner tries their own pass, until the gym has a member', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.push([gym.scan(gym.owner)])
  const owner = await signedIn(t, server, gym.owner)
  await owner.seesToday(1)
  await owner.sees('First steps')
  await gym.add('Mia')
  await owner.page.getByText('First steps').waitFor({ state: 'detached' })
})

test('memberships that end within 14 days are listed, and extended together', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const members = await addMembers(gym, 8)
  const endDays = ['05', '06', '07', '08', '09', '10', '20', '21']
  for (const [index, member] of members.entries())
    await gym.change(member, { membershipEndsOn: `2027-01-${endDays[index]}` })
  await gym.push([gym.scan(gym.owner)])
  const owner = await signedIn(t, server, gym.owner)
  for (const button of ['Show all 6', /^Select$/, 'Select all 6', 'Invite']) await owner.press(button)
  assert.equal((await saved(owner, 'Save links')).match(/\/join\//g).length, 6)
  await owner.press('Save links')
  await owner.sees('Replace the links of 6 people?')
  assert.equal((await saved(owner, 'Replace links')).match(/\/join\//g).length, 6)
  await owner.page.keyboard.press('Escape')
  for (const button of ['Extend', 'Extend']) await owner.press(button)
  await owner.sees('Extended for 6 people.')
  const { people } = await gym.pull()
  assert.deepEqual(
    members.map(({ id }) => people.find((person) => person.id === id).membershipEndsOn.slice(5)),
    ['01-05', '02-06', '02-07', '02-08', '02-09', '02-10', '02-20', '01-21'],
  )
})

test('after staff leave, the owner is shown the cards of the earlier key and replaces them in one step', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.add('Mia')]
  await gym.change(sam, { status: 'suspended' })
  const owner = await signedIn(t, server, gym.owner)
  await owner.press('Show them')
  await owner.press('Reissue and print')
  assert.match(await saved(owner, 'Reissue and save PDF'), /^%PDF-/)
  assert.equal((await gym.pull()).people.find(({ id }) => id === mia.id).keyVersion, 2)
})

test("a guardian shows their child's pass, offline too, and sees the visit in the child's history", async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const pat = await gym.join('Pat Parent')
  await gym.add('Kit Child')
  const owner = await signedIn(t, server, gym.owner)
  await owner.openTab('People')
  for (const button of [/^Kit Child/, 'Edit', 'Guardian: No guardian', /^Pat Parent/, 'Save'])
    await owner.press(button)
  await owner.page.getByRole('listitem').filter({ hasText: 'GuardianPat Parent' }).waitFor()

  const parent = await signedIn(t, server, pat)
  const showKit = () => parent.page.getByRole('radio', { name: 'Kit Child' }).filter({ visible: true })
  await showKit().waitFor()
  await parent.setOffline(true)
  await showKit().click()
  await owner.page.goto(`${server.url}/scanner`)
  await owner.scan(await parent.passPicture(), 'accepted', 'Kit Child')

  await parent.setOffline(false)
  await parent.openTab('History')
  await parent.sees('No visits yet')
  await showKit().last().click()
  await parent.sees('Check-in')
})

test('invitations go by e-mail where they can, and the rest get a file of links', async (t) => {
  const { env, letters } = await testMailServer(t)
  const server = await serve(t, env)
  const gym = await testGym(server)
  for (let index = 0; index < 30; index++)
    await gym.add(`Member ${index}`, { email: `m${index}@example.com` })
  await gym.add('Bounces', { email: 'gone@refused.example' })
  await gym.add('No Address')
  const owner = await signedIn(t, server, gym.owner)
  await owner.openTab('People')
  for (const button of [/^Select$/, 'Select all 33', 'Invite', 'E-mail 31 people']) await owner.press(button)
  await owner.sees('Sent to 30 people')
  await owner.sees('did not take the e-mail for 1 person')
  assert.deepEqual((await saved(owner, 'Save links for the other 2')).match(/^"[^"]+"/gm), [
    '"Bounces"',
    '"No Address"',
  ])

  assert.equal(new Set(letters.map(({ to }) => `${to}`)).size, 30)
  const [, token] = /https:\/\/gym.example\/join\/(\S+)/.exec(
    letters.find(({ to }) => to[0] === 'm7@example.com').text,
  )
  const { person } = await (await signUp(server.url, 'M')).post('/invites/accept', { token })
  assert.equal(person.name, 'Member 7')
})

test('saving a form that was open meanwhile does not take back a suspension', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { phone: '030 1234' })
  const owner = await signedIn(t, server, gym.owner)
  await owner.openTab('People')
  await owner.press(/^Mia/)
  await owner.press('Edit')
  await owner.page.getByLabel(/^Phone/).fill('')
  await owner.page.getByLabel('Note').fill('Locker 12')
  await gym.change(mia, { status: 'suspended' })
  const saving = owner.page.waitForResponse((answer) => answer.request().method() === 'PATCH')
  await owner.press('Save')
  const { person } = await (await saving).json()
  assert.deepEqual([person.status, person.note, person.phone], ['suspended', 'Locker 12', null])
})
