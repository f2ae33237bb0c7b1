import { act, screen, waitFor, within } from '@testing-library/react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { heldSession } from '../../../tests/support/sessions.ts'
import { expectUploaded, press, serverForTests, signIn } from './at-the-gym'
import { moveApp } from './hardware/app-state'
import { network } from './hardware/network'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const server = serverForTests()
const setTime = (time) => server.setTime(Date.parse(`${time}+01:00`))
const expectGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull())
const expectFigure = (label, figure) => waitFor(() => within(screen.getByLabelText(label)).getByText(figure))

test('at midnight the Dashboard’s Today starts again, and offline it does not keep yesterday’s', async () => {
  const gym = await testGym(server)
  await gym.push([gym.scan(await gym.add('Mia Member'))])
  await signIn(server, gym.owner)
  await expectFigure('Today', '1')
  await setTime('2027-01-07T00:00:05')
  await expectFigure('Today', '0')
  await expectFigure('This week', '1')

  await act(async () => network.setConnected(false))
  await setTime('2027-01-08T00:00:05')
  await screen.findByText('This needs a connection')
})

test('offline, My pass drops a freeze at the midnight that ends it, and History starts a new week', async () => {
  const gym = await testGym(server)
  const mia = await gym.join('Mia Member')
  await gym.push([gym.scan(mia)])
  await gym.change(mia, { freezes: [{ from: '2027-01-07', to: '2027-01-09' }] })
  await setTime('2027-01-09T23:00:00')
  await signIn(server, mia)
  await press('History', 'tab')
  await expectFigure('This week', '1')
  await press('My pass', 'tab')
  await screen.findByText('Membership inactive.')
  await act(async () => network.setConnected(false))
  await setTime('2027-01-10T00:00:05')
  await expectGone('Membership inactive.')

  await press('History', 'tab')
  await setTime('2027-01-11T00:00:05')
  await expectFigure('This week', '0')
})

test('on returning to the foreground, Trends has the session that finished meanwhile', async () => {
  const gym = await testGym(server)
  const tara = await gym.join('Tara Trainer', 'trainer')
  await heldSession(gym, '2027-01-06', [await gym.add('Mia')], { by: tara, start: '09:00', end: '09:05' })
  await signIn(server, tara)
  await press('Sessions', 'tab')
  await screen.findByText('1 of 10')
  await press('Trends', 'tab')
  await screen.findByText('No finished sessions yet')
  await act(async () => moveApp('background'))
  await setTime('2027-01-06T09:06:00')
  await act(async () => moveApp('active'))
  await screen.findByText('Attendance rate by week')
})

test('the gym picker has the name that the last sync brought, offline too', async () => {
  const gym = await testGym(server)
  await signIn(server, await gym.join('Mia Member'))
  await expectUploaded()
  await gym.owner.patch(gym.path, { name: 'South Studio' })
  await screen.findByText('Member at South Studio')
  await act(async () => network.setConnected(false))
  await press(/Switch gym/)
  await screen.findByText('Your gyms')
  await screen.findByText('South Studio')
})
