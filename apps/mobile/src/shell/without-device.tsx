import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { replacePicture, useKeptPass } from '../platform/kept-pass'
import { QueryState } from '../ui/query-state'
import { NAVIGATORS } from './navigators-code'

/** A member's pass needs no device. In place of anything else stand the children, which say why there is none. */
export function WithoutDevice({ children }: { children: ReactNode }) {
  const pass = useKeptPass()
  const navigators = useQuery(NAVIGATORS)
  useEffect(() => (pass === undefined ? undefined : replacePicture()), [pass])
  if (pass === undefined) return null
  if (pass === null) return children
  return (
    <QueryState query={navigators}>
      {({ PassAlone }) => <PassAlone pass={pass}>{children}</PassAlone>}
    </QueryState>
  )
}
