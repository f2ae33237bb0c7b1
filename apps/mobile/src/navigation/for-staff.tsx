import { useQuery } from '@tanstack/react-query'
import type { ComponentType } from 'react'
import { codeQuery } from '../state/code'
import { QueryState } from '../ui/query-state'

const STAFF_SCREENS = codeQuery('staff screens', () => import('./staff-screens'))

/** A screen, or a part of one, that a member's browser never downloads. */
export const forStaff = (name: keyof typeof import('./staff-screens')): ComponentType =>
  function StaffScreen() {
    return <QueryState query={useQuery(STAFF_SCREENS)}>{({ [name]: Screen }) => <Screen />}</QueryState>
  }
