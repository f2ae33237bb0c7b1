import { moveApp } from '../../test/hardware/app-state'
import { network } from '../../test/hardware/network'
import { watchNetwork } from './network'

test('the app hears of each lost connection, reconnection and return, and probes only the gym’s server', () => {
  const heard = []
  const stop = watchNetwork('https://gym.example', (online) => heard.push(online))
  network.setConnected(false)
  network.setConnected(true)
  moveApp('background')
  moveApp('active')
  stop()
  network.setConnected(false)
  moveApp('active')

  expect(heard).toEqual([false, true, true])
  expect(network.probedUrl).toBe('https://gym.example/health')
})
