import type { Database, DatabasePorts, SqlValue } from '@gym/client/ports'
import { wrap, type Remote } from 'comlink'
import {
  spent,
  WORKER_SPENT,
  type DatabasePlace,
  type StorageWorker,
} from '../src/platform/worker-contracts.ts'

type Request<Result> = (worker: Remote<StorageWorker>) => Promise<Result>

interface Running {
  send<Result>(request: Request<Result>): Promise<Result>
  end(): void
}

interface Call {
  request: Request<unknown>
  resolve(result: unknown): void
  reject(error: Error): void
  isRepeat?: true
}

/** SQLite loads at once. Nothing is asked of `findPlace` before the first call. */
function startWorker(findPlace: () => Promise<DatabasePlace>): Running {
  const worker = new Worker(launch.storageUrl, { type: 'module' })
  const remote = wrap<StorageWorker>(worker)
  const unanswered = new Set<(error: Error) => void>()
  let failure: Error | undefined
  let mounted: Promise<void> | undefined

  function fail(message: string): void {
    failure = spent(message)
    for (const reject of unanswered) reject(failure)
  }
  worker.onerror = () => fail('Part of the app did not load. Check the connection and try again.')
  // In Safari the worker of a page in the back/forward cache would keep its files from every other page.
  const end = (): void => worker.terminate()
  addEventListener('pagehide', end)

  return {
    end,
    send: (request) =>
      new Promise((resolve, reject) => {
        if (failure) return reject(failure)
        unanswered.add(reject)
        mounted ??= findPlace().then((place) => remote.mount(place))
        mounted
          .then(() => request(remote).then(resolve, reject))
          .catch((error: Error) => fail(error.message))
          .finally(() => unanswered.delete(reject))
      }),
  }
}

/** The page's end of the storage worker. When the worker loses its files, a new one takes up the calls that waited. */
export function connectDatabases(findPlace: () => Promise<DatabasePlace>): DatabasePorts {
  let running: Running | null = startWorker(findPlace)
  const waiting = new Set<Call>()
  const users = new Map<string, Set<symbol>>()

  function send(call: Call): void {
    const asked = (running ??= startWorker(findPlace))
    function onFailure(error: Error): void {
      if (asked !== running) return
      const isSpent = error.name === WORKER_SPENT
      if (!isSpent || call.isRepeat) call.reject(error)
      if (!isSpent) return
      call.isRepeat = true
      asked.end()
      running = null
      waiting.forEach(send)
    }
    asked.send(call.request).then(call.resolve, onFailure)
  }

  const ask = <Result>(request: Request<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      const call: Call = {
        request,
        resolve: (result) => waiting.delete(call) && resolve(result as Result),
        reject: (error) => waiting.delete(call) && reject(error),
      }
      waiting.add(call)
      send(call)
    })

  async function openDatabase(name: string): Promise<Database> {
    const user = Symbol()
    const sharing = users.get(name) ?? new Set()
    users.set(name, sharing.add(user))
    const whileOpen: typeof ask = (request) =>
      sharing.has(user) ? ask(request) : Promise.reject(new Error('The database is closed.'))
    return {
      read: <Row>(sql: string, parameters?: SqlValue[]) =>
        whileOpen((worker) => worker.read(name, sql, parameters)) as Promise<Row[]>,
      write: (statements) => whileOpen((worker) => worker.write(name, statements)),
      async close() {
        if (sharing.delete(user) && sharing.size === 0) await ask((worker) => worker.close(name))
      },
    }
  }

  return {
    openDatabase,
    listDatabases: () => ask((worker) => worker.list()),
    removeDatabase: (name) => ask((worker) => worker.remove(name)),
  }
}
