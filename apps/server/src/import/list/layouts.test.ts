import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isOpen } from '../questions.ts'
import { readList } from './read-list.ts'

const read = (text, answers?) => readList(Buffer.from(text), answers)
const all = async (field, text, answers?) =>
  (await read(text, answers)).people.map((person) => person[field]).join()
const asked = async (text) => (await read(text)).questions.filter(isOpen).map(({ key }) => key)

test('a known heading is recognised with other words around it', async () => {
  const samples = [
    ['name', 'Kit Lee', ["Child's name", 'Your name', 'Name of member', 'Members', 'CUST_NAME']],
    ['email', 'pat@example.com', ['Parent e-mail', 'Contact Email']],
    ['tag', '0042', ['Access Barcode', 'Keycard #', 'Chip-Nr.', 'Nº Tarjeta', 'Tag/Barcode']],
    [
      'membershipEndsOn',
      '2020-01-31',
      [
        'Paid up to',
        'End of membership',
        'Current Period End (UTC)',
        'ends_at',
        'bezahlt bis',
        'Expired',
        'To',
      ],
    ],
  ]
  for (const [field, value, headings] of samples) {
    for (const heading of headings) {
      const text = field === 'name' ? `${heading}\n${value}` : `Name,${heading}\nKit Lee,${value}`
      assert.equal(await all(field, text), value, heading)
    }
  }
})

test('of two columns for one field, the one whose cells bear it out is read', async () => {
  assert.equal(await all('tag', 'Name,Tag,Barcode\nAda,VIP,01\nBen,Mornings,02'), '01,02')
  assert.equal(await all('membershipEndsOn', 'Name,End date,Paid until\nAda,,2020-01-01'), '2020-01-01')
  assert.equal(await all('membershipEndsOn', 'Name,End date,Renewal date\nAda,,2020-01-01'), '')
  assert.equal(await all('status', 'Nome,Estado,Situação\nAna,SP,Inativo'), 'expired')
  assert.equal(await all('name', 'Name,Renewal\nAda,Monthly'), 'Ada')
})

test("a family's account number or payment card joins nobody", async () => {
  assert.equal(await all('name', 'Account ID,Name,Card\n5,Dana,Visa 4242\n5,Leo,Visa 4242'), 'Dana,Leo')
})

test('a name has all its parts, and nothing else', async () => {
  assert.equal(await all('name', 'Achternaam;Tussenvoegsel;Voornaam\nBerg;van der;Jan'), 'Jan van der Berg')
  assert.equal(await all('name', 'Nombre;Primer apellido;Segundo apellido\nAna;Gil;Paz'), 'Ana Gil Paz')
  assert.equal(await all('name', 'Member,First name\nYes,Ada'), 'Ada')
  assert.equal(await all('name', 'Username,First name,Last name\ncher1,Cher,'), 'Cher')
})

test('dates to come under an unknown heading are asked about when no column gives the ends', async () => {
  const text = 'Name,Syntymäaika,Next payment,Runs out\nAda,1990-01-01,2999-01-01,2999-03-25'
  assert.deepEqual(await asked(text), ['membershipEndsOn'])
  assert.match((await read(text)).questions[0].message, /^Does column "Runs out" say/)
  assert.equal(await all('membershipEndsOn', text, { membershipEndsOn: 'D' }), '2999-03-25')
  assert.equal(await all('name', text, { membershipEndsOn: 'none' }), 'Ada')
})

test('a heading that spells out the order of day and month settles it, unless the dates say otherwise', async () => {
  const end = (heading, cell) => all('membershipEndsOn', `Name,${heading}\nAda,${cell}`)
  assert.equal(await end('Expiry (MM/DD/YYYY)', '03/04/2031'), '2031-03-04')
  assert.equal(await end('Ende TT.MM.JJJJ', '03.04.2031'), '2031-04-03')
  assert.equal(await end('Expiry (MM/DD/YYYY)', '25/04/2031'), '2031-04-25')
})

test('a column of yes and no is a status', async () => {
  for (const heading of ['Current member?', 'Active (Y/N)', 'membership_active', 'Enabled'])
    assert.equal(await all('status', `Name,${heading}\nAda,Y\nBen,0\nCy,✓`), 'active,expired,active', heading)
})

test('each further status can stop someone, and a word unknown there is asked about', async () => {
  const flags = 'Name,Status,Frozen,Cancelled\nAda,Active,Yes,No\nBen,Active,No,Yes\nCy,Active,,No'
  assert.equal(await all('status', flags), 'suspended,expired,active')
  assert.equal(await all('status', flags, { stopped: 'D' }), 'active,expired,active')
  assert.equal(await all('status', flags, { stopped: 'C,D' }), 'suspended,expired,active')

  const two = 'Name,Membership status,Account status\nAda,Active,Collections\nBen,Expired,Odd'
  assert.deepEqual(await asked(two), ['status-C:collections'])
  const left = 'Name,Date left\nAda,2020-01-01\nBen,2021-05-06\nCy,'
  assert.deepEqual(await asked(left), ['column-B'])
  const answers = { 'column-B': 'stopped', 'status-B:date': 'expired' }
  assert.equal(await all('status', left, answers), 'expired,expired,')
})

test('a reason after a status needs no question, unless it says that the stop is still to come', async () => {
  assert.equal(
    await all('status', 'Name,Status\nAda,Cancelled (moved)\nBen,Frozen until May'),
    'expired,suspended',
  )
  assert.equal((await asked('Name,Status\nAda,Cancelled - ends June\nBen,Active - unpaid')).length, 2)
})

test('a section gives its status to those under it, from above the headings too', async () => {
  const text = 'Former members\nName,Phone\nAda,1\nActive (1)\nName,Phone\nBen,2\nStatus: Frozen\nCy,3'
  assert.equal(await all('status', text), 'expired,active,suspended')
  assert.equal(await all('status', 'Complete list\nName,Phone\nAda,1'), '')
})

test("a report's titles, sums and small print are not people, and people with only a name are", async () => {
  const { people, faulty } = await read(`Iron Works Gym
Name,Email,Fee
Total Smith,total@example.com,30
Iron Works Gym
Are Olav Hansen
Maria de los Angeles Ruiz

Summary
Active members,3
Total fees,,$30
Report run by Jane on 5 Jan 2027
* a family plan
(3 rows)`)
  assert.deepEqual([people.map(({ row }) => row), faulty], [[3, 5, 6], []])
  assert.equal(await all('name', 'Members\nName\nAda'), 'Ada')
})

test('headings may take two rows', async () => {
  const text = `Name,,Barcode,Waiver,Membership,
First,Last,,Expiry,Start,End
Ada,Stone,01,2031-01-01,2019-01-01,2020-01-01`
  assert.partialDeepStrictEqual((await read(text)).people, [
    { row: 3, name: 'Ada Stone', tag: '01', membershipEndsOn: '2020-01-01' },
  ])
})

test('a further membership counts when only the first row has the name', async () => {
  assert.equal(await all('status', 'ID,Name,Status\n1,Ada,Expired\n1,,Active'), 'active')
})
