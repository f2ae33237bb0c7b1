import type { Device } from '@gym/client/device'
import { NotPossible } from '@gym/client/errors'
import { parseServerAddress } from '@gym/client/server-address'
import { serverAddress } from '../../platform/server-address'
import type { Invitation } from '../../state/invitation'

/** A token is a secret of the server that made it, and is sent to no other. */
export async function accept(device: Device, { token, server }: Invitation): Promise<void> {
  if (server && parseServerAddress(server) !== (serverAddress ?? device.state.get().server)) {
    throw new NotPossible(`This invitation is for ${server}. Sign out, and sign in there.`)
  }
  await device.acceptInvite(token)
}
