import { renderHook, waitFor } from '@testing-library/react-native'
import { moveApp } from '../../test/hardware/app-state'
import { display } from '../../test/hardware/display'
import { useFullBrightness } from './brightness'

const showPass = () => renderHook(useFullBrightness, { initialProps: true })
const levelBecomes = (level) => waitFor(() => expect(display.level()).toBe(level), { timeout: 30_000 })

test('the pass is shown at full brightness, and the member’s own level returns afterwards', async () => {
  const pass = await showPass()
  await levelBecomes(1)
  expect(display.wakeLocks.size).toBe(1)

  await pass.rerender(false)
  await levelBecomes(0.4)
  expect(display.windowLevel).toBeNull()
  expect(display.wakeLocks.size).toBe(0)
})

test('leaving the app restores the brightness, and a level chosen meanwhile is the one kept', async () => {
  const pass = await showPass()
  await levelBecomes(1)
  moveApp('background')
  await levelBecomes(0.4)

  display.systemLevel = 0.7
  moveApp('active')
  await levelBecomes(1)
  await pass.unmount()
  await levelBecomes(0.7)
})

test('flicking between apps never leaves the phone at full brightness', async () => {
  const pass = await showPass()
  for (const state of ['active', 'inactive', 'active', 'active']) moveApp(state)
  await levelBecomes(1)
  await pass.unmount()
  await levelBecomes(0.4)
})
