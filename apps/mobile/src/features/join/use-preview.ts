import { Refused } from '@gym/client/errors'
import type { Call } from '@gym/client/http'
import { previewInvite, type InvitePreview } from '@gym/domain/api/invites'
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Invitation } from '../../state/invitation'

type PublicApi = (server: string) => Call

export const isDeadLink = (error: unknown): boolean => error instanceof Refused && error.code === 'no_invite'

async function fetchPreview({ server, token }: Invitation, api: PublicApi): Promise<InvitePreview | null> {
  try {
    return await api(server)(previewInvite, { body: { token } })
  } catch (error) {
    if (isDeadLink(error)) return null
    throw error
  }
}

/** Whom the link is for, or null if it no longer works. */
export function usePreview(
  invitation: Invitation | null,
  api: PublicApi,
): UseQueryResult<InvitePreview | null> {
  return useQuery({
    queryKey: ['invitation', invitation?.server, invitation?.token],
    queryFn: invitation ? () => fetchPreview(invitation, api) : skipToken,
    // After a lost reply the link is used, and the form must stay for the second press.
    staleTime: Infinity,
  })
}
