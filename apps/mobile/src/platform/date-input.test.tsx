import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ModalLayersProvider } from '../ui/modal-layers'
import { DateInput } from './date-input'

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 780 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
}
const isAndroid = Platform.OS === 'android'

async function openPicker(props) {
  const picked = []
  const input = () => (
    <SafeAreaProvider initialMetrics={metrics}>
      <DateInput label="When" onChange={(value) => picked.push(value)} {...props} />
    </SafeAreaProvider>
  )
  const { promise, resolve } = Promise.withResolvers()
  const dialog = (props.mode === 'date' ? NativeDatePicker : NativeTimePicker).open
    .mockReset()
    .mockReturnValue(promise)
  const view = await render(input(), { wrapper: ModalLayersProvider })
  await fireEvent.press(screen.getByRole('button', { name: /^When/ }))
  const wheels = () => screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0]
  const turn = (timestamp) => act(async () => wheels().props.onChange({ nativeEvent: { timestamp } }))
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }))

  return {
    picked,
    dialog,
    renderAgain: () => view.rerender(input()),
    shown: () => (isAndroid ? dialog.mock.lastCall[0] : { ...wheels().props, value: wheels().props.date }),
    async choose(date) {
      const timestamp = date.getTime()
      if (isAndroid) return act(async () => resolve({ action: `${props.mode}SetAction`, timestamp }))
      await turn(timestamp)
      await press('Done')
    },
    async cancel() {
      if (isAndroid) return act(async () => resolve({ action: 'dismissedAction' }))
      await turn(0)
      await press('Close')
    },
  }
}

test('the day that is tapped is the day that is saved, late in the evening too', async () => {
  const picker = await openPicker({ mode: 'date', value: '2027-03-10' })
  expect(new Date(picker.shown().value).getDate()).toBe(10)
  await picker.choose(new Date(2027, 2, 28, 23, 30))
  expect(picker.picked).toEqual(['2027-03-28'])
})

test('a time that the phone’s own clock change skips can be picked', async () => {
  const picker = await openPicker({ mode: 'time', value: '09:00' })
  expect(picker.shown().timeZoneName).toBe('UTC')
  await picker.choose(new Date('2027-03-28T02:30:00Z'))
  expect(picker.picked).toEqual(['02:30'])
})

test('the picker starts no earlier than the first day on offer, by the phone’s calendar', async () => {
  const picker = await openPicker({ mode: 'date', value: '2027-03-01', min: '2027-03-10' })
  const first = new Date(2027, 2, 10).getTime()
  expect(picker.shown()).toMatchObject({ value: first, minimumDate: first })
  expect(picker.shown().timeZoneName).toBeUndefined()
})

test('closing the picker changes nothing', async () => {
  const picker = await openPicker({ mode: 'date', value: null })
  await picker.cancel()
  expect(picker.picked).toEqual([])
})

test('a sync that redraws the screen does not open the picker anew', async () => {
  const picker = await openPicker({ mode: 'date', value: '2027-03-10' })
  await picker.renderAgain()
  expect(picker.dialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
  await picker.choose(new Date(2027, 2, 11))
  expect(picker.picked).toEqual(['2027-03-11'])
})
