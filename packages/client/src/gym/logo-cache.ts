import { getLogo } from '@gym/domain/api/logos'
import type { Call } from '../http.ts'
import { startRetryLoop } from '../sync/retry-loop.ts'
import { commit, saveFacts } from '../tables.ts'
import type { GymContext, GymState } from './gym-state.ts'
import type { GymFacts } from './gym-tables.ts'

/** Keeps the gym's logo on the device, so that the pass and the kiosk show it offline. A pull carries only its id. */
export interface LogoCache {
  catchUp(): Promise<void>
  /** Catches up after every change, until the returned function is called. */
  keepCurrent(): () => void
}

/** Nothing while the file of a new logo is on its way. */
export const logoUriOf = ({ gym, logoFile }: Pick<GymState, 'gym' | 'logoFile'>): string | undefined =>
  logoFile?.id === gym.logo?.id ? logoFile?.uri : undefined

const toDataUri = (png: Uint8Array): string =>
  `data:image/png;base64,${btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(''))}`

export function createLogoCache({ database, state }: GymContext, call: Call): LogoCache {
  async function catchUp(): Promise<void> {
    const id = state.get().gym.logo?.id
    if (id === state.get().logoFile?.id) return
    const logoFile = id ? { id, uri: toDataUri(await call(getLogo, { params: { logoId: id } })) } : null
    await commit(database, [saveFacts<GymFacts>({ logoFile })])
    state.set({ logoFile })
  }

  return {
    catchUp,
    keepCurrent() {
      const loop = startRetryLoop(() => catchUp().then(() => 'rest'))
      const unsubscribe = state.subscribe(loop.wake)
      return () => {
        unsubscribe()
        void loop.stop()
      }
    },
  }
}
