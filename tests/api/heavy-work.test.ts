import assert from 'node:assert/strict'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { once } from 'node:events'
import http from 'node:http'
import { test } from 'node:test'
import { QUEUES } from '@gym/server/heavy/queues'
import { testGym } from '../support/gym.ts'
import { importer } from '../support/imports.ts'
import { photoOf, RED } from '../support/pictures.ts'
import { answerTo } from '../support/raw-request.ts'
import { testServer } from '../support/server.ts'
import { addMembers } from '../support/sessions.ts'

/** A request whose body is still to be sent. */
const begin = (server, gym, method, path, headers = {}) =>
  http
    .request(server.url + gym.path + path, {
      method,
      agent: false,
      headers: { authorization: `Bearer ${gym.owner.tokens.accessToken}`, ...headers },
    })
    .on('error', () => {})

/** The next thread or process that the server starts. */
const nextStarted = (t, channel) =>
  new Promise((resolve) => {
    subscribe(channel, resolve)
    t.after(() => unsubscribe(channel, resolve))
  })

test("heavy work past a gym's limit is refused unread and unwritten, and other gyms go on", async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const { cursor } = await gym.pull()

  const person = `/people/${gym.owner.id}`
  for (const [queue, method, path] of [
    ['cards', 'POST', '/bulk/cards'],
    ['imports', 'POST', '/import/preview'],
    ['imports', 'POST', '/import'],
    ['pictures', 'POST', `${person}/pass.png`],
    ['pictures', 'PUT', `${person}/photo`],
    ['pictures', 'PUT', '/logo'],
  ]) {
    const unsent = Array.from({ length: QUEUES[queue].perGym + 1 }, () =>
      begin(server, gym, method, path, { 'content-length': 1000 }),
    )
    for (const request of unsent) request.flushHeaders()
    const { status, headers, text } = await Promise.any(unsent.map(answerTo))
    assert.deepEqual([status, headers['retry-after'], JSON.parse(text).error.code], [429, '10', 'busy'], path)
    if (path === '/logo') await other.owner.put(`${other.path}/people/${other.owner.id}/photo`, photoOf(RED))
    for (const request of unsent) request.destroy()
    assert.equal((await gym.pull()).cursor, cursor)
  }
})

test('work done one after another, or turned down, uses up no places', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const print = (personIds) => gym.owner.request('POST', `${gym.path}/bulk/cards`, { personIds })
  for (let round = 0; round < 5; round++) {
    assert.equal((await print('nobody')).status, 400)
    assert.match((await print([gym.owner.id])).body.toString('latin1'), /^%PDF.*%%EOF\n$/s)
  }
})

test('the reading of a file ends when its caller hangs up, and the next one is read', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const starting = nextStarted(t, 'child_process')
  const request = begin(server, gym, 'POST', '/import/preview').end(`Name\n${'Ada\n'.repeat(90_000)}`)
  const { process: reader } = await starting
  request.destroy()
  assert.deepEqual(await once(reader, 'exit'), [null, 'SIGTERM'])
  assert.equal((await importer(server, gym).preview('Name\nAda')).status, 200)
})

test('a print run ends when its caller hangs up, and the next one is printed', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const personIds = (await addMembers(gym, 30)).map(({ id }) => id)
  const starting = nextStarted(t, 'worker_threads')
  const request = begin(server, gym, 'POST', '/bulk/cards').end(JSON.stringify({ personIds }))
  const { worker } = await starting
  await once(worker, 'online')
  request.destroy()
  assert.deepEqual(await once(worker, 'exit'), [1])
  await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [gym.owner.id] })
})
