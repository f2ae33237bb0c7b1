import type { DamageFacts } from '../mend.ts'
import { createStore, type Observable } from '../observable.ts'
import type { Database } from '../ports.ts'
import { commit, saveFacts } from '../tables.ts'

/** Says that damage may have taken scans or photos that had not been sent, until someone dismisses it. */
export interface LossNotice {
  state: Observable<{ isDue: boolean }>
  dismiss(): Promise<void>
}

export function createLossNotice(database: Database, { lostToDamage }: Partial<DamageFacts>): LossNotice {
  const state = createStore({ isDue: lostToDamage ?? false })
  return {
    state,
    async dismiss() {
      await commit(database, [saveFacts<DamageFacts>({ lostToDamage: false })])
      state.set({ isDue: false })
    },
  }
}
