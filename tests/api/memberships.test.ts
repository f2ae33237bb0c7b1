import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY } from '@gym/domain/time'
import { signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const idsOf = (...people) => people.map(({ id }) => id)

test('suspending many leaves the expired alone, and is told apart from earlier suspensions', async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const bulk = (action, people, fields) =>
    gym.owner.request('POST', `${gym.path}/bulk/${action}`, { personIds: idsOf(...people), ...fields })
  const [ada, banned] = [await gym.add('Ada', { status: 'suspended' }), await gym.add('Banned')]
  const gone = await gym.add('Gone', { status: 'expired' })
  await gym.change(ada, { status: 'active' })
  await gym.change(banned, { status: 'suspended' })
  const first = server.clock.iso()

  server.clock.advance(DAY)
  assert.equal((await bulk('status', [ada, banned, gone], { status: 'suspended' })).body.changed, 1)
  const second = server.clock.iso()
  server.clock.advance(DAY)
  await gym.change(banned, { membershipEndsOn: '2027-12-31' })

  assert.deepEqual((await bulk('suspensions', [ada, banned, gone])).body.suspensions, [
    { since: second, personIds: [ada.id] },
    { since: first, personIds: [banned.id] },
  ])
  assert.equal((await bulk('suspensions', [ada, other.owner])).status, 404)
})

test('suspending many and then activating them lets in nobody who had left', async (t) => {
  const gym = await testGym(await testServer(t))
  const [ada, gone] = [await gym.add('Ada'), await gym.add('Gone', { status: 'expired' })]
  for (const status of ['suspended', 'active'])
    await gym.owner.post(`${gym.path}/bulk/status`, { personIds: idsOf(ada, gone), status })
  const outcomes = (await gym.push([gym.scan(ada), gym.scan(gone)])).map(({ outcome }) => outcome)
  assert.deepEqual(outcomes, ['counted', 'conflict'])
})

test('someone who left by themselves is active again once they accept a new invitation', async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.join('Mia')
  await mia.post(`${gym.path}/leave`)
  const links = await gym.owner.post(`${gym.path}/bulk/invites.csv`, { personIds: [mia.id] })
  assert.doesNotMatch(`${links}`, /Mia/)

  const { token, inactive } = await gym.owner.post(`${gym.path}/people/${mia.id}/invite`)
  const { person } = await mia.post('/invites/accept', { token })
  assert.deepEqual([inactive, person.status], [null, 'active'])
  assert.equal((await gym.push([gym.scan(mia)]))[0].outcome, 'counted')
})

test('an invitation lifts nothing that the gym decided, and says that the pass will be refused', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  for (const [fields, reason, status] of [
    [{ status: 'expired' }, 'expired', 'expired'],
    [{ status: 'suspended' }, 'suspended', 'suspended'],
    [{ membershipEndsOn: '2026-12-31' }, 'ended', 'active'],
  ]) {
    const mia = await gym.join('Mia')
    await gym.change(mia, fields)
    await mia.post(`${gym.path}/leave`)
    const { token, inactive } = await gym.owner.post(`${gym.path}/people/${mia.id}/invite`)
    const { person } = await (await signUp(server.url, 'Mia')).post('/invites/accept', { token })
    assert.deepEqual([inactive, person.status], [reason, status])
    assert.equal((await gym.push([gym.scan(mia)]))[0].outcome, 'conflict')
  }
})

test('a lost phone costs nobody their key tag', async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.join('Mia', 'member', { tag: '007' })
  const { person } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`, { lostPhone: true })
  assert.deepEqual([person.tag, person.codeVersion], ['007', 2])
})
