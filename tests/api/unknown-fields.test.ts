import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const refusal = ({ status, body }) => [status, Object.keys(body.error?.fields ?? {})]

test('a misspelt field is refused by name, and nothing is done', async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.join('Mia')
  const range = 'from=2027-01-01&to=2027-01-31'
  const freezes = [{ from: '2027-02-01', to: '2027-02-02', until: '2027-03-01' }]
  for (const [field, method, path, body] of [
    ['membershipEndOn', 'POST', 'people', { name: 'Ben', role: 'member', membershipEndOn: '2027-03-31' }],
    ['lostphone', 'POST', `people/${mia.id}/reissue`, { lostphone: true }],
    ['freezes.0.until', 'PATCH', `people/${mia.id}`, { freezes }],
    ['constructor', 'PATCH', `people/${mia.id}`, { constructor: 1 }],
    ['lostPhone', 'POST', `people/${mia.id}/reissue?lostPhone=true`, {}],
    ['email', 'POST', `people/${mia.id}/invite`, { email: 'mia@example.com' }],
    ['keepScans', 'DELETE', `people/${mia.id}`, { keepScans: true }],
    ['dryRun', 'DELETE', `people/${mia.id}?dryRun=true`],
    ['personid', 'GET', `reports/hours?${range}&personid=${mia.id}`],
  ]) {
    assert.deepEqual(refusal(await gym.owner.request(method, `${gym.path}/${path}`, body)), [400, [field]])
  }
  const { people } = await gym.pull()
  assert.deepEqual(
    people.map(({ codeVersion, freezes }) => [codeVersion, freezes]),
    [
      [1, []],
      [1, []],
    ],
  )
})

test('a record that was read can be sent back, and what cannot be changed in it stays', async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.add('Mia', { tag: '007' })
  const forged = { id: gym.owner.id, codeVersion: 9, passPrinted: true, authUid: gym.owner.tokens.userId }
  const { person } = await gym.change(mia, { ...mia, ...forged, name: 'Mia Moreno' })
  assert.deepEqual({ ...person, code: mia.code, updatedAt: mia.updatedAt }, { ...mia, name: 'Mia Moreno' })

  const read = (await gym.pull()).gym
  const saved = await gym.owner.patch(gym.path, { ...read, id: mia.id, codeSecretVersion: 9, name: 'South' })
  assert.deepEqual(saved.gym, { ...read, name: 'South' })

  const { name, email, password } = gym.owner
  const tokens = await gym.owner.post('/auth/sign-in', { name, email, password })
  assert.equal((await gym.owner.post('/auth/refresh', tokens)).deviceId, tokens.deviceId)
})

test('a monitor may add a parameter to the health check', async (t) => {
  assert.equal((await fetch(`${(await testServer(t)).url}/health?nocache=1`)).status, 200)
})

test('a scan with a misspelt field is rejected by itself, and one that was pulled can be pushed again', async (t) => {
  const gym = await testGym(await testServer(t))
  const [ada, ben] = [await gym.add('Ada'), await gym.add('Ben')]
  const [odd, good] = await gym.push([gym.scan(ada, { methd: 'tag' }), gym.scan(ben)])
  assert.deepEqual([odd.status, odd.problem, good.status], ['rejected', 'methd: Unknown field', 'stored'])
  const [again] = await gym.push((await gym.pull()).scans)
  assert.deepEqual([again.status, await gym.checkIns()], ['stored', 1])
})

test('no object in any request body, however deep, is described as taking other fields', async (t) => {
  const { paths, components } = await (await fetch(`${(await testServer(t)).url}/openapi.json`)).json()
  function objectsIn(part, at) {
    if (typeof part !== 'object' || part === null) return []
    if (part.$ref) return objectsIn(components.schemas[part.$ref.split('/').at(-1)], at)
    const inside = Object.entries(part).flatMap(([key, value]) => objectsIn(value, `${at} ${key}`))
    return part.type === 'object' ? [{ at, isOpen: part.additionalProperties !== false }, ...inside] : inside
  }
  const objects = Object.entries(paths).flatMap(([path, methods]) =>
    Object.values(methods).flatMap(({ requestBody }) => objectsIn(requestBody, path)),
  )
  assert.ok(objects.some(({ at }) => at.endsWith('freezes items')))
  assert.deepEqual(
    objects.filter(({ isOpen }) => isOpen),
    [],
  )
})
