// Stands in for NetInfo. While disconnected, setup.ts also makes fetch fail.
type Listener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void

const listeners = new Set<Listener>()
const state = () => ({ isConnected: network.connected, isInternetReachable: network.connected })

export const network = {
  connected: true,
  probedUrl: undefined as string | undefined,
  setConnected(connected: boolean): void {
    network.connected = connected
    listeners.forEach((listener) => listener(state()))
  },
  reset(): void {
    listeners.clear()
    Object.assign(network, { connected: true, probedUrl: undefined })
  },
}

export default {
  configure({ reachabilityUrl }: { reachabilityUrl: string }) {
    // As in NetInfo, configuring drops every earlier listener.
    listeners.clear()
    network.probedUrl = reachabilityUrl
  },
  addEventListener(listener: Listener) {
    listeners.add(listener)
    listener(state())
    return () => listeners.delete(listener)
  },
}
