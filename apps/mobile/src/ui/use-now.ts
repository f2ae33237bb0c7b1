import { SECOND } from '@gym/domain/time'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useReducer } from 'react'
import { useGym } from '../state/gym'
import { watchClock } from '../state/today'

/** The gym's time, for a screen that changes as it passes. */
export function useNow(): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0)
  const focused = useIsFocused()
  useEffect(() => (focused ? watchClock(redraw, 10 * SECOND) : undefined), [focused])
  return useGym().now()
}
