import type { ComponentType } from 'react'
import { useCode } from '../state/code'
import { QueryState } from '../ui/query-state'

/** A screen that a member's browser never downloads. */
export const forStaff = (name: keyof typeof import('./staff-screens')): ComponentType =>
  function StaffScreen() {
    const code = useCode('staff screens', () => import('./staff-screens'))
    return <QueryState query={code}>{({ [name]: Screen }) => <Screen />}</QueryState>
  }
