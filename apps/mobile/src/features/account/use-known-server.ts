import { serverAddress } from '../../platform/server-address'
import { useDeviceState } from '../../state/device'

/** The address to use before anyone has signed in. Empty on a phone that has never been given one. */
export function useKnownServer(): string {
  const { server: lastServer } = useDeviceState()
  return serverAddress ?? lastServer ?? ''
}
