import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { barcode, gymWithStaff, openDesk } from './support/desk.ts'
import { DESKTOP } from './support/profile.ts'

test('the evening rush', async (t) => {
  const { server, gym, staff, counts } = await gymWithStaff(t)
  const members = []
  for (let number = 1; number <= 100; number++) members.push(await gym.add(`Member ${number}`))
  const desk = await openDesk(t, server, staff, { viewport: DESKTOP })
  async function typeEveryPass() {
    for (const { code } of members) await desk.type(`${code}\n`)
    await desk.saw(/accepted Member 100 /)
  }

  async function recordedInAll(count) {
    await counts(count)
    await desk.syncThenOpen('Scanner')
    assert.equal((await gym.pull()).scans.length, count, 'nothing else was recorded, not even a refusal')
    server.clock.advance(HOUR)
    await desk.syncThenOpen('Scanner')
    await desk.isScanning()
  }

  await t.test('100 passes typed back to back are exactly 100 check-ins', async () => {
    await typeEveryPass()
    await recordedInAll(100)
  })

  await t.test('and so they are offline', async () => {
    await desk.setOffline(true)
    await typeEveryPass()
    await desk.sees('Offline – 100 pending')
    assert.equal(await gym.checkIns(), 100)
    await desk.setOffline(false)
    await recordedInAll(200)
  })

  await t.test('30 passes shown to the camera, one a second, are 30 check-ins', async () => {
    const [first, ...rest] = await Promise.all(members.slice(0, 30).map(({ code }) => barcode(code)))
    await desk.holdUp(first)
    await desk.saw(/accepted Member 1 /)
    await desk.page.evaluate(
      async (pictures) => {
        for (const picture of [...pictures, null]) {
          await window.holdUp(picture)
          await new Promise((resolve) => setTimeout(resolve, 1000))
        }
      },
      rest.map((picture) => [...picture]),
    )
    await recordedInAll(230)
  })

  assert.deepEqual(desk.problems, [])
})
