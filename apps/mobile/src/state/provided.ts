import type { Observable } from '@gym/client/observable'
import { use, useSyncExternalStore, type Context } from 'react'

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context)
  if (value === null) throw new Error('This hook was used outside its provider')
  return value
}

export const useObserved = <State>({ subscribe, get }: Observable<State>): State =>
  useSyncExternalStore(subscribe, get)
