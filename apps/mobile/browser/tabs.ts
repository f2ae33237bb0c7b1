// One tab at a time holds the lock. Only that tab writes to the browser's storage, and only it uses the tokens.
import { createStore } from '@gym/client/observable'

/** Long enough for a page that was just reloaded, or asked to, to let go. */
const PATIENCE_MILLISECONDS = 1000

const takeOvers = new BroadcastChannel('take-over')
const requests = new BroadcastChannel('hand-over')
const changes = new BroadcastChannel('changes')

export const turn = createStore({ hasWaited: false })

let isLeft = false
const left = new Promise<void>((resolve) => {
  addEventListener('pagehide', () => {
    isLeft = true
    resolve()
  })
})

/** True once the page has been left, even if Back has brought it out of the browser's cache. */
export const hasLetGo = (): boolean => isLeft

/** What the page shows and holds in memory is out of date. It never resolves. */
export function startAgain(): Promise<never> {
  document.documentElement.hidden = true
  location.reload()
  return new Promise(() => {})
}

window.addEventListener('pageshow', ({ persisted }) => persisted && startAgain())

// Reloading frees a tab's files and its lock, and puts it at the back of the queue.
takeOvers.onmessage = () => location.reload()
export const takeOver = (): void => takeOvers.postMessage(null)

/** From now on, a tab that is in view gets the lock from this one while it is not, unless `isNeededHere`. */
export function handOverWhenHidden(isNeededHere: () => boolean): void {
  requests.onmessage = () => document.hidden && !isNeededHere() && location.reload()
}

export const announceChange = (): void => changes.postMessage(null)

/** Also told on each return to view, since a suspended tab hears nothing. Returns the way to stop. */
export function onChangeElsewhere(listener: () => void): () => void {
  const stop = new AbortController()
  changes.addEventListener('message', listener, stop)
  document.addEventListener('visibilitychange', () => document.hidden || listener(), stop)
  return () => stop.abort()
}

let holding: Promise<void> | undefined

/** Resolves once this tab holds the lock, which it then does until the page is left. */
export const holdLock = (): Promise<void> => (isLeft ? new Promise(() => {}) : (holding ??= takeLock()))

async function takeLock(): Promise<void> {
  if (await requestLock({ ifAvailable: true })) return
  const askForIt = (): void => void (document.hidden || requests.postMessage(null))
  const reminder = setInterval(() => {
    turn.set({ hasWaited: true })
    askForIt()
  }, PATIENCE_MILLISECONDS)

  // Only tabs in view queue. One that got the lock while suspended could not give it back.
  for (let isHeld = false; !isHeld;) {
    if (document.hidden) await visibilityChange()
    const place = new AbortController()
    void visibilityChange().then(() => place.abort())
    const request = requestLock({ signal: place.signal })
    askForIt()
    isHeld = await request
  }
  clearInterval(reminder)
}

const visibilityChange = (): Promise<unknown> =>
  new Promise((resolve) => document.addEventListener('visibilitychange', resolve, { once: true }))

const requestLock = (options: LockOptions): Promise<boolean> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('storage', options, (lock) => {
        resolve(lock !== null)
        return lock && left
      })
      .catch((error: Error) => (options.signal?.aborted ? resolve(false) : reject(error)))
  })
