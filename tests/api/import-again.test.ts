import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { importer, open, pick } from '../support/imports.ts'
import { testServer } from '../support/server.ts'

test('importing into a gym that has people', async (t) => {
  const server = await testServer(t)
  async function fresh() {
    const gym = await testGym(server)
    const imports = importer(server, gym)
    const named = async (name) => (await imports.people()).find((person) => person.name === name)
    const edit = async (name, fields) =>
      gym.owner.patch(`${gym.path}/people/${(await named(name)).id}`, fields)
    return { gym, named, edit, ...imports }
  }

  await t.test('a corrected name is asked about, whatever else is known of the person', async () => {
    const { gym, preview, run, people } = await fresh()
    await gym.add('Ada Stnoe')
    await gym.add('Ben Mash', { email: 'ben@example.com' })
    await gym.add('Cy Yung', { phone: '0555 123' })
    const file = 'Name,Email,Phone\nAda Stone,,\nBen Marsh,ben@example.com,\nCy Young,,0555123'
    const asked = await preview(file)
    assert.deepEqual([open(asked), asked.plan, asked.questions[0].cases.count], [['renamed'], null, 3])
    assert.partialDeepStrictEqual(asked.counts, { added: 0, updated: 0 })
    await run(file, { renamed: 'same' })
    assert.equal(pick(await people(), 'name').join(), 'Ada Stone,Ben Marsh,Cy Young')
  })

  await t.test('a renumbered list of 2,000 takes one answer, and renames nobody', async () => {
    const { preview, run } = await fresh()
    const list = (first) => [
      'ID,Name,Email',
      ...Array.from({ length: 2000 }, (_, n) => `${first + n},Member ${n},m${n}@example.com`),
    ]
    await run(list(1).join('\n'))
    const file = [...list(2), '1,Zed New,'].join('\n')
    const asked = await preview(file)
    assert.deepEqual([open(asked), asked.questions[0].cases.count], [['renumbered'], 2000])
    const { counts, lines } = await run(file, { renumbered: 'same' })
    assert.partialDeepStrictEqual(counts, { added: 1, updated: 2000, remarks: 0 })
    assert.ok(lines.updated.every(({ message }) => /^Member id: \d+ → \d+$/.test(message)))
  })

  await t.test(
    "in a renumbered list of bare names, a leaver's id moves only on the owner's word",
    async () => {
      const { preview, run, people } = await fresh()
      await run('ID,Name\n1,Ada\n2,Ben\n3,Cy')
      const file = 'ID,Name\n1,Ben\n2,Cy'
      assert.deepEqual(open(await preview(file)), ['namesakes'])
      assert.deepEqual(open(await preview(file, { namesakes: 'same' })), ['move-ids'])
      await run(file, { namesakes: 'same', 'move-ids': 'move' })
      assert.equal(pick(await people(), 'name', 'memberId').join(' '), 'Ada, Ben,1 Cy,2')
    },
  )

  await t.test('a family with one member number stays a family, in any order', async () => {
    const { run, people } = await fresh()
    const rows = ['9,Dana Reyes', '9,Leo Reyes', '9,Mia Reyes']
    await run(['Member no,Name', ...rows].join('\n'))
    for (const order of [rows, rows.toReversed()]) {
      const { counts, questions } = await run(['Member no,Name', ...order].join('\n'))
      assert.deepEqual([counts.unchanged, questions], [3, []])
    }
    assert.equal(pick(await people(), 'name', 'memberId').join(' '), 'Dana Reyes,9 Leo Reyes, Mia Reyes,')
  })

  await t.test('a father and a son with one name and e-mail are told apart by their numbers', async () => {
    const { preview, run, people } = await fresh()
    const file = (...rows) =>
      ['ID,Tag,Note,Name,Email', ...rows.map((row) => `${row},Sam Hill,h@example.com`)].join('\n')
    await run(file('1,11,Father', '2,22,Son'))
    await run(file('2,44,', '1,33,'))
    assert.equal(pick(await people(), 'note', 'tag').join(' '), 'Father,33 Son,44')
    assert.deepEqual(open(await preview(file('3,55,Grandson'))), ['namesakes'])
  })

  await t.test('a name alone changes nobody unasked', async () => {
    const { gym, preview } = await fresh()
    await gym.add('John Smith', { note: 'Knee' })
    const file = 'Name,Email\nJohn Smith,js@example.com'
    assert.deepEqual(open(await preview(file)), ['names'])
    assert.equal((await preview(file, { names: 'different' })).counts.added, 1)
  })

  await t.test(
    "a fob that was handed on goes to the newcomer, without the former holder's details",
    async () => {
      const { preview, run, people } = await fresh()
      await run('Name,ID,Email,Status,Fob,Notes\nAnna Berg,5,anna@example.com,Cancelled,77,Asthma')
      const file = 'Name,ID,Email,Status,Fob,Notes\nBob Ward,5,,Active,77,'
      assert.deepEqual(open(await preview(file)), ['tags'])
      await run(file, { tags: 'different' })
      assert.deepEqual(pick(await people(), 'name', 'tag', 'memberId', 'email', 'note', 'status'), [
        ['Anna Berg', null, null, 'anna@example.com', 'Asthma', 'expired'],
        ['Bob Ward', '77', '5', null, null, 'active'],
      ])
      assert.deepEqual((await run(file)).questions, [])
    },
  )

  await t.test("a row of the gym's own export that has another name is asked about", async () => {
    const { gym, preview } = await fresh()
    const ada = await gym.add('Ada Stone')
    assert.deepEqual(open(await preview(`Name,Gym Attendance id\nBob Ward,${ada.id}`)), ['renamed'])
  })

  await t.test(
    'an old file takes back nothing that was done in the app, unless the owner says so',
    async () => {
      const { preview, run, edit, people } = await fresh()
      const file = `Name,ID,Tag,Status,Expiry,Phone
Ada,1,11,Expired,2020-01-31,
Ben,2,22,Active,2031-01-31,
Cy,3,33,Active,2031-01-31,
Dee,4,44,Active,2031-01-31,
Eve,5,55,Frozen,,`
      await run(file)
      await edit('Ada', { status: 'active', membershipEndsOn: '2031-06-30' })
      await edit('Ben', { status: 'suspended' })
      await edit('Cy', { status: 'expired' })
      await edit('Dee', { tag: '99' })
      await edit('Eve', { status: 'active' })
      const asked = await preview(file)
      assert.deepEqual([open(asked), asked.questions[0].cases.count], [['older'], 5])
      assert.match(
        asked.questions[0].cases.listed[0].message,
        /Ada.*active → expired.*2031-06-30 → 2020-01-31/,
      )

      await run(`${file}555`, { older: 'keep', 'older:replace': '3' })
      assert.deepEqual(pick(await people(), 'name', 'tag', 'status', 'membershipEndsOn', 'phone'), [
        ['Ada', '11', 'active', '2031-06-30', null],
        ['Ben', '22', 'active', '2031-01-31', null],
        ['Cy', '33', 'expired', '2031-01-31', null],
        ['Dee', '99', 'active', '2031-01-31', null],
        ['Eve', '55', 'active', null, '555'],
      ])
    },
  )

  await t.test('a newer file cancels and renews without a question', async () => {
    const { run, named } = await fresh()
    for (const standing of ['Active,2030-01-31', 'Cancelled,2030-01-31', 'Active,2031-01-31'])
      assert.deepEqual((await run(`Name,ID,Status,Expiry\nAda,1,${standing}`)).questions, [])
    assert.partialDeepStrictEqual(await named('Ada'), { status: 'active', membershipEndsOn: '2031-01-31' })
  })
})
