import type { Endpoint } from '@gym/domain/api/endpoint'
import type { Membership } from '@gym/domain/api/records'
import type { Connection } from '../connection.ts'
import { ignoreServerFailure } from '../errors.ts'
import type { AnyInput, Call, HttpRequest, InputArguments } from '../http.ts'
import { createSignal, createStore, type Observable } from '../observable.ts'
import type { Database, Ports } from '../ports.ts'
import { createHttpStore } from '../sync/http-store.ts'
import { createLocalStore } from '../sync/local-store.ts'
import type { SyncStore } from '../sync/sync-store.ts'
import { createSync, type Sync, type SyncParts } from '../sync/sync.ts'
import { commit, readFacts } from '../tables.ts'
import { countBacklog } from './backlog.ts'
import { createDesk, type Desk } from './desk.ts'
import { initialState, type GymContext, type GymState, type SyncStatus } from './gym-state.ts'
import { CLEAR_CACHE, type GymFacts } from './gym-tables.ts'
import { createKiosk, type Kiosk } from './kiosk.ts'
import { createLogoCache, type LogoCache } from './logo-cache.ts'
import { createLossNotice, type LossNotice } from './loss-notice.ts'
import { createOutbox, type Outbox } from './outbox.ts'
import { createPeopleCache, type PeopleCache } from './people-cache.ts'
import { createPhotoCache, type PhotoCache } from './photo-cache.ts'
import { createScanCache, type ScanCache } from './scan-cache.ts'
import { openServerClock } from './server-clock.ts'
import { createSessionCache, type SessionCache } from './session-cache.ts'
import { createSpareLock } from './spare-lock.ts'

/** One account's view of one gym on this device. Its desk and its reads never use the network. */
export interface OpenGym {
  id: string
  storage: Ports['storage']
  state: Observable<GymState>
  status: Observable<SyncStatus>
  /**
   * Listeners are told after each commit, and after any change on the server that this role may learn of. A long
   * pull tells them twice a second, and at its end.
   */
  onChange(listener: () => void): () => void
  now(): number
  desk: Desk
  people: PeopleCache
  sessions: SessionCache
  scans: ScanCache
  photos: PhotoCache
  logo: LogoCache
  kiosk: Kiosk
  outbox: Outbox
  loss: LossNotice
  local: SyncStore
  sync: Sync
  /** Calls an endpoint of this gym. After a change, it resolves once the cache shows it. */
  call: Call<'id'>
  /** A request for the platform's file download to make. */
  authorise<E extends Endpoint>(endpoint: E, ...input: InputArguments<E, 'id'>): Promise<HttpRequest>
  /** With `forget`, the cache and the pass keys are erased first. The outbox always stays. */
  close(options?: { forget: boolean }): Promise<void>
}

export interface GymOptions extends Pick<SyncParts, 'onRemoved' | 'onFault'> {
  database: Database
  membership: Membership
}

export async function openGym(ports: Ports, connection: Connection, options: GymOptions): Promise<OpenGym> {
  const { id } = options.membership.gym
  const { database } = options
  const facts = await readFacts<GymFacts>(database)
  const clock = await openServerClock(database, ports.now, facts)
  const context: GymContext = {
    database,
    storage: ports.storage,
    state: createStore(initialState(facts, options.membership, clock.now())),
    status: createStore<SyncStatus>({
      ...(await countBacklog(database)),
      lastSyncAt: facts.lastSyncAt ?? null,
      outage: null,
    }),
    changed: createSignal(),
    now: clock.now,
  }

  const pushMark = { latest: facts.pushMark }
  const outbox = createOutbox(context, pushMark)
  const local = createLocalStore(context)
  const remote = createHttpStore(connection.call, id, clock, pushMark)
  const sync = createSync(context, { ...options, outbox, remote, facts })
  const caches = {
    people: createPeopleCache(context),
    sessions: createSessionCache(context),
    scans: createScanCache(context),
  }
  const desk = createDesk(context, {
    ...caches,
    clock,
    local,
    deviceId: connection.deviceId,
    newId: ports.newId,
    inTurn: sync.deskTurn,
    onRecorded: sync.onRecorded,
  })

  const spareLock = createSpareLock(ports.secrets, database, id)
  const kiosk = createKiosk(context, connection, {
    stored: facts.kiosk ?? (await spareLock.read()),
    // A kiosk has lost the account's other gyms.
    onLateStart: options.onRemoved,
    onFault: options.onFault,
  })
  kiosk.state.subscribe(() => void spareLock.renew().catch(options.onFault))
  if (kiosk.state.get().mode === 'locked') await spareLock.renew().catch(options.onFault)

  const inGym = (input: AnyInput = {}): AnyInput => ({ ...input, params: { ...input.params, id } })
  async function call(endpoint: Endpoint, input?: AnyInput): Promise<unknown> {
    const answer = await connection.call(endpoint, inGym(input) as never)
    if (endpoint.method !== 'GET') await sync.download().catch(ignoreServerFailure)
    return answer
  }

  return {
    id,
    storage: ports.storage,
    state: context.state,
    status: context.status,
    onChange: context.changed.subscribe,
    now: clock.now,
    desk,
    ...caches,
    photos: createPhotoCache(context, caches.people, call as Call<'id'>),
    logo: createLogoCache(context, connection.call),
    kiosk,
    loss: createLossNotice(database, facts),
    outbox,
    local,
    sync,
    call: call as Call<'id'>,
    authorise: (endpoint, ...[input]) => connection.authorise(endpoint, inGym(input as AnyInput)),
    async close({ forget } = { forget: false }) {
      await sync.end()
      if (forget) await commit(database, CLEAR_CACHE)
      if (forget) await spareLock.remove()
      await database.close()
    },
  }
}
