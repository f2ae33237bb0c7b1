import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@gym/domain/time'
import pg from 'pg'
import type { Logger } from 'pino'
import { LOCKS } from '../db/postgres.ts'
import type { ChangeFeed } from './change-feed.ts'

const CHANNEL = 'gym_changes'
const RECONNECT_AFTER = SECOND
const CATCH_UP_EVERY = 5 * SECOND
const GATHER_FOR = 10
const GIVE_UP_AFTER = 10 * SECOND

/**
 * Joins this process's feed to those of the others on the same PostgreSQL, over one connection of its own.
 * Notices go out after the commit, because PostgreSQL commits notifying transactions strictly one at a time.
 * One can therefore be lost, with its process or its connection, so the counters are also read now and then.
 */
export async function relayChanges(local: ChangeFeed, url: string, log: Logger): Promise<ChangeFeed> {
  const closing = new AbortController()
  const unsent = new Map<string, number>()
  let client: pg.Client | null = null
  let sending: Promise<void> | null = null

  /** What is announced while a notice is on its way, or just after, goes out together in the next. */
  async function send(over: pg.Client): Promise<void> {
    const notices = [...unsent].map((notice) => notice.join(' '))
    unsent.clear()
    await over.query(`select pg_notify('${CHANNEL}', unnest($1::text[]))`, [notices]).catch(() => {})
    await sleep(GATHER_FOR)
    sending = client && unsent.size > 0 ? send(client) : null
  }

  async function connect(): Promise<pg.Client> {
    const opened = new pg.Client({
      connectionString: url,
      application_name: 'gym-attendance changes',
      connectionTimeoutMillis: GIVE_UP_AFTER,
      query_timeout: GIVE_UP_AFTER,
    })
    opened.on('error', (error) => log.warn({ err: error }, 'The listening database connection failed'))
    opened.on('notification', ({ payload = '' }) => {
      const [gymId, seq] = payload.split(' ')
      if (gymId && Number(seq)) local.announce(gymId, Number(seq))
    })
    try {
      await opened.connect()
      await opened.query(`listen ${CHANNEL}; select pg_advisory_lock_shared(${LOCKS.inUse})`)
      return opened
    } catch (error) {
      await opened.end()
      throw error
    }
  }

  /** Each reading also shows that the connection is alive, which silence does not. */
  async function catchUpUntilLost(over: pg.Client): Promise<void> {
    const lost = new AbortController()
    over.once('end', () => lost.abort())
    const signal = AbortSignal.any([lost.signal, closing.signal])
    while (!signal.aborted) {
      const { rows } = await over.query('select id, seq from gyms where id = any($1)', [local.awaitedGyms()])
      for (const { id, seq } of rows) local.announce(id, Number(seq))
      await sleep(CATCH_UP_EVERY, undefined, { signal }).catch(() => {})
    }
  }

  async function stayConnected(): Promise<void> {
    while (!closing.signal.aborted) {
      try {
        client ??= await connect()
        if (unsent.size > 0) sending ??= send(client)
        await catchUpUntilLost(client)
      } catch (error) {
        log.warn({ err: error }, 'Could not listen for changes from other processes')
      }
      const old = client
      client = null
      await sending
      await old?.end()
      await sleep(RECONNECT_AFTER, undefined, closing).catch(() => {})
    }
  }

  client = await connect()
  const running = stayConnected()
  return {
    ...local,
    announce(gymId, seq) {
      local.announce(gymId, seq)
      unsent.set(gymId, Math.max(seq, unsent.get(gymId) ?? 0))
      if (client) sending ??= send(client)
    },
    close() {
      closing.abort()
      return running
    },
  }
}
