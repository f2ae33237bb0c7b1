import type { Device } from '@gym/client/device'
import { NotPossible } from '@gym/client/errors'
import { parseServerAddress } from '@gym/client/server-address'
import { serverAddress } from '../../platform/server-address'
import { parseInvitation, type Invitation } from '../../state/invitation'

export function readPasted(link: string): Invitation {
  const invitation = parseInvitation(link)
  if (!invitation) throw new NotPossible('That is not an invitation link. Paste the whole link.')
  return invitation
}

/** A token is a secret of the server that made it, and is sent to no other. */
export function tokenFor(address: string, { token, server }: Invitation): string {
  if (server && parseServerAddress(server) !== parseServerAddress(address)) {
    throw new NotPossible(`This invitation is for ${server}. Sign in there to use it.`)
  }
  return token
}

export const accept = async (device: Device, invitation: Invitation): Promise<void> =>
  device.acceptInvite(tokenFor(serverAddress ?? device.state.get().server ?? '', invitation))
