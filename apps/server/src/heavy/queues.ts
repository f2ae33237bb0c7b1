import { SECOND } from '@gym/domain/time'
import { HttpError } from '../http/errors.ts'

export interface QueueLimits {
  /** Jobs that run together. They are always of different gyms. */
  atOnce: number
  /** Places for requests that are being received, wait or run. Each may hold a whole body in memory. */
  perGym: number
  inAll: number
}

export const QUEUES = {
  /** A PDF keeps its turn for as long as it downloads, so one slow line must not be all that there is room for. */
  cards: { atOnce: 2, perGym: 4, inAll: 24 },
  /** Pass images, photos and logos. */
  pictures: { atOnce: 1, perGym: 12, inAll: 36 },
  /** One at a time, so that the memory limit of one is the limit of all. */
  imports: { atOnce: 1, perGym: 4, inAll: 10 },
} satisfies Record<string, QueueLimits>

const RETRY_AFTER_SECONDS = 10

export interface Place {
  /** Resolves when the job may run. Rejects with the signal's reason if that comes first. */
  turn(signal: AbortSignal): Promise<void>
  /** Gives up the place, and the turn with it. */
  leave(): void
}

export interface Queue {
  /** Throws a 429 if there is no place for this gym. */
  join(gymId: string): Place
  /** How long a caller may send nothing of its body, or read nothing of its download. */
  patience: number
}

export type QueueName = keyof typeof QUEUES
export type Queues = Record<QueueName, Queue>

export const createQueues = (): Queues => ({
  cards: createQueue(QUEUES.cards),
  pictures: createQueue(QUEUES.pictures),
  imports: createQueue(QUEUES.imports),
})

/** One gym's part of a queue. */
interface Line {
  places: Set<Place>
  waiting: Map<Place, () => void>
  running: Place | null
}

export function createQueue({ atOnce, perGym, inAll }: QueueLimits): Queue {
  /** In the order of their next turns. */
  const lines = new Map<string, Line>()
  const total = (count: (line: Line) => number): number =>
    lines.values().reduce((sum, line) => sum + count(line), 0)

  function startNext(): void {
    if (total(({ running }) => (running ? 1 : 0)) >= atOnce) return
    const line = lines.values().find(({ running, waiting }) => !running && waiting.size > 0)
    if (!line) return
    const [place, start] = line.waiting.entries().next().value!
    line.waiting.delete(place)
    line.running = place
    start()
  }

  function join(gymId: string): Place {
    const line: Line = lines.get(gymId) ?? { places: new Set(), waiting: new Map(), running: null }
    if (line.places.size >= perGym) throw busy(`Your gym already has ${perGym} jobs like this under way.`)
    if (total(({ places }) => places.size) >= inAll)
      throw busy(`The server already has ${inAll} jobs like this under way.`)

    const place: Place = {
      turn: (signal) =>
        new Promise((resolve, reject) => {
          signal.throwIfAborted()
          signal.addEventListener('abort', () => reject(signal.reason as Error))
          line.waiting.set(place, resolve)
          startNext()
        }),
      leave() {
        line.places.delete(place)
        line.waiting.delete(place)
        if (line.running === place) {
          line.running = null
          // To the back, behind every gym that has waited meanwhile.
          lines.delete(gymId)
          lines.set(gymId, line)
        }
        if (line.places.size === 0) lines.delete(gymId)
        startNext()
      },
    }
    line.places.add(place)
    lines.set(gymId, line)
    return place
  }

  return { join, patience: 30 * SECOND }
}

function busy(reason: string): HttpError {
  const error = new HttpError(429, 'busy', `${reason} Try again in a moment.`)
  error.headers = { 'Retry-After': String(RETRY_AFTER_SECONDS) }
  return error
}
