import { lockToScanning } from '@gym/domain/api/kiosk'
import { HOUR, MINUTE } from '@gym/domain/time'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import type { Connection } from '../connection.ts'
import { NotPossible } from '../errors.ts'
import { createStore, type Observable } from '../observable.ts'
import { createQueue } from '../queue.ts'
import { commit, saveFacts } from '../tables.ts'
import type { GymContext } from './gym-state.ts'

export interface KioskLock {
  /** The sign-in that was locked. A later one is no kiosk. */
  deviceId: string
  pinDigest: string
  wrongPins: number
  /** No PIN is tried before this. */
  waitUntil: number
  /** Asked for, but the server has not been heard to agree. Until it has, this is no kiosk. */
  unconfirmed?: true
}

/** `attended` is a kiosk whose PIN has been given. It can still only scan, and every start locks it again. */
export type KioskMode = 'off' | 'locked' | 'attended'

export interface Kiosk {
  state: Observable<{ mode: KioskMode }>
  /** Needs the server, which takes away everything but scanning. Use `Device.startKiosk`. */
  start(pin: string): Promise<void>
  /** Works offline. Throws for a wrong PIN, and for any PIN while there have been too many. */
  unlock(pin: string): Promise<void>
  lock(): void
}

const TRIES = 5

/** A minute after the last free try, then twice as long each time, up to an hour. */
const waitAfter = (wrongPins: number): number =>
  wrongPins < TRIES ? 0 : Math.min(2 ** (wrongPins - TRIES) * MINUTE, HOUR)

export interface KioskOptions {
  stored?: KioskLock
  /** The kiosk has started on a pull's word, after `start` had failed. */
  onLateStart(): void
  onFault(error: unknown): void
}

export function createKiosk(
  context: GymContext,
  connection: Connection,
  { stored, onLateStart, onFault }: KioskOptions,
): Kiosk {
  const { database, now } = context
  const { deviceId } = connection
  const own = stored?.deviceId === deviceId ? stored : undefined
  let lock = own?.unconfirmed ? undefined : own
  let asked = own?.unconfirmed && own
  const state = createStore<{ mode: KioskMode }>({ mode: lock ? 'locked' : 'off' })
  const inTurn = createQueue()
  const digest = (pin: string): string => bytesToHex(sha256(utf8ToBytes(`${deviceId} ${pin}`)))

  async function save(pinDigest: string, wrongPins: number): Promise<void> {
    const wait = waitAfter(wrongPins)
    const kiosk = { deviceId, pinDigest, wrongPins, waitUntil: wait && now() + wait }
    await commit(database, [saveFacts({ kiosk })])
    lock = kiosk
  }

  function refuseWhileWaiting(): void {
    const minutes = Math.ceil(((lock?.waitUntil ?? 0) - now()) / MINUTE)
    if (minutes > 0) throw new NotPossible(`Too many wrong PINs. Try again in ${minutes} min.`)
  }

  /** True if this is what started the kiosk. */
  const confirm = (): Promise<boolean> =>
    inTurn(async () => {
      if (!asked) return false
      await save(asked.pinDigest, 0)
      asked = undefined
      state.set({ mode: 'locked' })
      return true
    })

  // With its reply lost, the tablet would otherwise be held down to scanning and yet stand open without a PIN.
  context.state.subscribe(() => {
    if (asked && context.state.get().scanOnly) confirm().then((started) => started && onLateStart(), onFault)
  })

  return {
    state,
    async start(pin) {
      const pinDigest = digest(pin)
      if (lock?.pinDigest === pinDigest) return
      if (lock) throw new NotPossible('This device is already a kiosk.')
      await inTurn(async () => {
        asked = { deviceId, pinDigest, wrongPins: 0, waitUntil: 0, unconfirmed: true }
        await commit(database, [saveFacts({ kiosk: asked })])
      })
      await connection.call(lockToScanning, { params: { id: context.state.get().gym.id } })
      await confirm()
    },
    unlock: (pin) =>
      inTurn(async () => {
        if (!lock) return
        // A wait that was set while the clock ran ahead starts over.
        if (lock.waitUntil > now() + waitAfter(lock.wrongPins)) await save(lock.pinDigest, lock.wrongPins)
        refuseWhileWaiting()
        const isRight = digest(pin) === lock.pinDigest
        // Stored before it is answered, so that a reload gives no try back.
        await save(lock.pinDigest, isRight ? 0 : lock.wrongPins + 1)
        if (isRight) return state.set({ mode: 'attended' })
        refuseWhileWaiting()
        throw new NotPossible('Wrong PIN.')
      }),
    lock() {
      if (lock) state.set({ mode: 'locked' })
    },
  }
}
