import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as settle } from 'node:timers/promises'
import { LIMITS } from '@gym/domain/limits'
import { MINUTE } from '@gym/domain/time'
import { createPullPace } from './pull-pace.ts'

const pageOf = (size, more = true) => ({ more, people: Array(size), sessions: [], scans: [] })

test('pages are full unless someone was scanned in the last ten minutes', () => {
  let time = 0
  const pace = createPullPace(() => time)
  assert.equal(pace.limit(), LIMITS.recordsPerPull)
  pace.noteWrite(pageOf(LIMITS.recordsPerPull), 1)

  pace.noteScan(Promise.resolve())
  assert.equal(pace.limit(), 100)
  time += 10 * MINUTE
  assert.equal(pace.limit(), LIMITS.recordsPerPull)
})

test('at a desk in use, pages grow while they are quick, shrink when slow, and start small in the next pull', () => {
  const pace = createPullPace(() => 0)
  pace.noteScan(Promise.resolve())
  const limits = [1, 1, 18, 80].map((milliseconds) => {
    pace.noteWrite(pageOf(pace.limit()), milliseconds)
    return pace.limit()
  })
  assert.deepEqual(limits, [120, 144, 120, 100])

  pace.noteWrite(pageOf(200, false), 1)
  assert.equal(pace.limit(), 100)
})

test('a page gives way to a scan, even one that fails, but not to the scans after it', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const pace = createPullPace(() => 0)
  const goOn = t.mock.fn()
  pace.noteScan(Promise.reject(new Error('The disk is full')))
  void pace.giveWay().then(goOn)
  pace.noteScan(new Promise(() => {}))
  await settle()
  assert.equal(goOn.mock.callCount(), 0)

  t.mock.timers.tick(100)
  await settle()
  assert.equal(goOn.mock.callCount(), 1)
})
