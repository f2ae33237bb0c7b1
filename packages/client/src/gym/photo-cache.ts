import { getPhoto, removePhoto, setPhoto } from '@gym/domain/api/photos'
import type { Changes } from '@gym/domain/api/sync'
import { toIso } from '@gym/domain/time'
import { isRefused, Refused } from '../errors.ts'
import type { Call } from '../http.ts'
import { createSignal } from '../observable.ts'
import type { Statement } from '../ports.ts'
import { createQueue } from '../queue.ts'
import { startRetryLoop } from '../sync/retry-loop.ts'
import { commit } from '../tables.ts'
import { countBacklog } from './backlog.ts'
import { requireLastingStorage, type GymContext } from './gym-state.ts'
import type { PeopleCache } from './people-cache.ts'

/** People's photos as JPEG files, in the gym's encrypted tables. They travel apart from scans and hold none up. */
export interface PhotoCache {
  of(personId: string): Promise<Uint8Array | null>
  /** Listeners are told whose photo has been taken, fetched or removed. */
  onChange(listener: (personId: string) => void): () => void
  /** Listeners get words to show when the server has turned down a photo from here for good. */
  onDropped(listener: (message: string) => void): () => void
  /** Shows on this device at once, and on the others once the server can be reached, unless it knows a later one. */
  set(personId: string, image: Uint8Array): Promise<void>
  /** Needs the server. */
  remove(personId: string): Promise<void>
  /** Sends the photos taken here. */
  upload(): Promise<void>
  /** Sends the photos taken here, and fetches those that are missing. */
  catchUp(): Promise<void>
  /** Catches up after every change, until the returned function is called. */
  keepCurrent(): () => void
}

const FETCHED_AT_ONCE = 4
const AMONG = 'person_id in (select value from json_each(?))'

/** No later try or sign-in would help: the picture is faulty or overtaken, or the person or the gym is gone. */
const isFinal = (error: unknown): error is Refused =>
  error instanceof Refused && ([400, 404, 409, 413].includes(error.status) || error.code === 'not_in_gym')

/** Notes which photos a page makes wanted, and erases those that it ends. */
export function trackPhotos({ people, deletedPersonIds }: Changes): Statement[] {
  const without = people.filter(({ photoVersion }) => photoVersion === null).map(({ id }) => id)
  const erase = (table: string, ids: string[]): Statement => ({
    sql: `delete from ${table} where ${AMONG}`,
    rows: ids.length > 0 ? [[JSON.stringify(ids)]] : [],
  })
  return [
    erase('photos', [...without, ...deletedPersonIds]),
    erase('unsent_photos', deletedPersonIds),
    {
      sql: `insert into photos (person_id, version) values (?, ?) on conflict (person_id)
        do update set version = excluded.version, image = null where version <> excluded.version`,
      rows: people.flatMap(({ id, photoVersion }) => (photoVersion ? [[id, photoVersion]] : [])),
    },
  ]
}

export function createPhotoCache(context: GymContext, people: PeopleCache, call: Call<'id'>): PhotoCache {
  const { database, status, changed, now } = context
  // A removal must not be overtaken by an upload that is already under way.
  const inTurn = createQueue()
  const photoChanged = createSignal<string>()
  const dropped = createSignal<string>()

  async function changeUnsent(personId: string, statements: Statement[]): Promise<void> {
    await commit(database, statements)
    status.set(await countBacklog(database))
    photoChanged.emit(personId)
  }

  async function sendOne(): Promise<boolean> {
    const [next] = await database.read<{ pid: string; image: Uint8Array; takenAt: number }>(
      'select person_id as pid, image, taken_at as takenAt from unsent_photos limit 1',
    )
    if (!next) return false
    const { pid, image, takenAt } = next
    const statements: Statement[] = [
      { sql: 'delete from unsent_photos where person_id = ? and image = ?', rows: [[pid, image]] },
    ]
    try {
      await call(setPhoto, { params: { pid }, query: { takenAt: toIso(takenAt) }, file: image })
      statements.push({
        sql: 'update photos set image = ? where person_id = ? and image is null',
        rows: [[image, pid]],
      })
    } catch (error) {
      if (!isFinal(error)) {
        // A kiosk may not send it, nor suspended staff. It waits for a sign-in that may.
        if (isRefused(error, 403)) return false
        throw error
      }
      const person = await people.byId(pid)
      if (person) dropped.emit(`The photo of ${person.name} was not saved. ${error.message}`)
    }
    await changeUnsent(pid, statements)
    return true
  }

  async function fetchPhoto({ pid, version }: { pid: string; version: number }): Promise<Statement> {
    // By version, since the photo may be replaced or erased while this one is on its way.
    const wanted = 'where person_id = ? and version = ?'
    try {
      const image = await call(getPhoto, { params: { pid } })
      return { sql: `update photos set image = ? ${wanted}`, rows: [[image, pid, version]] }
    } catch (error) {
      if (!isRefused(error, 404)) throw error
      return { sql: `delete from photos ${wanted}`, rows: [[pid, version]] }
    }
  }

  async function fetchSome(): Promise<boolean> {
    const missing = await database.read<{ pid: string; version: number }>(
      'select person_id as pid, version from photos where image is null limit ?',
      [FETCHED_AT_ONCE],
    )
    if (missing.length === 0) return false
    await commit(database, await Promise.all(missing.map(fetchPhoto)))
    for (const { pid } of missing) photoChanged.emit(pid)
    return true
  }

  const step = (): Promise<boolean> => inTurn(async () => (await sendOne()) || fetchSome())

  return {
    async of(personId) {
      const [row] = await database.read<{ image: Uint8Array | null }>(
        `select coalesce((select image from unsent_photos where person_id = ?),
          (select image from photos where person_id = ?)) as image`,
        [personId, personId],
      )
      return row?.image ?? null
    },
    onChange: photoChanged.subscribe,
    onDropped: dropped.subscribe,
    async set(personId, image) {
      requireLastingStorage(context)
      // Whatever this device's clock says, the photo is later than every change that the device has seen.
      const person = await people.byId(personId)
      const takenAt = Math.max(now(), person ? Date.parse(person.updatedAt) : 0)
      await changeUnsent(personId, [
        { sql: 'insert or replace into unsent_photos values (?, ?, ?)', rows: [[personId, image, takenAt]] },
      ])
    },
    remove: (pid) =>
      inTurn(async () => {
        await call(removePhoto, { params: { pid } })
        await changeUnsent(pid, [{ sql: 'delete from unsent_photos where person_id = ?', rows: [[pid]] }])
      }),
    async upload() {
      while (await inTurn(sendOne));
    },
    async catchUp() {
      while (await step());
    },
    keepCurrent() {
      const loop = startRetryLoop(async () => ((await step()) ? 'again' : 'rest'))
      const stops = [changed.subscribe(loop.wake), photoChanged.subscribe(loop.wake)]
      return () => {
        stops.forEach((stop) => stop())
        void loop.stop()
      }
    },
  }
}
