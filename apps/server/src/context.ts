import { setMaxListeners } from 'node:events'
import { createCalendar, type Calendar } from '@gym/domain/calendar'
import { LRUCache } from 'lru-cache'
import type { Logger } from 'pino'
import { createAccessTokens, type AccessTokens } from './auth/access-tokens.ts'
import { createProvider, type Provider } from './auth/provider.ts'
import type { Store } from './db/engine.ts'
import { openStore } from './db/open-store.ts'
import { noteProcessStart } from './gyms/runs.ts'
import { createRateLimits, type RateLimits } from './http/rate-limits.ts'
import { createLastList, type LastList } from './import/last-list.ts'
import { createLog } from './log.ts'
import { createMailer, type Mailer } from './mail/mailer.ts'
import { createHealth, type Health } from './monitoring/health.ts'
import { openMonitor, type Monitor } from './monitoring/monitor.ts'
import type { Settings } from './settings.ts'
import { createChangeFeed, type ChangeFeed } from './sync/change-feed.ts'
import { relayChanges } from './sync/change-relay.ts'
import { createPollLane, type PollLane } from './sync/poll-lane.ts'
import { createPushStore, type StorePush } from './sync/store-pushes.ts'

/** Everything that outlives a request. It is passed in, so one process can run many servers. */
export interface Context extends Store {
  settings: Settings
  log: Logger
  monitor: Monitor
  health: Health
  now(): number
  calendarOf(gym: { timeZone: string }): Calendar
  changes: ChangeFeed
  storePush: StorePush
  pollLane: PollLane
  accessTokens: AccessTokens
  rateLimits: RateLimits
  lastList: LastList
  /** Null when no mail server is set. */
  mail: Mailer | null
  provider: Provider | null
  /** Aborted when the server starts to shut down. */
  stopping: AbortController
  close(): Promise<void>
}

export async function openContext(settings: Settings, now: () => number = Date.now): Promise<Context> {
  const log = createLog(settings)
  const { pool, tryWriting, ...store } = await openStore(settings, log)
  await noteProcessStart(store)
  let changes = createChangeFeed()
  if (settings.DATABASE_URL) changes = await relayChanges(changes, settings.DATABASE_URL, log)
  const calendars = new LRUCache<string, Calendar>({ max: 500, memoMethod: (name) => createCalendar(name) })
  const stopping = new AbortController()
  // Every long poll listens.
  setMaxListeners(0, stopping.signal)
  const monitor = await openMonitor(settings)
  const mail = createMailer(settings, log)
  const context: Context = {
    ...store,
    settings,
    log,
    monitor,
    health: createHealth({ engine: store.engine, tryWriting }, now, log),
    now,
    calendarOf: ({ timeZone }) => calendars.memo(timeZone),
    changes,
    storePush: createPushStore(() => context, pool ? 'gym' : 'file'),
    pollLane: createPollLane(pool),
    accessTokens: await createAccessTokens(store.vault, now),
    rateLimits: createRateLimits(store.vault, pool),
    lastList: createLastList(),
    mail,
    provider: createProvider(settings),
    stopping,
    async close() {
      mail?.close()
      await Promise.all([changes.close(), monitor.flush()])
      await store.db.destroy()
    },
  }
  return context
}
