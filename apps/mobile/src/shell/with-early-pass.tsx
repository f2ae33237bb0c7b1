import type { Membership } from '@gym/domain/api/records'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePreview } from '../features/join/use-preview'
import { useDevice, useDeviceState } from '../state/device'
import type { HeldInvitation } from '../state/invitation'
import { NAVIGATORS } from './navigators-code'

/**
 * Shows a new member's pass from the server's answer, while a browser still downloads its storage.
 * The children live on out of sight: they finish the joining, and come back to say so if it fails.
 */
export function WithEarlyPass({ invitation, children }: { invitation: HeldInvitation; children: ReactNode }) {
  const joined = useJoined(invitation)
  const EarlyPass = useQuery(NAVIGATORS).data?.EarlyPass
  const pass = EarlyPass && joined?.person.role === 'member' && (
    <EarlyPass server={invitation.server} {...joined} />
  )
  return (
    <>
      <View style={pass ? { display: 'none' } : { flex: 1 }}>{children}</View>
      {pass}
    </>
  )
}

/** The membership that pressing Join has brought, while it is being stored and once its gym is open. */
function useJoined(invitation: HeldInvitation): Membership | undefined {
  const { arriving, account, gym } = useDeviceState()
  const invitedId = usePreview(invitation, useDevice().publicApi).data?.person.id
  const joined = (arriving ?? account)?.gyms.find(({ person }) => person.id === invitedId)
  return invitation.agreed && (arriving || joined?.gym.id === gym?.id) ? joined : undefined
}
