import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PDFiumLibrary } from '@hyzyla/pdfium'
import Papa from 'papaparse'
import { signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const idsOf = (...people) => ({ personIds: people.map(({ id }) => id) })
const stored = async (gym, { id }) => (await gym.pull()).people.find((person) => person.id === id)

test('many people are extended or suspended at once, or none of them', async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const [ada, ben] = [await gym.add('Ada', { membershipEndsOn: '2027-01-31' }), await gym.add('Ben')]
  const extended = await gym.owner.post(`${gym.path}/bulk/extend`, { ...idsOf(ada, ada, ben), months: 1 })
  assert.deepEqual([extended.changed, (await stored(gym, ada)).membershipEndsOn], [1, '2027-02-28'])

  const suspend = async (...people) =>
    (await gym.owner.request('POST', `${gym.path}/bulk/status`, { ...idsOf(...people), status: 'suspended' }))
      .status
  assert.deepEqual([await suspend(ada, other.owner), await suspend(ada, gym.owner)], [404, 409])
  assert.equal((await stored(gym, ada)).status, 'active')
  await suspend(ada, ben)
  assert.deepEqual(
    [(await stored(gym, ada)).status, (await stored(gym, ben)).status],
    ['suspended', 'suspended'],
  )
})

test('the file of invitations has a working link for each who needs one', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const ada = await gym.add('Ada', { email: 'ada@example.com' })
  const child = await gym.add('Kit', { guardianId: ada.id, email: 'ada@example.com' })
  const file = await gym.owner.post(`${gym.path}/bulk/invites.csv`, idsOf(ada, child, gym.owner))
  const rows = Papa.parse(`${file}`, { header: true, skipEmptyLines: true }).data
  assert.deepEqual(
    rows.map((row) => [row.Name, row['E-mail']]),
    [['Ada', 'ada@example.com']],
  )
  const joined = await (
    await signUp(server.url, 'Ada')
  ).post('/invites/accept', { token: rows[0].Link.split('/').at(-1) })
  assert.equal(joined.person.id, ada.id)
})

test('passes that a replaced key made are reissued and printed in one step, and keep their tags', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, old] = [await gym.join('Sam', 'staff'), await gym.add('Old', { tag: '007' })]
  await gym.change(sam, { status: 'suspended' })
  const fresh = await gym.add('Fresh')
  await gym.owner.post(`${gym.path}/bulk/cards`, { ...idsOf(old, fresh), renew: true })
  const versions = async (who) => {
    const { codeVersion, keyVersion, tag } = await stored(gym, who)
    return [codeVersion, keyVersion, tag]
  }
  assert.deepEqual(
    [await versions(old), await versions(fresh)],
    [
      [2, 2, '007'],
      [1, 2, null],
    ],
  )
})

test('a card says whose it is when its name is shared or cannot be drawn, and only then', async (t) => {
  const gym = await testGym(await testServer(t))
  const people = [
    await gym.add('John Smith', { memberId: '17' }),
    await gym.add('JOHN SMITH', { email: 'js@example.com' }),
    await gym.add('𓀀 𓀁', { memberId: '18' }),
    await gym.add('Ada Stone', { memberId: '19' }),
  ]
  const pdf = await gym.owner.post(`${gym.path}/bulk/cards`, idsOf(...people))
  const text = (await (await PDFiumLibrary.init()).loadDocument(pdf)).getPage(0).getText()
  assert.deepEqual(text.match(/Member \d+|\S+@\S+/g).sort(), ['Member 17', 'Member 18', 'js@example.com'])
})

test('a pass sent as an image outlasts a change of key', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  const png = await gym.owner.post(`${gym.path}/people/${mia.id}/pass.png`, {})
  assert.equal(`${png.subarray(1, 4)}`, 'PNG')
  await gym.change(sam, { status: 'suspended' })
  assert.equal((await gym.pull(mia)).people[0].code, mia.code)
})

test('images that are asked for together are drawn one at a time, so that memory stays bounded', async (t) => {
  const gym = await testGym(await testServer(t))
  const threads = { running: 0, most: 0 }
  function count(worker) {
    threads.most = Math.max(threads.most, ++threads.running)
    worker.once('exit', () => threads.running--)
  }
  process.on('worker', count)
  t.after(() => process.off('worker', count))
  await Promise.all([1, 2, 3].map(() => gym.owner.post(`${gym.path}/people/${gym.owner.id}/pass.png`, {})))
  assert.equal(threads.most, 1)
})

test("a guardian gets their children's passes and history, and nobody else's", async (t) => {
  const gym = await testGym(await testServer(t))
  const parent = await gym.join('Pat')
  const [kit, other] = [await gym.add('Kit', { guardianId: parent.id }), await gym.add('Other')]
  await gym.push([gym.scan(kit), gym.scan(other)])
  const page = await gym.pull(parent)
  assert.deepEqual(page.people.map(({ code }) => code).sort(), [parent.code, kit.code].sort())
  assert.deepEqual(
    page.scans.map(({ personId }) => personId),
    [kit.id],
  )

  await gym.change(kit, { guardianId: null })
  const after = await gym.pull(parent, { cursor: page.cursor })
  assert.deepEqual([after.reset, after.people.map(({ id }) => id), after.scans], [true, [parent.id], []])
})

test('extending everyone gives no former colleague their access back', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, otto] = [await gym.join('Sam', 'staff'), await gym.join('Otto', 'owner')]
  const tara = await gym.join('Tara', 'trainer', { membershipEndsOn: '2027-01-31' })
  await gym.change(sam, { membershipEndsOn: '2026-12-31' })
  await gym.change(otto, { status: 'expired' })
  await gym.owner.post(`${gym.path}/bulk/extend`, { ...idsOf(sam, otto, tara), days: 7 })
  assert.deepEqual([(await gym.pull(sam)).role, (await gym.pull(otto)).role], ['member', 'member'])
  assert.equal((await stored(gym, tara)).membershipEndsOn, '2027-02-07')
})
