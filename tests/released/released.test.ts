import assert from 'node:assert/strict'
import { cpSync, globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, test } from 'node:test'
import { setPhoto } from '@gym/domain/api/photos'
import { HOUR, MINUTE } from '@gym/domain/time'
import { apiClient, signIn, signUp } from '../support/api.ts'
import { restoreInto } from '../support/backups.ts'
import { defer, tempFolder } from '../support/cleanup.ts'
import { testClock } from '../support/clock.ts'
import { BLUE, colourOf, photoOf, RED } from '../support/pictures.ts'
import { freshEnvironment, testServer } from '../support/server.ts'
import { openSampleDevice } from './sample-device.ts'

/** Not stored facts: a place in the feed, and advice that a later release may give more of. */
const MAY_DIFFER = new Set(['cursor', 'epoch', 'flags', 'flagged'])

/** The parts of `value` that `known` has too, since a later release may add fields. */
function partKnownTo(known, value) {
  if (Array.isArray(known) && Array.isArray(value)) {
    return value.map((item, index) => partKnownTo(known[index], item))
  }
  if (!known || !value || typeof known !== 'object') return value
  const names = Object.keys(known).filter((name) => !MAY_DIFFER.has(name))
  return Object.fromEntries(names.map((name) => [name, partKnownTo(known[name], value[name])]))
}

async function assertSameAnswers(owner, answers) {
  for (const [question, then] of Object.entries(answers)) {
    assert.deepEqual(partKnownTo(then, await owner.get(question)), partKnownTo(then, then), question)
  }
}

const versions = globSync('version-*', { cwd: import.meta.dirname })
test('there is a sample of the first release', () => assert.ok(versions.includes('version-1')))

for (const version of versions) {
  const folder = join(import.meta.dirname, version)
  const readSample = () => JSON.parse(readFileSync(join(folder, 'sample.json'), 'utf8'))
  const GYM_KEY_FILE = join(folder, 'sample.key')

  function copyOf(t, name) {
    const copy = tempFolder(t)
    cpSync(join(folder, name), copy, { recursive: true })
    return copy
  }

  const serverOnDataFolder = (t, { stoppedAt }) =>
    testServer(t, {
      clock: testClock(stoppedAt),
      env: { GYM_KEY_FILE, GYM_DATA_DIR: copyOf(t, 'data'), DATABASE_URL: undefined },
    })

  describe(`what ${version} stored`, () => {
    test('its data folder gives the same people, scans, hours and audit trail, and its sign-ins hold', async (t) => {
      const sample = readSample()
      const { url } = await serverOnDataFolder(t, sample)
      await assertSameAnswers(apiClient(url, sample.owner.tokens), sample.answers)

      const ida = await signUp(url, 'Ida')
      const { person } = await ida.post('/invites/accept', { token: sample.invitation })
      assert.equal(person.code, sample.passes.current)
    })

    test('its backup restores to the same people, scans, hours, photos and audit trail', async (t) => {
      const { stoppedAt, gymId, ids, answers, ...sample } = readSample()
      const [clock, env] = [testClock(stoppedAt), await freshEnvironment(t, { GYM_KEY_FILE })]
      await restoreInto({ environment: env, clock }, join(folder, 'sample.gymbackup'), { keepSignIns: true })
      const owner = await signIn((await testServer(t, { clock, env })).url, sample.owner)

      await assertSameAnswers(owner, answers)
      assert.equal(colourOf(await owner.get(`/gyms/${gymId}/people/${ids.mia}/photo`)), RED)
    })

    test('its scanner judges its passes offline, then hands in all that was waiting', async (t) => {
      const { gymId, ids, passes, secrets, ...sample } = readSample()
      const server = await serverOnDataFolder(t, sample)
      const line = { server: null }
      const device = await openSampleDevice(copyOf(t, 'device'), secrets, line, server.clock)
      defer(t, () => device.close())
      const { desk, people: cache, photos, status, sync } = device.state.get().gym
      assert.equal(status.get().pending, 4)
      assert.equal(colourOf(await photos.of(ids.mia)), RED)
      assert.partialDeepStrictEqual(await cache.search({ status: 'frozen' }), [{ name: 'Ben Frozen' }])

      server.clock.advance(HOUR)
      assert.equal((await desk.scan(passes.current)).verdict.result, 'accepted')
      assert.equal((await desk.scan(passes.tag)).verdict.result, 'accepted')
      assert.equal((await desk.scan(passes.replaced)).verdict.reason, 'old_pass')

      line.server = server
      await sync.now()
      await photos.catchUp()
      assert.partialDeepStrictEqual(status.get(), { pending: 0, rejected: 0 })
      const owner = apiClient(server.url, sample.owner.tokens)
      const today = 'from=2027-01-08&to=2027-01-08'
      const { days } = await owner.get(`/gyms/${gymId}/reports/check-ins?${today}`)
      assert.deepEqual(days, [{ day: '2027-01-08', count: 3 }])
      const { people } = await owner.get(`/gyms/${gymId}/reports/hours?${today}`)
      assert.equal(people.find(({ personId }) => personId === ids.sam).openSince, sample.stoppedAt)
      assert.equal(colourOf(await owner.get(`/gyms/${gymId}/people/${ids.zoe}/photo`)), BLUE)
    })

    test('its photos, stored or waiting, keep their place in time', async (t) => {
      const { gymId, ids, secrets, ...sample } = readSample()
      const server = await serverOnDataFolder(t, sample)
      const owner = apiClient(server.url, sample.owner.tokens)
      const device = await openSampleDevice(copyOf(t, 'device'), secrets, { server }, server.clock)
      defer(t, () => device.close())
      assert.deepEqual(device.waiting.get().own[gymId], { pending: 4, unsentPhotos: 1, rejected: 0 })

      server.clock.advance(MINUTE)
      const zoesPhoto = `/gyms/${gymId}/people/${ids.zoe}/photo`
      await owner.delete(zoesPhoto)
      await device.syncNow()
      assert.equal(device.waiting.get().own[gymId].unsentPhotos, 0)
      assert.equal((await owner.request('GET', zoesPhoto)).status, 404)

      const old = { params: { pid: ids.mia }, query: { takenAt: '2026-01-01T00:00Z' }, file: photoOf(BLUE) }
      await assert.rejects(device.state.get().gym.call(setPhoto, old), { code: 'photo_overtaken' })
    })
  })
}
