import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { keysFor } from '../../../tests/support/keyboards.ts'
import { expectUploaded, fill, openScanner, press, scan, serverForTests } from './at-the-gym'
import { camera } from './hardware/camera'
import { display } from './hardware/display'
import { keyboard } from './hardware/keyboard'
import { network } from './hardware/network'

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

const server = serverForTests()

async function type(text, signal, words) {
  await waitFor(() => expect(keyboard.isHeard()).toBe(true))
  await act(async () => keysFor(text, { computer: 'french', capsLock: true }).forEach(keyboard.press))
  await waitFor(() => within(screen.getByTestId(`verdict-${signal}`)).getByText(words))
}

test('a hardware scanner is heard offline, and again after a dialog has had the keyboard', async () => {
  const gym = await testGym(server)
  const [mia, ben] = [
    await gym.add('Mia', { tag: '0013748911' }),
    await gym.add('Ben', { status: 'expired' }),
  ]
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await act(async () => network.setConnected(false))

  await type(`${ben.code}\n`, 'refused', 'Ben')
  await press('Let in anyway')
  await fireEvent(await screen.findByLabelText('Reason'), 'focus')
  await fill('Reason', ben.code)
  await press('Let in')
  await screen.findByText('That is a pass. Give a reason')
  expect(keyboard.isHeard()).toBe(false)
  await press('Paid at the desk')
  await press('Let in')
  await type(`${mia.tag}\n`, 'accepted', 'Key tag')

  await act(async () => network.setConnected(true))
  await expectUploaded()
  expect(await gym.checkIns()).toBe(2)
})

test('a kiosk faces the member, stays awake, shows first names and keeps the Back button', async () => {
  const gym = await testGym(server)
  const mia = await gym.add('Mia Marchetti')
  const listenToBack = jest.spyOn(BackHandler, 'addEventListener')
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await press('Kiosk mode')
  for (const key of [...'2580', 'Next']) await press(key)
  await screen.findByText('4 to 8 digits')
  for (const key of [...'2580', 'Start']) await press(key)

  await screen.findByText('Show your pass')
  await scan(mia.code, 'accepted', 'Mia')
  expect(screen.getByTestId('camera').props.facing).toBe('front')
  expect(display.wakeLocks.size).toBeGreaterThan(0)
  expect(screen.queryByRole('tab')).toBeNull()
  expect(listenToBack.mock.calls.some(([, handle]) => handle())).toBe(true)
})

test('a hardware scanner is heard under the photo and PIN dialogs, which open no window of their own', async () => {
  const gym = await testGym(server)
  const members = [await gym.add('Mia'), await gym.add('Ben'), await gym.add('Ada')]
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await type(`${members[0].code}\n`, 'accepted', 'Mia')
  for (const [index, opener] of ['Photo of Mia', 'Kiosk mode'].entries()) {
    const { code, name } = members[index + 1]
    await press(opener)
    await screen.findByRole('button', { name: 'Close' })
    expect(screen.container.queryAll((node) => node.type === 'Modal')).toEqual([])
    await type(`${code}\n`, 'accepted', name)
    await press('Close')
  }
})

test('a hardware scanner is heard under Let in anyway, and under the question that ends a kiosk', async () => {
  const gym = await testGym(server)
  const [mia, ada] = [await gym.add('Mia'), await gym.add('Ada')]
  const ben = await gym.add('Ben', { status: 'suspended' })
  const windows = () => screen.container.queryAll((node) => node.type === 'Modal')
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await type(`${ben.code}\n`, 'refused', 'Ben')
  await press('Let in anyway')
  await screen.findByText('Let Ben in anyway?')
  expect(windows()).toEqual([])
  await type(`${mia.code}\n`, 'accepted', 'Mia')
  await press('Close')

  await press('Kiosk mode')
  for (const key of [...'2580', 'Next']) await press(key)
  await screen.findByText('4 to 8 digits')
  for (const key of [...'2580', 'Start']) await press(key)
  await screen.findByText('Show your pass')
  for (const key of ['Leave kiosk', ...'2580', 'Unlock', 'End kiosk mode']) await press(key)
  await screen.findByText('End kiosk mode?')
  expect(windows()).toEqual([])
  await type(`${ada.code}\n`, 'accepted', 'Ada')
})

test("a drink's barcode does not turn a green into red", async () => {
  const gym = await testGym(server)
  const [mia, ben] = [await gym.add('Mia'), await gym.add('Ben')]
  await openScanner(server, await gym.join('Sam Staff', 'staff'))
  await waitFor(() => expect(camera.isRunning()).toBe(true))
  await act(async () => [mia.code, '5449000000996'].forEach(camera.show))
  await scan(ben.code, 'accepted', 'Ben')
  await expectUploaded()
  expect((await gym.pull()).scans.map(({ result }) => result)).toEqual(['accepted', 'accepted'])
})
