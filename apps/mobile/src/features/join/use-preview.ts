import { Refused } from '@gym/client/errors'
import { previewInvite, type InvitePreview } from '@gym/domain/api/invites'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useDevice } from '../../state/device'
import type { Invitation } from '../../state/invitation'

export const isDeadLink = (error: unknown): boolean => error instanceof Refused && error.code === 'no_invite'

/** Whom the link is for, or null if it no longer works. */
export function usePreview({ server, token }: Invitation): UseQueryResult<InvitePreview | null> {
  const device = useDevice()
  return useQuery({
    queryKey: ['invitation', server, token],
    async queryFn() {
      try {
        return await device.publicApi(server)(previewInvite, { body: { token } })
      } catch (error) {
        if (isDeadLink(error)) return null
        throw error
      }
    },
    // After a lost reply the link is used, and the form must stay for the second press.
    staleTime: Infinity,
  })
}
