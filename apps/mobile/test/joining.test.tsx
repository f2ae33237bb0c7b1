import { render, screen } from '@testing-library/react-native'
import { PASSWORD } from '../../../tests/support/api.ts'
import { testGym } from '../../../tests/support/gym.ts'
import { App } from '../src/app'
import { fill, press, serverForTests } from './at-the-gym'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const server = serverForTests()

test('a phone has no Back to leave an invitation by, so it can be put aside without joining', async () => {
  const gym = await testGym(server)
  const sam = await gym.add('Sam Spouse')
  const { url } = await gym.owner.post(`${gym.path}/people/${sam.id}/invite`)
  await render(<App />)
  await fill('Server address', url)
  await press('Open invitation')
  await screen.findByText('Sam Spouse')
  await press('Not now')
  await screen.findByLabelText('Server address')
})

test('a link pasted into a new phone names the gym and its server, and a password leads to the pass', async () => {
  const gym = await testGym(server)
  const mia = await gym.add('Mia Moreno', { email: 'mia@example.com' })
  const { url } = await gym.owner.post(`${gym.path}/people/${mia.id}/invite`)
  await render(<App />)
  await fill('Server address', url)
  await press('Open invitation')
  for (const text of ['North Studio', 'Mia Moreno', server.url]) await screen.findByText(text)
  await fill('Password', PASSWORD)
  await press('Join')
  await screen.findByLabelText('Your pass')
  const { account } = await gym.owner.get(`${gym.path}/people/${mia.id}/account`)
  expect(account.email).toBe('mia@example.com')
})
