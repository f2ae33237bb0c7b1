import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, MINUTE } from '@gym/domain/time'
import { runHousekeeping } from '@gym/server/housekeeping'
import { apiClient, PASSWORD, signIn, signUp } from '../support/api.ts'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testGym } from '../support/gym.ts'
import { importer } from '../support/imports.ts'
import { keyedRequest, namesIn, refusalOf } from '../support/keyed.ts'
import { testMailServer } from '../support/mail.ts'
import { BLUE, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'

const MIA = { name: 'Mia', role: 'member' }

async function setUp(t, options) {
  const server = await testServer(t, options)
  const gym = await testGym(server)
  const post = (path, body, by = gym.owner) => keyedRequest(server, by, 'POST', gym.path + path, body)
  return { server, gym, post, addMia: post('/people', MIA) }
}

const keptRows = ({ context }, table = 'keptWrites') => context.db.selectFrom(table).selectAll().execute()

const keptText = async (server) =>
  (await keptRows(server))
    .map(({ id, answer }) => answer && server.context.vault.unsealBytes(answer, id))
    .join()

test('one key sent eight times at once adds one person, and each is told of her', async (t) => {
  const { gym, addMia } = await setUp(t)
  const answers = await Promise.all(Array.from({ length: 8 }, () => addMia()))
  assert.deepEqual(answers, Array(8).fill({ status: 200, body: answers[0].body }))
  assert.deepEqual(await namesIn(gym), ['Mia', 'Olga Owner'])
})

test('a mailing repeated while its letters are going out sends each once', async (t) => {
  const { letters, env } = await testMailServer(t)
  const { gym, post } = await setUp(t, { env })
  const { id } = await gym.add('Mia', { email: 'mia@example.com' })
  const mail = post('/bulk/invites', { personIds: [id] })
  for (const { body } of await Promise.all([mail(), mail()])) assert.deepEqual(body, { sentTo: [id] })
  assert.equal(letters.length, 1)
})

test('a key is refused for another body, address or file, and so is a key that is too long', async (t) => {
  const { server, gym, addMia } = await setUp(t)
  const { person } = (await addMia()).body
  assert.equal(refusalOf(await addMia({ body: { ...MIA, name: 'Ben' } })), '422 key_reused')
  assert.equal(
    refusalOf(await addMia({ path: `${(await anotherGymOf(gym.owner)).path}/people` })),
    '422 key_reused',
  )
  assert.equal(refusalOf(await addMia({ key: 'k'.repeat(256) })), '400 invalid')
  const photograph = keyedRequest(
    server,
    gym.owner,
    'PUT',
    `${gym.path}/people/${person.id}/photo`,
    photoOf(RED),
  )
  await photograph()
  assert.equal(refusalOf(await photograph({ body: photoOf(BLUE) })), '422 key_reused')
  assert.deepEqual(await namesIn(gym), ['Mia', 'Olga Owner'])
})

async function anotherGymOf(owner) {
  const { gym } = await owner.post('/gyms', { name: 'South Studio', timeZone: 'UTC' })
  return { path: `/gyms/${gym.id}` }
}

test('a write that was refused can be tried again under its key', async (t) => {
  const { gym, post } = await setUp(t)
  const ben = await gym.add('Ben', { tag: '1234' })
  const addMia = post('/people', { ...MIA, tag: '1234' })
  assert.equal((await addMia()).status, 409)
  await gym.change(ben, { tag: null })
  assert.equal((await addMia()).status, 200)
})

test('a write whose answer cannot be kept does not happen, and can be tried again', async (t) => {
  const { server, gym, addMia } = await setUp(t, { env: { GYM_LOG_LEVEL: 'silent' } })
  const rename = (from, to) => server.context.db.schema.alterTable(from).renameTo(to).execute()
  await rename('keptMentions', 'gone')
  assert.equal((await addMia()).status, 500)
  assert.deepEqual(await namesIn(gym), ['Olga Owner'])
  await rename('gone', 'keptMentions')
  assert.equal((await addMia()).status, 200)
})

test('a key holds through a restart and a new sign-in for a day, and then nothing of it is left', async (t) => {
  const { server, gym, addMia } = await setUp(t)
  const first = await addMia()
  await server.stop()
  await server.start()
  server.clock.advance(DAY - MINUTE)
  const by = await signIn(server.url, gym.owner)
  assert.deepEqual(await addMia({ by }), first)
  server.clock.advance(MINUTE)
  assert.notEqual((await addMia({ by })).body.person.id, first.body.person.id)

  server.clock.advance(DAY)
  await runHousekeeping(server.context)
  assert.deepEqual([await keptRows(server), await keptRows(server, 'keptMentions')], [[], []])
})

test("an answer is sealed, and is never another account's", async (t) => {
  const { server, gym, addMia } = await setUp(t)
  const { person, code } = (await addMia()).body
  const [{ answer }] = await keptRows(server)
  assert.ok(!Buffer.from(answer).includes(code) && (await keptText(server)).includes(code))
  assert.notEqual((await addMia({ by: await gym.join('Otto', 'owner') })).body.person.id, person.id)
  assert.equal((await addMia({ by: await gym.join('Sam', 'staff') })).status, 403)
})

test('a repeated sign-up gives tokens that work, and only to someone with the password', async (t) => {
  const server = await testServer(t)
  const body = { name: 'Ned', email: 'ned@example.com', password: PASSWORD }
  const signUpNed = keyedRequest(server, null, 'POST', '/auth/sign-up', body)
  await signUpNed()
  server.clock.advance(20 * MINUTE)
  const { accessToken } = (await signUpNed()).body
  assert.equal((await apiClient(server.url, { accessToken }).get('/me')).name, 'Ned')
  assert.equal(refusalOf(await signUpNed({ body: { ...body, password: 'a mere guess' } })), '409 email_taken')
})

test('a pass is not given again to a former owner, a kiosk, or someone who has left', async (t) => {
  const { server, gym, post } = await setUp(t)
  const [otto, kim] = [await gym.join('Otto', 'owner'), await gym.join('Kim', 'owner')]
  const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Lea')).id}/invite`)
  const lea = await signUp(server.url, 'Lea')
  const writes = [
    post('/people', MIA, otto),
    post('/people', MIA, kim),
    keyedRequest(server, lea, 'POST', '/invites/accept', { token }),
  ]
  for (const send of writes) assert.equal((await send()).status, 200)

  await gym.change(otto, { role: 'staff' })
  await kim.post(`${gym.path}/kiosk`)
  await lea.post(`${gym.path}/leave`)
  const repeats = await Promise.all(writes.map((send) => send()))
  assert.deepEqual(repeats.map(refusalOf), ['403 forbidden', '403 scan_only', '403 not_in_gym'])
})

test('only the device that left a gym, under the same key, is told that it has', async (t) => {
  const { server, gym, post } = await setUp(t)
  const mia = await gym.join('Mia')
  const leave = post('/leave', undefined, mia)
  assert.deepEqual([(await leave()).status, (await leave()).status], [204, 204])
  assert.equal((await leave({ key: 'another' })).status, 403)
  assert.equal((await leave({ path: `${gym.path}/kiosk` })).status, 403)
  assert.equal((await leave({ by: await signUp(server.url, 'Stranger') })).status, 403)
})

test('deleting a person erases the answers that name them, and a repeat does not bring them back', async (t) => {
  const { server, gym, post, addMia } = await setUp(t)
  const addBen = post('/people', { ...MIA, name: 'Ben' })
  const [{ person }, ben] = [(await addMia()).body, await addBen()]
  for (const path of ['/bulk/cards', '/bulk/invites.csv']) await post(path, { personIds: [person.id] })()
  assert.match(await keptText(server), /"Mia"/)

  await gym.owner.delete(`${gym.path}/people/${person.id}`)
  assert.doesNotMatch(await keptText(server), /"Mia"/)
  assert.equal(refusalOf(await addMia()), '409 already_done')
  assert.deepEqual(await addBen(), ben)
  assert.deepEqual(await namesIn(gym), ['Ben', 'Olga Owner'])
})

test('deleting an account erases the answers about it, and about the gym that goes with it', async (t) => {
  const server = await testServer(t)
  const post = (by, path, body) => keyedRequest(server, by, 'POST', path, body)()
  const account = { name: 'Ned', email: 'ned@example.com', password: PASSWORD }
  const ned = apiClient(server.url, (await post(null, '/auth/sign-up', account)).body)
  const { gym } = (await post(ned, '/gyms', { name: 'Ned’s', timeZone: 'UTC' })).body
  await keyedRequest(server, ned, 'PATCH', `/gyms/${gym.id}`, { name: 'Ned’s Place' })()
  assert.match(await keptText(server), /refreshToken.*Ned|Ned.*refreshToken/)
  await post(ned, '/me/delete', { password: PASSWORD })
  assert.deepEqual(
    (await keptRows(server)).map(({ answer }) => answer),
    Array(4).fill(null),
  )
})

test('after a restore, a write that was lost happens again and one that was backed up does not', async (t) => {
  const { server, gym, post, addMia } = await setUp(t)
  const addBen = post('/people', { ...MIA, name: 'Ben' })
  await addMia()
  const file = await backupOf(t, server)
  await addBen()
  await goBackTo(server, file)

  const by = await signIn(server.url, gym.owner)
  Object.assign(gym.owner.tokens, by.tokens)
  assert.equal(refusalOf(await addMia()), '409 already_done')
  assert.equal((await addBen()).status, 200)
  assert.deepEqual(await namesIn(gym), ['Ben', 'Mia', 'Olga Owner'])
})

test('a write whose answer is too large to keep still happens once', async (t) => {
  const { server, gym, post } = await setUp(t)
  const names = Array.from({ length: 2500 }, (_, number) => `${'Maximiliane'.repeat(8)} No${number}`)
  await importer(server, gym).run(['Name', ...names].join('\n'))
  const personIds = (await gym.pull()).people.map(({ id }) => id)
  const saveLinks = post('/bulk/invites.csv', { personIds })
  assert.equal((await saveLinks()).status, 200)
  assert.equal(refusalOf(await saveLinks()), '409 already_done')
})

test('past 20,000 keys in a day a sign-in is refused new ones, and can still repeat old ones', async (t) => {
  const { server, gym, addMia } = await setUp(t)
  const first = await addMia()
  for (let count = 1; count < 20_000; count++) {
    await server.context.rateLimits.keyedWrites.spend(gym.owner.tokens.deviceId)
  }
  assert.equal(refusalOf(await addMia({ key: 'one more' })), '429 too_many')
  assert.deepEqual(await addMia(), first)
})
