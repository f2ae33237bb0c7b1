import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { App } from '../src/app'
import { camera } from './hardware/camera'
import { display } from './hardware/display'
import { network } from './hardware/network'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
configure({ asyncUtilTimeout: Number(process.env.APP_TIMEOUT ?? 60_000) })

const folder = mkdtempSync(join(tmpdir(), 'gym-app-test-'))
const server = { url: '', process: null }

beforeAll(async () => {
  const env = {
    PORT: '0',
    GYM_DATA_DIR: join(folder, 'data'),
    GYM_KEY_FILE: join(folder, 'key'),
    GYM_LOG_LEVEL: 'error',
  }
  server.process = spawn(process.execPath, ['../server/src/cli/main.ts', 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const [output] = await once(server.process.stdout, 'data')
  server.url = /http\S+/.exec(output)[0]
})

// The real server answers when it likes, which no act() can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))

afterAll(async () => {
  server.process.kill()
  await once(server.process, 'exit')
  rmSync(folder, { recursive: true })
})

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

async function signIn({ email, password }) {
  await render(<App />)
  await fill('Server address', server.url)
  await fill('E-mail', email)
  await fill('Password', password)
  await press('Sign in')
}

async function openScanner(account) {
  await signIn(account)
  await press('Settings', 'tab')
  await screen.findByText('0 pending')
  await waitFor(() => expect(screen.queryByText('Not yet')).toBeNull())
  await press('Scanner', 'tab')
}

async function scan(code, signal, text) {
  await waitFor(() => expect(camera.isRunning()).toBe(true))
  await act(async () => camera.show(code))
  await waitFor(() => within(screen.getByTestId(`verdict-${signal}`)).getByText(text))
}

async function frontDesk() {
  const gym = await testGym(server)
  const day = (offset) => new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10)
  const [mia, staff] = [await gym.join('Mia Member'), await gym.join('Sam Staff', 'staff')]
  return { gym, mia, staff, counted: () => gym.checkIns(day(-1), day(1)) }
}

async function expectUploaded() {
  await press('Settings', 'tab')
  await screen.findByText('0 pending')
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
  await signIn(gym.owner)
  await press('People', 'tab')
  await screen.findByText('Mia Member')
  await press('Scanner', 'tab')
  await scan(mia.code, 'accepted', 'Mia Member')
  await press('Dashboard', 'tab')
  expect(await within(await screen.findByLabelText('Today')).findByText('1')).toBeTruthy()
})

test('check 3: four minutes later it is amber, and the count stays', async () => {
  const { gym, mia, staff, counted } = await frontDesk()
  await gym.push([gym.scan(mia, { scannedAt: new Date(Date.now() - 4 * 60_000).toISOString() })])
  await openScanner(staff)
  await scan(mia.code, 'duplicate', /Already scanned at/)
  await expectUploaded()
  expect(await counted()).toBe(1)
})

test('check 4: a suspended member is red, and is not counted', async () => {
  const { gym, mia, staff, counted } = await frontDesk()
  await gym.change(mia, { status: 'suspended' })
  await openScanner(staff)
  await scan(mia.code, 'refused', /inactive/)
  await expectUploaded()
  expect(await counted()).toBe(0)
})

test('check 5: a reissued pass is refused as old, junk as invalid, and the new pass is green', async () => {
  const { gym, mia, staff } = await frontDesk()
  const { code } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  await openScanner(staff)
  await scan(mia.code, 'refused', 'Old pass – reissued')
  await scan('https://example.com', 'refused', 'Not a valid pass')
  await scan(code, 'accepted', 'Mia Member')
})

test('check 6: three scans in airplane mode wait, then upload', async () => {
  const { gym, staff, counted } = await frontDesk()
  const members = [await gym.add('Ada'), await gym.add('Ben'), await gym.add('Cleo')]
  await openScanner(staff)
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

test('check 10: without the camera there is a prompt, and manual lookup works', async () => {
  const { staff, counted } = await frontDesk()
  camera.permission = 'denied'
  await openScanner(staff)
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
  await signIn(mia)
  await screen.findByLabelText('Your pass')
  await waitFor(() => expect(display.level()).toBe(1))
  await press('History', 'tab')
  await screen.findByText('Check-in')
  await waitFor(() => expect(display.level()).toBe(0.4))
})
