import { connectPublicly } from '@gym/client/connection'
import { useQuery } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { usePreview } from '../features/join/use-preview'
import { replacePicture, useKeptPass } from '../platform/kept-pass'
import { networkPorts } from '../platform/ports'
import { useInvitation } from '../state/invitation'
import { QueryState } from '../ui/query-state'
import { NAVIGATORS } from './navigators-code'

const publicApi = connectPublicly(networkPorts)

/** A member's pass needs no device. In place of anything else stand the children, which say why there is none. */
export function WithoutDevice({ children }: { children: ReactNode }) {
  const pass = useKeptPass()
  // A link that still works is not the one that gave this pass: it is another person's, another gym's, or its successor.
  const isInvited = Boolean(usePreview(useInvitation().invitation, publicApi).data)
  const navigators = useQuery(NAVIGATORS)
  useEffect(() => (pass === undefined ? undefined : replacePicture()), [pass])
  if (pass === undefined) return null
  if (pass === null || isInvited) return children
  return (
    <QueryState query={navigators}>
      {({ PassAlone }) => <PassAlone pass={pass}>{children}</PassAlone>}
    </QueryState>
  )
}
