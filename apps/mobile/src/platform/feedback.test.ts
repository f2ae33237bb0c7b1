import { act, renderHook } from '@testing-library/react-native'
import { motor } from '../../test/hardware/motor'
import { speaker } from '../../test/hardware/speaker'
import { useFeedback } from './feedback'

test('each verdict has its own sound and vibration, and muting keeps the vibration', async () => {
  const { result } = await renderHook(useFeedback)
  await act(async () => {
    result.current('accepted', { muted: true })
    for (const verdict of ['accepted', 'duplicate', 'refused']) result.current(verdict, { muted: false })
  })
  expect(speaker.heard).toEqual(['accepted', 'duplicate', 'refused'])
  expect(motor.felt).toEqual(['success', 'success', 'warning', 'error'])
})
