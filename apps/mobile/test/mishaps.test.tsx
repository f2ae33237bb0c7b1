import { act, render, screen, waitFor } from '@testing-library/react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { App } from '../src/app'
import { openScanner, press, scan, serverForTests, signIn } from './at-the-gym'
import { network } from './hardware/network'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const DAY = 86_400_000
const server = serverForTests()

test('a queue that comes too late is listed as rejected, and goes up once its owner is staff again', async () => {
  const gym = await testGym(server)
  const [mia, sam] = [await gym.add('Mia Member'), await gym.join('Sam Staff', 'staff')]
  await openScanner(server, sam)
  await act(async () => network.setConnected(false))
  await scan(mia.code, 'accepted', 'Mia Member')
  // The owner is not in airplane mode.
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(globalThis.nodeNetworking.fetch)
  await gym.change(sam, { status: 'suspended' })
  await server.setTime(Date.now() + 8 * DAY)
  await act(async () => network.setConnected(true))
  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Scanner' })).toBeNull())
  await press('Settings', 'tab')
  await screen.findByText('The server rejected 1.')
  await screen.findByText('Entry scan')

  await gym.change(sam, { status: 'active' })
  await press('Scanner', 'tab')
  await screen.findByText('Settings lists which, and why.')
  await press('Settings', 'tab')
  await screen.findByText('Entry scan of Mia Member')
  await press('Sync now')
  await waitFor(async () => expect(await gym.checkIns()).toBe(1))
  expect(screen.queryByText('The server rejected 1.')).toBeNull()
})

test('a scanner that has not synced for over a day warns, and still lets people in', async () => {
  const gym = await testGym(server)
  const mia = await gym.add('Mia Member')
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await act(async () => network.setConnected(false))
  await server.setTime(Date.now() + DAY + 60_000)
  await scan(mia.code, 'accepted', 'Mia Member')
  await screen.findByText('Last synced over 24 hours ago.')
})

test('a member who starts the app in airplane mode sees their pass', async () => {
  const gym = await testGym(server)
  await signIn(server, await gym.join('Mia Member'))
  await screen.findByLabelText('Your pass')
  await screen.unmount()
  network.setConnected(false)
  await render(<App />)
  await screen.findByLabelText('Your pass')
})
