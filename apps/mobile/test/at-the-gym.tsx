import { fork } from 'node:child_process'
import { once } from 'node:events'
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { OPENING } from '../../../tests/support/clock.ts'
import { App } from '../src/app'
import { camera } from './hardware/camera'

configure({ asyncUtilTimeout: Number(process.env.APP_TIMEOUT ?? 60_000) })

export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

/** Starts a real server for this test file. Each test begins at `OPENING`, on its clock and on the phone's. */
export function serverForTests() {
  const realNow = Date.now
  let child
  let ahead = 0
  const server = {
    url: '',
    async setTime(time) {
      child.send(time)
      await once(child, 'message')
      ahead = time - realNow()
    },
  }

  beforeAll(async () => {
    child = fork('../../tests/support/server-with-clock.ts', { env: {} })
    ;[server.url] = await once(child, 'message')
    Date.now = () => realNow() + ahead
  })
  beforeEach(async () => {
    // The real server answers when it likes, which no act() can wrap.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false
    await server.setTime(Date.parse(OPENING))
  })
  afterAll(async () => {
    Date.now = realNow
    child.disconnect()
    await once(child, 'exit')
  })
  return Object.assign(server, {
    clock: { iso: (offset = 0) => new Date(Date.now() + offset).toISOString() },
  })
}

export async function signIn(server, { email, password }) {
  await render(<App />)
  await fill('Server address', server.url)
  await fill('E-mail', email)
  await fill('Password', password)
  await press('Sign in')
}

export async function expectUploaded() {
  // A role with more than five screens has Settings under More.
  await press(/Settings|More/, 'tab')
  if (screen.queryByRole('tab', { name: 'More' })) await press(/Settings/)
  await screen.findByText('0 pending')
}

export async function openScanner(server, account) {
  await signIn(server, account)
  await expectUploaded()
  await waitFor(() => expect(screen.queryByText('Not yet')).toBeNull())
  await press('Scanner', 'tab')
}

export async function scan(code, signal, text) {
  await waitFor(() => expect(camera.isRunning()).toBe(true))
  await act(async () => camera.show(code))
  await waitFor(() => within(screen.getByTestId(`verdict-${signal}`)).getByText(text))
}
