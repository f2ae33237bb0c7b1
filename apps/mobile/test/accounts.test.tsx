import { fork } from 'node:child_process'
import { once } from 'node:events'
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'
import { testGym } from '../../../tests/support/gym.ts'
import { sentryReceiver } from '../../../tests/support/sentry.ts'
import { App } from '../src/app'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
configure({ asyncUtilTimeout: 60_000 })

const world = {}

beforeAll(async () => {
  world.sentry = await sentryReceiver()
  world.process = fork('../../tests/support/server-with-provider.ts', { env: world.sentry.env, silent: true })
  world.url = (await once(world.process, 'message'))[0]
})

beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))

afterAll(async () => {
  world.process.disconnect()
  await once(world.process, 'exit')
  world.sentry.stop()
})

test('a phone signs in through the system browser, and reports a crash with no name or pass', async () => {
  const gym = await testGym(world)
  const trainer = await gym.add('Mia Moreno', { role: 'trainer' })
  const { url: link } = await gym.owner.post(`${gym.path}/people/${trainer.id}/invite`)
  openAuthSessionAsync.mockImplementation(async (page, returnTo) => {
    world.process.send(page)
    const [url] = await once(world.process, 'message')
    return url.startsWith(returnTo) ? { type: 'success', url } : { type: 'dismiss' }
  })
  const uncaught = jest.fn()
  ErrorUtils.setGlobalHandler(uncaught)

  await render(<App />)
  await fireEvent.changeText(await screen.findByLabelText('Server address'), world.url)
  await fireEvent.press(await screen.findByRole('button', { name: 'Continue with Club ID' }))
  await fireEvent.changeText(await screen.findByLabelText('Invitation link'), link)
  await fireEvent.press(await screen.findByRole('button', { name: 'Open invitation' }))
  await fireEvent.press(await screen.findByRole('button', { name: 'Join' }))
  await screen.findByText('Look up by name')

  await waitFor(() => expect(ErrorUtils.getGlobalHandler()).not.toBe(uncaught))
  ErrorUtils.getGlobalHandler()(new RangeError(`${trainer.name} has ${trainer.code}`), true)
  await waitFor(() => expect(world.sentry.events).toHaveLength(1))
  const [{ tags, level, exception }] = world.sentry.events
  expect(tags).toEqual({ role: 'trainer', mode: 'entry', app: Platform.OS })
  expect([level, exception.values[0].type]).toEqual(['fatal', 'RangeError'])
  expect(world.sentry.raw).not.toMatch(/Mia|GA1/)
})
