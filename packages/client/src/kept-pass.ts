import type { Gym, Person } from '@gym/domain/api/records'
import { can } from '@gym/domain/permissions'
import { MINUTE } from '@gym/domain/time'
import type { Device } from './device.ts'
import { logoUriOf } from './gym/logo-cache.ts'
import type { OpenGym } from './gym/open-gym.ts'
import { createQueue } from './queue.ts'

/** All that it takes to show a member's passes without their device. It holds no token. */
export interface KeptPass {
  gym: Gym
  logoUri?: string
  /** Oneself first. */
  household: [Person, ...Person[]]
  /** What to add to the device's clock, to the minute. */
  clockOffset: number
}

/** A gym that is open for its pass alone. A kiosk is never one, even when its account has been suspended. */
export const isMembersGym = (gym: OpenGym): boolean =>
  !can(gym.state.get().role, 'scan') && gym.kiosk.state.get().mode === 'off'

async function readPass(open: OpenGym): Promise<KeptPass> {
  const withPasses = await open.people.withPasses()
  const state = open.state.get()
  return {
    gym: state.gym,
    logoUri: logoUriOf(state),
    household: [state.me, ...withPasses.filter(({ id }) => id !== state.me.id)],
    clockOffset: Math.round((open.now() - Date.now()) / MINUTE) * MINUTE,
  }
}

/** Tells the listener now, and whenever it may have changed. Null comes at once, ahead of a sign-out's erasing. */
export function followPass(device: Device, listener: (pass: KeptPass | null) => void): () => void {
  const inTurn = createQueue()
  let stops: (() => void)[] = []

  function membersGym(): OpenGym | null {
    const { gym } = device.state.get()
    return gym && isMembersGym(gym) ? gym : null
  }

  function tell(): void {
    const gym = membersGym()
    if (!gym) return listener(null)
    void inTurn(async () => {
      // A pass that cannot be read again may be out of date.
      const pass = await readPass(gym).catch(() => null)
      if (gym === membersGym()) listener(pass)
    })
  }

  function watchOpenGym(): void {
    stops.forEach((stop) => stop())
    const { gym } = device.state.get()
    stops = gym ? [gym.onChange(tell), gym.state.subscribe(tell), gym.kiosk.state.subscribe(tell)] : []
    tell()
  }

  watchOpenGym()
  const stopWatching = device.state.subscribe(watchOpenGym)
  return () => [stopWatching, ...stops].forEach((stop) => stop())
}
