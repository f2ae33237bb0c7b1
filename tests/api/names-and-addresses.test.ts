import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '@gym/server/auth/create-account'
import { hashPassword } from '@gym/server/auth/passwords'
import { writeGym } from '@gym/server/gyms/write-gym'
import { savePerson } from '@gym/server/people/save-people'
import { newPerson } from '@gym/server/people/stored-person'
import { apiClient, PASSWORD, signIn } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const faultyFields = ({ body }) => Object.keys(body.error?.fields ?? {})

test('a name needs something that can be seen, in any script', async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.add('Mia')
  for (const name of ['\u200b', '\u200d \u2060', '\u3164', '\u2800', '\u0301\ufe0f']) {
    const added = await gym.owner.request('POST', `${gym.path}/people`, { name, role: 'member' })
    const changed = await gym.owner.request('PATCH', `${gym.path}/people/${mia.id}`, { name })
    assert.deepEqual([added, changed].map(faultyFields), [['name'], ['name']])
  }
  for (const name of ['علی\u200cرضا', 'ශ්\u200dරී', 'Nguye\u0302\u0303n', 'น้ำผึ้ง', '王', '7']) {
    assert.equal((await gym.add(name)).name, name)
  }
})

test('an address that mail cannot be sent to is refused where it is entered', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const typos = [
    'mia@gmail',
    'mia@example,com',
    'mia@example..com',
    'mia@example.com.',
    'mia@-example.com',
    '<mia@example.com>',
    'mia,ben@example.com',
    'mia.@example.com',
    'mia\u200b@example.com',
  ]
  for (const email of typos) {
    const answers = [
      await gym.owner.request('POST', `${gym.path}/people`, { name: 'Ben', role: 'member', email }),
      await gym.owner.request('PATCH', `${gym.path}/people/${mia.id}`, { email }),
      await gym.owner.request('POST', '/me/email', { email, password: PASSWORD }),
      await apiClient(server.url).request('POST', '/auth/sign-up', {
        name: 'Ben',
        email,
        password: PASSWORD,
      }),
    ]
    assert.deepEqual(answers.map(faultyFields), Array(4).fill(['email']), email)
  }
  for (const email of [
    "o'neil+gym@mail.example.co.uk",
    'zoë@müller.example',
    'иван@пример.рф',
    'a@x.xn--p1ai',
  ]) {
    assert.equal((await gym.change(mia, { email })).person.email, email)
  }
})

test('whoever is on record with such a name and address still signs in, and can be edited', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const old = { name: '\u200b', email: 'mia@gmail' }
  await createAccount(server.context, {}, { ...old, passwordHash: await hashPassword(PASSWORD) })
  const account = await signIn(server.url, { email: old.email, password: PASSWORD })
  assert.equal((await account.get('/me')).email, old.email)

  const stored = await writeGym(server.context, { gym, personId: null }, (write) =>
    savePerson(write, null, newPerson(write.gym, { ...old, role: 'member' })),
  )
  assert.equal((await gym.change(stored, { ...old, phone: '555' })).person.phone, '555')
})
