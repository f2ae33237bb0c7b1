import { act, render, screen, waitFor, within } from '@testing-library/react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { App } from '../src/app'
import { expectUploaded, fill, openScanner, press, scan, serverForTests, signIn } from './at-the-gym'
import { camera } from './hardware/camera'
import { display } from './hardware/display'
import { network } from './hardware/network'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const MINUTE = 60_000
const server = serverForTests()

async function frontDesk() {
  const gym = await testGym(server)
  const [mia, staff] = [await gym.join('Mia Member'), await gym.join('Sam Staff', 'staff')]
  return { gym, mia, staff, counted: gym.checkIns }
}

/** A trainer's phone, scanning into a session that starts in 15 minutes. */
async function scanIntoSession(fieldsFor) {
  const gym = await testGym(server)
  const tara = await gym.join('Tara Trainer', 'trainer')
  const members = [await gym.add('Ada'), await gym.add('Ben'), await gym.add('Cleo')]
  const times = { day: '2027-01-06', start: '09:15', end: '10:00' }
  await tara.post(`${gym.path}/sessions`, { title: 'Yoga', capacity: 2, ...times, ...fieldsFor(members) })
  await openScanner(server, tara)
  await press('Sessions', 'tab')
  await press(/Yoga/)
  await press('Scan into this session')
  await screen.findByRole('radio', { name: 'Session', checked: true })
  const results = async () => {
    await expectUploaded()
    return (await gym.pull()).scans.map(({ result }) => result)
  }
  return { members, results }
}

test('check 1: a new owner lands on an empty dashboard', async () => {
  await render(<App />)
  await press(/Create account/)
  await fill('Name', 'Olga Owner')
  await fill('Server address', server.url)
  await fill('E-mail', 'olga@example.com')
  await fill('Password', 'correct horse battery')
  await press('Create account')
  await press('Create gym')
  await fill('Gym name', 'North Studio')
  await press('Create gym')
  expect(await screen.findByText('No check-ins yet.')).toBeTruthy()
})

test("check 2: a member's pass is green, and today's count rises", async () => {
  const { gym, mia } = await frontDesk()
  await signIn(server, gym.owner)
  await press('People', 'tab')
  await screen.findByText('Mia Member')
  await press('Scanner', 'tab')
  await scan(mia.code, 'accepted', 'Mia Member')
  await press('Dashboard', 'tab')
  expect(await within(await screen.findByLabelText('Today')).findByText('1')).toBeTruthy()
})

test('check 3: four minutes later it is amber, and the count stays', async () => {
  const { gym, mia, staff, counted } = await frontDesk()
  await gym.push([gym.scan(mia, { scannedAt: server.clock.iso(-4 * MINUTE) })])
  await openScanner(server, staff)
  await scan(mia.code, 'duplicate', /Already scanned at/)
  await expectUploaded()
  expect(await counted()).toBe(1)
})

test('check 4: a suspended member is red, and is not counted', async () => {
  const { gym, mia, staff, counted } = await frontDesk()
  await gym.change(mia, { status: 'suspended' })
  await openScanner(server, staff)
  await scan(mia.code, 'refused', /inactive/)
  await expectUploaded()
  expect(await counted()).toBe(0)
})

test('check 5: a reissued pass is refused as old, junk as invalid, and the new pass is green', async () => {
  const { gym, mia, staff } = await frontDesk()
  const { code } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  await openScanner(server, staff)
  await scan(mia.code, 'refused', 'Old pass – reissued')
  await scan('https://example.com', 'refused', 'Not a valid pass')
  await scan(code, 'accepted', 'Mia Member')
})

test('check 6: three scans in airplane mode wait, then upload', async () => {
  const { gym, staff, counted } = await frontDesk()
  const members = [await gym.add('Ada'), await gym.add('Ben'), await gym.add('Cleo')]
  await openScanner(server, staff)
  await act(async () => network.setConnected(false))
  for (const { code, name } of members) await scan(code, 'accepted', name)
  await screen.findByText('Offline – 3 pending')
  await press('Settings', 'tab')
  await screen.findByText('3 pending')
  expect(camera.isRunning()).toBe(false)
  await act(async () => network.setConnected(true))
  await screen.findByText('0 pending')
  expect(await counted()).toBe(3)
})

test('check 7: the third member of a session for two finds it full', async () => {
  const { members, results } = await scanIntoSession(() => ({ type: 'group' }))
  await scan(members[0].code, 'accepted', 'Ada')
  await scan(members[1].code, 'accepted', 'Ben')
  await scan(members[2].code, 'refused', 'Session full')
  expect(await results()).toEqual(['accepted', 'accepted', 'full'])
})

test('check 8: a personal session refuses a member who was not invited', async () => {
  const { members, results } = await scanIntoSession(([ada]) => ({ type: 'personal', invitedIds: [ada.id] }))
  await scan(members[1].code, 'refused', 'Not invited to this session')
  await scan(members[0].code, 'accepted', 'Ada')
  expect(await results()).toEqual(['not_invited', 'accepted'])
})

test('check 9: shift scans at 09:00 and 13:30 make 4 h 30 m this week', async () => {
  const gym = await testGym(server)
  const tara = await gym.join('Tara Trainer', 'trainer')
  await openScanner(server, tara)
  await press('Shift', 'radio')
  // Some way into each minute, since the phone's estimate of the server's time can be a little behind.
  await server.setTime(Date.parse('2027-01-06T09:00:15+01:00'))
  await scan(tara.code, 'accepted', /Clocked in at 0?9:00/)
  await server.setTime(Date.parse('2027-01-06T13:30:15+01:00'))
  await scan(tara.code, 'accepted', /Clocked out at (13|1):30/)
  await press('Shift', 'tab')
  await screen.findByText('4 h 30 m this week')
})

test('check 10: without the camera there is a prompt, and manual lookup works', async () => {
  const { staff, counted } = await frontDesk()
  camera.permission = 'denied'
  await openScanner(server, staff)
  await screen.findByText('Camera access needed')
  await screen.findByRole('button', { name: 'Open settings' })
  await press('Look up by name')
  await press(/Mia Member/)
  await screen.findByTestId('verdict-accepted')
  await expectUploaded()
  expect(await counted()).toBe(1)
})

test('check 11: the pass is at full brightness until History, which lists past check-ins', async () => {
  const { gym, mia } = await frontDesk()
  await gym.push([gym.scan(mia)])
  await signIn(server, mia)
  await screen.findByLabelText('Your pass')
  await waitFor(() => expect(display.level()).toBe(1))
  await press('History', 'tab')
  await screen.findByText('Check-in')
  await waitFor(() => expect(display.level()).toBe(0.4))
})
