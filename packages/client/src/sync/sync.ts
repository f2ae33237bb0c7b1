import type { Changes } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { isRefused, Refused, Unreachable, type Outage } from '../errors.ts'
import type { GymContext } from '../gym/gym-state.ts'
import type { GymFacts } from '../gym/gym-tables.ts'
import type { Outbox } from '../gym/outbox.ts'
import { hasGoneBack } from '../gym/server-clock.ts'
import { awaitedLater, createQueue, nextTask, type Queue } from '../queue.ts'
import { applyChanges } from './apply-changes.ts'
import type { HttpStore } from './http-store.ts'
import { createPageNews } from './page-news.ts'
import { createPullPace } from './pull-pace.ts'
import { startRetryLoop, type RetryLoop } from './retry-loop.ts'
import type { PullOptions } from './sync-store.ts'
import { uploadPending } from './upload.ts'

export interface Sync {
  /** Uploads everything pending, then pulls until the cache is current. Throws if either fails. */
  now(): Promise<void>
  upload(): Promise<void>
  download(): Promise<void>
  /** From now on, uploads after each scan and long-polls for changes. */
  start(): void
  /** While started, tries the server again at once. For a change of network, or a return to the foreground. */
  wake(): void
  /** Scans and pulled pages take turns: each verdict sees the scan before it, and waits for one page at most. */
  deskTurn: Queue
  /** Uploads it, if started. With `cacheBehind`, also pulls at once. */
  onRecorded(cacheBehind: boolean): void
  stop(): Promise<void>
  /** Stops for good: no page that is still on its way will be written. */
  end(): Promise<void>
}

export interface SyncParts {
  outbox: Outbox
  remote: HttpStore
  facts: Partial<GymFacts>
  /** The server says that this account no longer belongs to the gym. */
  onRemoved(): void
  /** A background round failed on the device itself, as with a full disk. */
  onFault(error: unknown): void
}

/** A refusal stalls the sync as a 5xx does. A fault of the device says nothing of the server. */
function outageOf(error: unknown): Outage | null {
  if (error instanceof Unreachable) return error.outage
  return error instanceof Refused ? 'server' : null
}

export function createSync(context: GymContext, parts: SyncParts): Sync {
  const { outbox, remote, onRemoved, onFault } = parts
  let { cursor, epoch } = parts.facts
  let loops: { uploads: RetryLoop; downloads: RetryLoop } | null = null
  let ended = false
  const pace = createPullPace(context.now)
  const news = createPageNews(context.changed.emit)
  const inTurn = createQueue()
  const oneUploadAtATime = createQueue()
  const onePageAtATime = createQueue()

  const outages: Record<'push' | 'pull', Outage | null> = { push: null, pull: null }
  async function tracked<Result>(side: 'push' | 'pull', work: Promise<Result>, signal?: AbortSignal) {
    try {
      const result = await work
      outages[side] = null
      return result
    } catch (error) {
      if (!signal?.aborted) outages[side] = outageOf(error)
      throw error
    } finally {
      context.status.set({ outage: outages[side] ?? outages.push ?? outages.pull })
    }
  }

  async function drain(): Promise<void> {
    while (!ended && context.status.get().pending > 0) await uploadPending(outbox, remote, () => ended)
  }
  const upload = (): Promise<void> => oneUploadAtATime(() => tracked('push', drain()))

  const write = (page: Changes, restored: boolean): Promise<void> =>
    inTurn(async () => {
      const start = context.now()
      await applyChanges(context, page, restored)
      pace.noteWrite(page, context.now() - start)
    })

  /** False for a page that another pull has overtaken, or that cannot follow the ones before. */
  async function apply(page: Changes, after: string | undefined): Promise<boolean> {
    if (ended || cursor !== after) return false
    if (!page.reset && hasGoneBack(Date.parse(page.serverTime), context.status.get().lastSyncAt ?? 0)) {
      cursor = undefined
      return false
    }
    const restored = epoch !== undefined && epoch !== page.epoch
    // An upload under way may have been answered by the server as it was before the restore.
    await (restored ? oneUploadAtATime(() => write(page, true).then(outbox.recount)) : write(page, false))
    ;({ cursor, epoch } = page)
    if (cursor !== after) news.add(page)
    if (restored) loops?.uploads.wake()
    return true
  }

  const pull = (after: string | undefined, options: PullOptions): Promise<Changes> =>
    tracked('pull', remote.pull(after, { ...options, limit: pace.limit() }), options.signal).catch(
      (error: unknown) => {
        if (isRefused(error, 403)) onRemoved()
        throw error
      },
    )

  async function download({ wait, signal }: PullOptions = {}): Promise<void> {
    let next: Promise<Changes> | null = null
    for (let current = false; !current && !ended;) {
      const after = cursor
      const page: Changes = await (next ?? pull(after, { wait, signal }))
      if (page.more) await pace.giveWay()
      // The server prepares the next page while this one is written.
      next = page.more ? awaitedLater(pull(page.cursor, { wait, signal })) : null
      if (next) await nextTask().then(pace.giveWay)
      const applied = await onePageAtATime(() => apply(page, after))
      if (!applied) next = null
      current = applied && !page.more
    }
  }

  function reported(error: unknown): never {
    if (!(error instanceof Unreachable || error instanceof Refused)) onFault(error)
    throw error
  }

  async function stop(): Promise<void> {
    const stopping = loops
    loops = null
    // An upload is left to finish by itself, so that a dead network holds nobody up.
    void stopping?.uploads.stop()
    await stopping?.downloads.stop()
  }

  return {
    upload,
    download: () => download(),
    async now() {
      // A failing upload must not keep a suspension from arriving.
      await upload().finally(download)
      if (context.status.get().pending > 0) await upload().then(() => download())
    },
    start() {
      if (ended) return
      loops ??= {
        uploads: startRetryLoop(() => upload().then(() => 'rest', reported)),
        downloads: startRetryLoop(async (signal) => {
          // The first pull is answered at once, which is what clears the offline badge.
          for (let wait = 0; !signal.aborted; wait = LIMITS.longPollSeconds) {
            await download({ wait, signal }).catch(reported)
          }
          return 'again'
        }),
      }
    },
    wake() {
      loops?.uploads.wake()
      loops?.downloads.wake()
    },
    deskTurn(job) {
      const result = inTurn(job)
      pace.noteScan(result)
      return result
    },
    onRecorded(cacheBehind) {
      loops?.uploads.wake()
      if (cacheBehind) loops?.downloads.wake()
    },
    stop,
    async end() {
      ended = true
      await stop()
      await onePageAtATime(async () => {})
      news.cancel()
    },
  }
}
