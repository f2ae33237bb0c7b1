import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { serve, signedIn } from './support/site.ts'

test("what an owner does on a person's page", async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const owner = await signedIn(t, server, gym.owner)
  const open = ({ id }) => owner.page.goto(`${server.url}/people/${id}`)
  const answer = (name) => owner.page.getByRole('dialog').getByRole('button', { name }).click()

  await t.test('a membership that ran out is renewed from today', async () => {
    await open(await gym.add('Lapsed', { membershipEndsOn: '2026-12-20' }))
    await owner.sees('Expired')
    await owner.press('Extend')
    await answer('Extend')
    await owner.sees('5 Feb 2027')
    await owner.sees(/^Active$/)
  })

  await t.test(
    'someone who leaves while clocked in has their shift pointed out, and can come back',
    async () => {
      const sam = await gym.join('Sam Staff', 'staff')
      await sam.post(`${gym.path}/clock`, { direction: 'in' })
      await gym.change(sam, { note: 'Last day' })
      await open(sam)
      await owner.sees('Last day')
      await owner.press('Deactivate')
      await owner.sees('They are still clocked in')
      await answer('Deactivate')
      await owner.sees('Suspended')
      await owner.press('Show hours')
      await owner.sees(/9:\d\d onward/)

      await open(sam)
      await owner.press('Reactivate')
      await owner.sees(/^Active$/)
    },
  )

  await t.test(
    'a lost phone is signed out, and signing in again gives a working pass and the history',
    async (step) => {
      const mia = await gym.join('Mia Member')
      const visits = ['2026-12-31T22:30', '2026-12-31T23:30', '2027-01-04T08:00', '2027-01-04T17:00']
      await gym.push(visits.map((at) => gym.scan(mia, { scannedAt: `${at}:00Z` })))
      const phone = await signedIn(step, server, mia)
      const lost = await phone.passPicture()
      await open(mia)
      await owner.press('Lost phone')
      await answer('Sign out and reissue')
      await phone.sees('You were signed out.')

      await phone.signIn(mia)
      await owner.page.goto(`${server.url}/scanner`)
      await owner.scan(lost, 'refused', 'Old pass – reissued')
      await owner.scan(await phone.passPicture(), 'accepted', 'Mia Member')
      await phone.openTab('History')
      for (const [name, days] of [
        ['This week', '2'],
        ['This month', '3'],
        ['Last month', '1'],
      ])
        await phone.page.getByRole('group', { name }).getByText(days, { exact: true }).waitFor()
    },
  )

  assert.deepEqual(owner.problems, [])
})
