import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { defer } from '../../support/cleanup.ts'

const PACKET_BYTES = 1460

/**
 * A network between a browser and a server, which counts the bytes that come down and lists the paths asked for.
 * It relays TCP, since the browser's own throttling and counting leave out workers and the service worker.
 */
export async function lineTo(t, server, { bitsPerSecond = Infinity, roundTrip = 0 } = {}) {
  const line = { url: '', bytes: 0, paths: [] }
  const sockets = new Set()

  /** Each connection queues one packet at a time, so they share the direction evenly. */
  function direction() {
    let freeAt = 0
    return async function carry(from, to, onData) {
      let delivered
      let sentAt = 0
      for await (const data of from.iterator({ destroyOnReturn: false })) {
        onData(data)
        sentAt = Math.max(sentAt, performance.now())
        for (let start = 0; start < data.length; start += PACKET_BYTES) {
          const packet = data.subarray(start, start + PACKET_BYTES)
          // Counted from the packet before, so that a timer which fires late does not slow the line.
          sentAt = freeAt = Math.max(freeAt, sentAt) + (packet.length * 8000) / bitsPerSecond
          delivered = Promise.all([delivered, until(sentAt + roundTrip / 2)]).then(() => to.write(packet))
          await until(sentAt)
        }
      }
      await delivered
      to.end()
    }
  }
  const [up, down] = [direction(), direction()]

  const relay = createServer({ noDelay: true }, (browser) => {
    const origin = connect({ host: '127.0.0.1', port: Number(new URL(server.url).port), noDelay: true })
    const hangUp = () => [browser, origin].forEach((socket) => socket.destroy())
    sockets.add(browser.on('error', hangUp)).add(origin.on('error', hangUp))
    const notePath = (data) => line.paths.push(...(/^[A-Z]+ (\S+) HTTP/.exec(data)?.slice(1) ?? []))
    // The handshake.
    sleep(roundTrip)
      .then(() => up(browser, origin, notePath))
      .catch(hangUp)
    down(origin, browser, (data) => (line.bytes += data.length)).catch(hangUp)
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  defer(t, () => {
    relay.close()
    for (const socket of sockets) socket.destroy()
  })
  line.url = `http://127.0.0.1:${relay.address().port}`
  return line
}

const until = (time) => (time > performance.now() ? sleep(time - performance.now()) : undefined)
