import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

/** Takes envelopes as Sentry's ingest does. `raw` is all that it was sent. The caller must `stop` it. */
export async function sentryReceiver() {
  const receiver = { events: [], raw: '', hangs: false }
  const http = createServer(async (request, response) => {
    const body = await text(request)
    receiver.raw += request.url + JSON.stringify(request.headers) + body
    const [, item, event] = body.split('\n').map((line) => line && JSON.parse(line))
    if (request.url.startsWith('/api/7/envelope/') && item.type === 'event') receiver.events.push(event)
    if (!receiver.hangs) response.end('{}')
  })
  await once(http.listen(0, '127.0.0.1'), 'listening')
  return Object.assign(receiver, {
    env: { GYM_SENTRY_DSN: `http://key@127.0.0.1:${http.address().port}/7` },
    stop: () => http.close().closeAllConnections(),
  })
}
