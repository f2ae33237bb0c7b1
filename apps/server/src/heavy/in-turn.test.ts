import assert from 'node:assert/strict'
import { once } from 'node:events'
import http from 'node:http'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import Koa from 'koa'
import { inTurn } from './in-turn.ts'
import { createQueue } from './queues.ts'

/** A POST, not yet ended, to a server that answers with a download that has no end. */
async function endlessDownload(t) {
  const queue = { ...createQueue({ atOnce: 1, perGym: 1, inAll: 2 }), patience: 500 }
  const content = new Readable({ read: () => content.push(Buffer.alloc(65_536)) })
  const app = new Koa().on('error', () => {})
  app.use(async (context) => {
    const receive = () => text(context.req)
    context.body = (await inTurn(queue, 'north', context, receive, async () => ({ content }))).content
  })
  const server = app.listen(0, '127.0.0.1')
  await once(server, 'listening')
  const request = http.request(`http://127.0.0.1:${server.address().port}`, { method: 'POST' })
  t.after(() => {
    request.destroy()
    server.close()
  })
  return { queue, server, request }
}

test('a download keeps its turn until it is cut off for not being read', async (t) => {
  const { queue, server, request } = await endlessDownload(t)
  const [[, response]] = await Promise.all([once(server, 'request'), once(request.end(), 'response')])
  await queue.join('south').turn(new AbortController().signal)
  assert.equal(response.closed, true)
})

test('an upload that stalls is cut off', async (t) => {
  const { request } = await endlessDownload(t)
  request.write('Name')
  await assert.rejects(once(request, 'response'), { code: 'ECONNRESET' })
})
