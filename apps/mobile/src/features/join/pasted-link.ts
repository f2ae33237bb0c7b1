import { NotPossible } from '@gym/client/errors'
import { parseServerAddress } from '@gym/client/server-address'
import { parseInvitation, type Invitation } from '../../state/invitation'

export const isFor = (address: string, { server }: Invitation): boolean =>
  parseServerAddress(server) === parseServerAddress(address)

/** A token is a secret of the server that made it, and is sent to no other. */
export function readPasted(link: string, address: string): Invitation {
  const invitation = parseInvitation(link)
  if (!invitation) throw new NotPossible('That is not an invitation link. Paste the whole link.')
  if (!isFor(address, invitation)) {
    throw new NotPossible(`This invitation is for ${invitation.server}. Sign in there to use it.`)
  }
  return invitation
}
