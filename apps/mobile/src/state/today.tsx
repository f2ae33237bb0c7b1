import type { Day } from '@gym/domain/days'
import { SECOND } from '@gym/domain/time'
import { useQueryClient } from '@tanstack/react-query'
import { createContext, useEffect, useSyncExternalStore, type ReactNode } from 'react'
import { onForeground } from '../platform/foreground'
import { useGym, useGymState } from './gym'
import { useProvided } from './provided'

const TodayContext = createContext<Day | null>(null)

/** The gym's day, for a screen that may stay open past midnight. */
export const useToday = (): Day => useProvided(TodayContext)

/** The clock is polled, since a timer set for midnight would miss a computer's sleep or a corrected clock. */
export function watchClock(listener: () => void, every = SECOND): () => void {
  const timer = setInterval(listener, every)
  const stop = onForeground(listener)
  return () => {
    clearInterval(timer)
    stop()
  }
}

/** Follows the gym's day, and has every query read again on a new one. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const gym = useGym()
  const { calendar } = useGymState()
  const queries = useQueryClient()
  const today = useSyncExternalStore(watchClock, () => calendar.dayOf(gym.now()))
  useEffect(() => void queries.invalidateQueries(), [queries, today])
  return <TodayContext value={today}>{children}</TodayContext>
}
