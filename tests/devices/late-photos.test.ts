import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { BLUE, colourOf, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'

async function twoDesks(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const desks = [await testDevice(t, server, gym.owner), await testDevice(t, server, gym.owner)]
  async function anHourLater(step) {
    server.clock.advance(HOUR)
    await step()
  }
  const take = (desk, colour) => anHourLater(() => desk.gym.photos.set(mia.id, photoOf(colour)))
  const send = (desk) => anHourLater(() => desk.gym.photos.catchUp())
  const remove = (desk) => anHourLater(() => desk.gym.photos.remove(mia.id))
  async function shown() {
    const colours = []
    for (const { gym } of desks) {
      await gym.sync.now()
      await gym.photos.catchUp()
      assert.equal(gym.status.get().unsentPhotos, 0)
      const photo = await gym.photos.of(mia.id)
      colours.push(photo && colourOf(photo))
    }
    return colours
  }
  return { desks, take, send, remove, shown }
}

for (const first of ['earlier', 'later']) {
  test(`of two photos taken offline the later one stays, when the ${first} one arrives first`, async (t) => {
    const { desks, take, send, shown } = await twoDesks(t)
    await take(desks[0], RED)
    await take(desks[1], BLUE)
    for (const desk of first === 'earlier' ? desks : desks.toReversed()) await send(desk)
    assert.deepEqual(await shown(), [BLUE, BLUE])
  })
}

test('a photo taken offline does not come back after a later removal, and its desk is told', async (t) => {
  const { desks, take, send, remove, shown } = await twoDesks(t)
  const [front, back] = desks
  await take(back, BLUE)
  await send(back)
  await take(front, RED)
  await remove(back)
  const told = []
  front.gym.photos.onDropped((message) => told.push(message))
  await send(front)
  assert.deepEqual(told, [
    'The photo of Mia was not saved. Their photo was changed after this one was taken.',
  ])
  assert.deepEqual(await shown(), [null, null])
})

test('a desk whose clock fell back still replaces the photo that it has seen', async (t) => {
  const { desks, take, send, shown } = await twoDesks(t)
  const [front, back] = desks
  await take(back, BLUE)
  await send(back)
  await front.gym.sync.now()
  front.clockError = -365 * DAY
  await take(front, RED)
  await send(front)
  assert.deepEqual(await shown(), [RED, RED])
})

test('a photo from a clock that ran ahead does not block the next one', async (t) => {
  const { desks, take, send, shown } = await twoDesks(t)
  const [front, back] = desks
  front.clockError = 365 * DAY
  await take(front, RED)
  await send(front)
  await take(back, BLUE)
  await send(back)
  assert.deepEqual(await shown(), [BLUE, BLUE])
})
