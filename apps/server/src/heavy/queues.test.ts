import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createQueue } from './queues.ts'

const staying = new AbortController().signal

/** Each job is named by its gym's letter and a number. */
function queueOf(atOnce, jobs) {
  const queue = createQueue({ atOnce, perGym: 3, inAll: 6 })
  const places = Object.fromEntries(jobs.map((job) => [job, queue.join(job[0])]))
  const started = []
  for (const job of jobs) void places[job].turn(staying).then(() => started.push(job))
  return { queue, places, started }
}

test('gyms take turns, however many jobs one of them brought first', async () => {
  const jobs = ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']
  const { places, started } = queueOf(1, jobs)
  for (let done = 0; done < jobs.length; done++) {
    await setImmediate()
    assert.equal(started.length, done + 1)
    places[started[done]].leave()
  }
  assert.deepEqual(started, ['a1', 'b1', 'c1', 'a2', 'b2', 'a3'])
})

test('one gym never has two turns at once', async () => {
  const { started } = queueOf(2, ['a1', 'a2', 'b1', 'c1'])
  await setImmediate()
  assert.deepEqual(started, ['a1', 'b1'])
})

test("a job past the gym's places, or the server's, is refused until one is free", () => {
  const { queue, places } = queueOf(1, ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'])
  assert.throws(() => queue.join('a'), { status: 429, message: /Your gym already has 3/ })
  assert.throws(() => queue.join('d'), { status: 429, message: /The server already has 6/ })
  places.a3.leave()
  queue.join('d')
})

test('a job whose caller left while it waited gives its turn to the next', async () => {
  const { queue, places } = queueOf(1, ['a1'])
  const caller = new AbortController()
  const [leaver, next] = [queue.join('b'), queue.join('c')]
  const turns = [leaver.turn(caller.signal), next.turn(staying)]
  caller.abort(new Error('Hung up'))
  await assert.rejects(turns[0], /Hung up/)
  leaver.leave()
  places.a1.leave()
  await turns[1]
})
