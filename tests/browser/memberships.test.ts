import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { until } from '../support/until.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

test('what an owner does to memberships', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const owner = await signedIn(t, server, gym.owner)
  const { page } = owner
  const open = (path) => page.goto(`${server.url}${path}`)
  const answer = (name) => page.getByRole('dialog').last().getByRole('button', { name }).click()
  const stored = async ({ id }) => (await gym.pull()).people.find((person) => person.id === id)
  const statuses = (...people) => Promise.all(people.map(async (person) => (await stored(person)).status))
  const look = async (name) => assert.deepEqual(await inspect(page, name), [])
  async function type(label, keys) {
    await page.getByLabel(label, { exact: true }).focus()
    await page.keyboard.type(keys)
  }

  await t.test('reactivating a selection lets in only those whom its suspension shut out', async () => {
    const [ada, lapsed] = [await gym.add('Ada'), await gym.add('Lars', { membershipEndsOn: '2026-12-31' })]
    const banned = await gym.add('Ben Banned', { status: 'suspended' })
    const gone = await gym.add('Gus Gone', { status: 'expired' })
    await open('/people?selecting=yes')
    await owner.press('Select all 5')
    await owner.press('Suspend')
    await owner.sees('Suspend 2 people?')
    await answer('Suspend')
    await owner.sees('2 people now suspended.')

    await page.reload()
    await owner.press('Select all 5')
    await look('selection')
    await owner.press('Reactivate')
    await owner.sees('Also those suspended before that: Ben Banned')
    await owner.sees('Past their end date: Lars')
    await look('reactivate many')
    await answer('Reactivate')
    await owner.sees('2 people no longer suspended.')
    assert.deepEqual(await statuses(ada, lapsed, banned, gone), ['active', 'active', 'suspended', 'expired'])
  })

  await t.test('an action leaves out those whom the search hides', async () => {
    const [kim, kit] = [await gym.add('Kim Zed'), await gym.add('Kit Zed')]
    await open('/people?selecting=yes')
    await owner.fill('Search people', 'Zed')
    await owner.press('Select all 2')
    await owner.fill('Search people', 'Kim')
    await owner.sees('Left out: 1 ticked')
    await owner.press('Suspend')
    await answer('Suspend')
    await owner.sees('1 person now suspended.')
    assert.deepEqual(await statuses(kim, kit), ['suspended', 'active'])
  })

  await t.test(
    'an invitation warns of a pass that would be refused, and Reactivate asks for an end',
    async () => {
      const eve = await gym.add('Eve', { status: 'suspended', membershipEndsOn: '2026-12-20' })
      await open(`/people/${eve.id}`)
      await owner.press('Invite')
      await owner.sees('Their pass will be refused')
      await look('invite inactive')
      await answer('Reactivate')
      await owner.sees('ended on 20 Dec 2026')
      await look('new end over the invitation')
      await owner.fill('Membership ends', '2027-01-05')
      await answer('Reactivate')
      await owner.sees('Choose today or a later day')
      await owner.fill('Membership ends', '2027-06-30')
      await answer('Reactivate')
      await page.getByText('Their pass will be refused').waitFor({ state: 'detached' })
      assert.partialDeepStrictEqual(await stored(eve), { status: 'active', membershipEndsOn: '2027-06-30' })
    },
  )

  await t.test(
    "a person's page foretells Extend, joins freezes, and says what becomes of a key tag",
    async () => {
      const freezes = [
        { from: '2027-01-01', to: '2027-01-10' },
        { from: '2027-01-11', to: '2027-01-24' },
      ]
      const mia = await gym.join('Mia', 'member', { tag: '007', freezes, membershipEndsOn: '2028-12-31' })
      await open(`/people/${mia.id}`)
      await page.getByRole('listitem').filter({ hasText: 'Frozen until' }).getByText('24 Jan 2027').waitFor()
      for (const [button, words] of [
        ['Extend', 'Ends 31 Jan 2029.'],
        ['Lost phone', 'Their key tag 007 keeps working.'],
        ['Reissue code', 'Their key tag 007 is removed'],
      ]) {
        await owner.press(button)
        await owner.sees(words)
        await page.keyboard.press('Escape')
        await page.getByRole('dialog').waitFor({ state: 'detached' })
      }
    },
  )

  // The order of a date field's parts follows the browser's own language, which is en-US.
  await t.test('typing over a date saves what was typed', async () => {
    const tom = await gym.add('Tom', { membershipEndsOn: '2027-03-31' })
    await open(`/people/${tom.id}`)
    await owner.press('Edit')
    await type('Membership ends', '04152027')
    await owner.press('Save')
    await owner.sees('15 Apr 2027')
  })

  await t.test('an impossible or half-typed date is an error, and never saved as no end', async () => {
    for (const [membershipEndsOn, keys] of [
      ['2027-03-31', '04'],
      [null, '04312027'],
      [null, '0415'],
      [null, '041527'],
    ]) {
      const una = await gym.add('Una', { membershipEndsOn })
      await open(`/people/${una.id}`)
      await owner.press('Edit')
      await owner.fill('Name', 'Una Changed')
      await type('Membership ends', keys)
      await owner.press('Save')
      await owner.sees('Enter a date that exists')
      assert.equal(await page.locator(':focus').getAttribute('aria-label'), 'Membership ends')
      assert.partialDeepStrictEqual(await stored(una), { name: 'Una', membershipEndsOn })
    }
    await look('unreadable date')
    await owner.press('Clear Membership ends')
    await owner.press('Save')
    await owner.sees(/^Never$/)
  })

  await t.test(
    'a half-typed time is an error, and the time before it is not saved in its place',
    async () => {
      await open('/sessions/edit')
      await owner.fill('Title', 'Yoga')
      await owner.fill('Start', '18:00')
      await owner.fill('End', '19:00')
      await page.getByLabel('Start', { exact: true }).press('Backspace')
      await owner.fill('Title', 'Yoga flow')
      await page.keyboard.press('Enter')
      await owner.sees('Enter the whole time')
      await type('Start', '0630P')
      await page.getByLabel('Title').press('Enter')
      const [session] = await until(async () => {
        const { sessions } = await gym.pull()
        return sessions.length > 0 && sessions
      })
      assert.equal(session.startsAt, '2027-01-06T17:30:00.000Z')
    },
  )

  await t.test("a report's period takes a date that is typed over, and no impossible one", async () => {
    await open('/reports?from=2026-03-31&to=2026-12-31')
    await type('From', '04')
    await page.getByLabel('From', { exact: true }).blur()
    await owner.sees('Enter a date that exists')
    assert.match(page.url(), /from=2026-03-31/)
    await type('From', '04152026')
    await page.waitForURL(/from=2026-04-15/)
  })

  assert.deepEqual(owner.problems, [])
})
