import NetInfo from '@react-native-community/netinfo'
import { onForeground } from './foreground'

/**
 * Calls the listener whenever a sync is worth trying or has become pointless: the connection or the server
 * came or went, or the app returned to the foreground. Returns the way to stop.
 */
export function watchNetwork(server: string, listener: (online: boolean) => void): () => void {
  // Left alone, NetInfo asks Google, which says nothing about a server on the gym's own network.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  })
  let online = true
  const stopNetInfo = NetInfo.addEventListener((state) => {
    const next = state.isConnected !== false && state.isInternetReachable !== false
    if (next === online) return
    online = next
    listener(online)
  })
  const stopForeground = onForeground(() => listener(online))
  return () => {
    stopNetInfo()
    stopForeground()
  }
}
