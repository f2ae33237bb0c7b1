import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setPhoto } from '@gym/domain/api/photos'
import { unzipSync } from 'fflate'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { BLUE, CAMERA_NOTES, colourOf, photoInPasses, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { bytesIn, dump } from '../support/stored-bytes.ts'

async function twoDesks(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const front = await testDevice(t, server, await gym.join('Sam', 'staff'))
  const back = await testDevice(t, server, gym.owner)
  async function photoOn(phone) {
    await phone.gym.sync.now()
    await phone.gym.photos.catchUp()
    return phone.gym.photos.of(mia.id)
  }
  const take = (colour) => front.gym.photos.set(mia.id, photoOf(colour)).then(() => photoOn(front))
  return { server, gym, mia, front, back, photoOn, take }
}

test('a photo that staff take offline shows at once, outlasts a restart, and reaches the other desk', async (t) => {
  const { mia, front, back, photoOn } = await twoDesks(t)
  front.network.set('down')
  await front.gym.photos.set(mia.id, photoOf(RED))
  await assert.rejects(front.gym.photos.catchUp(), /Could not reach/)
  await front.restart()
  assert.equal(colourOf(await front.gym.photos.of(mia.id)), RED)

  front.network.set('up')
  await photoOn(front)
  await photoOn(back)
  back.network.set('down')
  await back.restart()
  assert.equal(colourOf(await back.gym.photos.of(mia.id)), RED)
})

test('a new photo replaces the old one on every scanner, and a removed one is gone', async (t) => {
  const { mia, front, back, photoOn, take } = await twoDesks(t)
  await take(RED)
  assert.equal(colourOf(await photoOn(back)), RED)
  await front.gym.photos.remove(mia.id)
  await take(BLUE)
  assert.equal(colourOf(await photoOn(back)), BLUE)
  await front.gym.photos.remove(mia.id)
  assert.deepEqual([await photoOn(front), await photoOn(back)], [null, null])
})

test('a photo is stored without its metadata, and readable neither on the server nor on a scanner', async (t) => {
  const { server, back, photoOn, take } = await twoDesks(t)
  assert.ok(photoOf(RED).includes(CAMERA_NOTES))
  await take(RED)
  const stored = Buffer.from(await photoOn(back))
  assert.ok(!stored.includes(CAMERA_NOTES) && !stored.includes('Exif'))
  for (const bytes of [await dump(server.context), bytesIn(back.folder)]) {
    assert.ok(!bytes.includes(stored.subarray(0, 32)))
  }
})

test('deleting a person erases their photo everywhere, even one that was still waiting to be sent', async (t) => {
  const { server, gym, mia, front, back, photoOn, take } = await twoDesks(t)
  await take(RED)
  await photoOn(back)
  await front.gym.photos.set(mia.id, photoOf(BLUE))
  await gym.owner.delete(`${gym.path}/people/${mia.id}`)
  for (const phone of [front, back]) {
    await phone.gym.sync.now()
    assert.equal(await phone.gym.photos.of(mia.id), null)
  }
  assert.deepEqual(await server.context.db.selectFrom('photos').selectAll().execute(), [])
})

test("signing out erases a scanner's photos", async (t) => {
  const { gym, mia, back, photoOn, take } = await twoDesks(t)
  await take(RED)
  await photoOn(back)
  await back.device.signOut()
  await back.signIn(gym.owner)
  assert.equal(await back.gym.photos.of(mia.id), null)
})

test("only a small JPEG is taken as a photo, and no other gym's owner can fetch it", async (t) => {
  const { server, mia, front, take } = await twoDesks(t)
  const files = [Buffer.alloc(0), Buffer.from('<svg/>'), photoOf(RED, 400), photoOf(RED, 900, 8)]
  for (const file of files) {
    await assert.rejects(front.gym.call(setPhoto, { params: { pid: mia.id }, file }), /Must be a JPEG/)
  }
  await take(RED)
  const other = await testGym(server)
  assert.equal((await other.owner.request('GET', `${other.path}/people/${mia.id}/photo`)).status, 404)
})

test('a progressive JPEG is taken, but not one of so many passes that it would stall the server', async (t) => {
  const { mia, front } = await twoDesks(t)
  const send = (file) => front.gym.call(setPhoto, { params: { pid: mia.id }, file })
  await send(photoInPasses(12))
  await assert.rejects(send(photoInPasses(3000)), /Must be a JPEG/)
})

test("the gym's export holds each photo under its person's id", async (t) => {
  const { gym, mia, take } = await twoDesks(t)
  await take(BLUE)
  const files = unzipSync(await gym.owner.get(`${gym.path}/export.zip`))
  assert.equal(colourOf(files[`photos/${mia.id}.jpg`]), BLUE)
})
