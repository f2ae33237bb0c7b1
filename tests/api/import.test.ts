import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '@gym/domain/limits'
import { testGym } from '../support/gym.ts'
import { importer, open, pick } from '../support/imports.ts'
import { testServer } from '../support/server.ts'

test('importing people', async (t) => {
  const server = await testServer(t)
  async function fresh() {
    const gym = await testGym(server)
    return { gym, ...importer(server, gym) }
  }

  await t.test('a preview writes nothing, and importing again adds nobody, numbered or not', async () => {
    const { preview, run, people } = await fresh()
    const file = `Name,Email,Tag
Dana Reyes,family@example.com,
Leo Reyes,family@example.com,
John Smith,,
John Smith,,
Ada Stone,,0042`
    assert.deepEqual(
      (await preview(file)).lines.added.map(({ row }) => row),
      [2, 3, 4, 5, 6],
    )
    assert.deepEqual(await people(), [])
    await run(file)
    assert.equal((await run(file)).counts.unchanged, 5)
    assert.equal((await people()).length, 5)
  })

  await t.test('a later file updates what it says, and leaves what it does not', async () => {
    const { gym, run, people } = await fresh()
    await gym.add('Ada Stone', { memberId: '7', tag: 'old', status: 'suspended', note: 'Knee', phone: '555' })
    await gym.add('Ben Marsh', { tag: 'ab12' })
    const { lines } = await run('Name,Member id,Tag,Note\nAda Hill,7,0042,\nBen Marsh,8,AB12,', {
      renamed: 'same',
    })
    assert.equal(lines.updated[0].message, 'Full name: Ada Stone → Ada Hill; Key tag: old → 0042')
    assert.deepEqual(pick(await people(), 'name', 'memberId', 'status', 'note', 'phone'), [
      ['Ada Hill', '7', 'suspended', 'Knee', '555'],
      ['Ben Marsh', '8', 'active', null, null],
    ])
  })

  await t.test(
    'a list that a spreadsheet has saved again adds nobody, and breaks no tag unasked',
    async () => {
      const { preview, run } = await fresh()
      await run('Name,ID,Tag\n"Stone, Ada",007,0042\nBen Marsh,008,0043')
      const file = 'Name,ID,Tag\nAda Stone,7,42\nBen Marsh,8,43'
      assert.deepEqual(open(await preview(file)), ['zeros'])
      const { lines } = await preview(file, { zeros: 'keep' })
      assert.deepEqual(pick(lines.updated, 'message'), [['Full name: Stone, Ada → Ada Stone']])
      assert.equal((await preview(file, { zeros: 'drop' })).counts.updated, 2)
    },
  )

  await t.test("long tags that a spreadsheet rounded in the gym's own export join nobody", async () => {
    const { gym, preview } = await fresh()
    const people = [
      await gym.add('Ada', { tag: '400638133393' }),
      await gym.add('Ben', { tag: '400638133394' }),
    ]
    const rows = people.map(({ name, id }) => `${name},4.00638E+11,${id}`)
    const { counts } = await preview(['Name,Key tag,Gym Attendance id', ...rows].join('\n'))
    assert.partialDeepStrictEqual(counts, { unchanged: 2, remarks: 2 })
  })

  await t.test('a namesake with another e-mail is asked about', async () => {
    const { gym, preview } = await fresh()
    await gym.add('John Smith', { email: 'john@example.com' })
    const file = 'Name,Email\nJohn Smith,js@example.com'
    assert.deepEqual(open(await preview(file)), ['namesakes'])
    assert.equal((await preview(file, { namesakes: 'same' })).counts.updated, 1)
    assert.equal((await preview(file, { namesakes: 'different' })).counts.added, 1)
  })

  await t.test('people may swap tags, but nobody takes one from a person who keeps it', async () => {
    const { run, people } = await fresh()
    await run('Name,ID,Tag\nAda,1,11\nBen,2,22\nCy,3,33\nDee,4,44')
    const { lines } = await run('Name,ID,Tag\nAda,1,22\nBen,2,11\nEve,5,33\nCy,3,44', {
      'move-tags': 'leave',
    })
    assert.deepEqual(
      lines.remarks.map(({ row }) => row),
      [4, 5],
    )
    assert.deepEqual(pick(await people(), 'name', 'tag').join(' '), 'Ada,22 Ben,11 Cy,33 Dee,44 Eve,')
  })

  await t.test('a file cannot lock out an owner, and changes who works here only after a yes', async () => {
    const { gym, preview, confirm, run, people } = await fresh()
    await gym.join('Sam Staff', 'staff')
    const file = 'Name,Role,Status\nOlga Owner,member,cancelled\nSam Staff,,cancelled\nEve New,owner,active'
    const asked = await preview(file, { names: 'same' })
    assert.deepEqual([open(asked), asked.plan], [['roles'], null])
    assert.match(
      asked.questions[1].message,
      /Eve New \(row 4\) as owner, Sam Staff \(row 3\) Status: active → expired/,
    )
    assert.equal((await confirm(file, 'null')).status, 409)

    await run(file, { names: 'same', roles: 'ignore' })
    assert.equal(pick(await people(), 'role', 'status').join(' '), 'member,active staff,active')
    const { lines } = await run(file, { names: 'same', roles: 'apply' })
    assert.equal(pick(await people(), 'role', 'status').join(' '), 'owner,active staff,expired')
    assert.match(lines.remarks[0].message, /never changed by a file/)
    const owner = (await gym.pull()).people.find(({ id }) => id === gym.owner.id)
    assert.deepEqual([owner.role, owner.status], ['owner', 'active'])
  })

  await t.test(
    "new people's passes are on the new key when the same file ends a scanner's work",
    async () => {
      const { gym, run, people } = await fresh()
      await gym.join('Sam Staff', 'staff')
      await run('Name,Status\nAda Stone,active\nSam Staff,cancelled', { names: 'same', roles: 'apply' })
      assert.equal((await people()).find(({ name }) => name === 'Ada Stone').keyVersion, 2)
    },
  )

  await t.test('only the changes that were previewed are made, and only once', async () => {
    const { gym, preview, confirm, people } = await fresh()
    const file = 'Name,Tag,Status\nAda Stone,1,active\nBen Marsh,2,active'
    const early = await preview(file)
    await gym.add('Ada Stone', { tag: '1', status: 'expired' })
    assert.equal((await confirm(file, early.plan)).error.code, 'plan_changed')
    assert.equal((await people()).length, 1)

    const { plan } = await preview(file)
    const both = await Promise.all([confirm(file, plan), confirm(file, plan)])
    assert.deepEqual(both.map(({ status }) => status).sort(), [200, 409])
    assert.equal((await people()).length, 2)
  })

  await t.test('a confirmation is of its own file, whatever was previewed in between', async () => {
    const { preview, confirm, people } = await fresh()
    const { plan } = await preview('Name\nAda')
    assert.equal((await confirm('Name\nBen', plan)).status, 409)
    assert.equal((await confirm('Name\nAda', plan)).status, 200)
    assert.deepEqual(pick(await people(), 'name'), [['Ada']])
  })

  await t.test('an import that would overfill the gym changes nobody', async () => {
    const { gym, preview, confirm, people } = await fresh()
    await gym.add('Ada Stone', { tag: '1' })
    const full = { peopleCount: LIMITS.peoplePerGym }
    await server.context.db.updateTable('gyms').set(full).where('id', '=', gym.id).execute()
    const file = 'Name,Tag,Status\nAda Stone,1,frozen\nBen Marsh,2,active'
    assert.equal((await confirm(file, (await preview(file)).plan)).error.code, 'too_many_people')
    assert.deepEqual(pick(await people(), 'status'), [['active']])
  })

  await t.test('what is not a table, or is too large, is refused in words', async () => {
    const { preview } = await fresh()
    assert.match((await preview('%PDF-1.7')).error.message, /PDF, not a table/)
    assert.match((await preview(Buffer.alloc(LIMITS.importBytes + 1, 'a'))).error.message, /20 MB/)
  })
})

test("a key tag that has gone to someone new does not turn a pass holder's record into theirs unasked", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const { preview, run, people } = importer(server, gym)
  const anna = await gym.join('Anna Berg', 'member', { tag: '0007', status: 'expired' })
  await gym.join('Cleo Dunn', 'member', { tag: '0008' })
  const file = 'Name,Tag,Status\nBob Ward,0007,active\nCleo Hill,0008,active'
  assert.deepEqual(open(await preview(file)), ['tags'])
  assert.equal((await preview(file, { tags: 'same' })).counts.updated, 2)

  await run(file, { tags: 'different', 'tags:same': '3' })
  assert.partialDeepStrictEqual((await gym.pull(anna)).people, [{ name: 'Anna Berg', status: 'expired' }])
  assert.equal((await run(file)).counts.unchanged, 2)
  assert.deepEqual(pick(await people(), 'name', 'tag'), [
    ['Anna Berg', null],
    ['Bob Ward', '0007'],
    ['Cleo Hill', '0008'],
  ])
})
