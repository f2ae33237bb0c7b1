import { useSyncExternalStore } from 'react'
import { takeOver, turn } from '../../browser/tabs'
import type { TabLock } from './tab-lock'

export { hasLetGo } from '../../browser/tabs'

export function useTabLock(): TabLock {
  return { ...useSyncExternalStore(turn.subscribe, turn.get), takeOver }
}
