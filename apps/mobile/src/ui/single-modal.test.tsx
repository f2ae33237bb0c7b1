import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { Platform } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Button } from './button'
import { ConfirmProvider, useConfirm } from './confirm'
import { Dialog } from './dialog'
import { DiscardGuard } from './form/discard-guard'
import { Select } from './select'

const Stack = createNativeStackNavigator()
const navigation = createNavigationContainerRef()
const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 780 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
}
const STAFF = [...'ABCDEFGHIJKL'].map((letter) => ({ value: letter, label: `Coach ${letter}` }))

function Hours() {
  const [open, setOpen] = useState('correct')
  const [coach, setCoach] = useState(null)
  const confirm = useConfirm()
  const remove = () => void confirm({ title: 'Remove it?', message: 'For good.', confirmLabel: 'Yes' })
  if (open === 'add') return <Dialog key="add" title="Add shift" onClose={() => setOpen(null)} />
  return (
    open && (
      <Dialog title="Correct shift" onClose={() => setOpen(null)}>
        <DiscardGuard unsaved />
        <Select label="Coach" options={STAFF} value={coach} onChange={setCoach} />
        <Button label="Remove" onPress={remove} />
        <Button label="Add another" onPress={() => setOpen('add')} />
      </Dialog>
    )
  )
}

const Other = () => <Dialog title="Elsewhere" onClose={() => {}} />
const modals = () => screen.container.queryAll(({ type }) => type === 'Modal')
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }))
const settle = () => act(() => jest.runOnlyPendingTimersAsync())
/** Android stacks its dialogs' windows without harm. */
const FOR_TWO_DIALOGS = Platform.OS === 'ios' ? 1 : 2

beforeAll(() => jest.useFakeTimers())
beforeEach(async () => {
  await render(
    <SafeAreaProvider initialMetrics={metrics}>
      <ConfirmProvider>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Hours" component={Hours} />
            <Stack.Screen name="Other" component={Other} />
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    </SafeAreaProvider>,
  )
  await settle()
})

test('Discard closes two dialogs, but on iOS only one Modal', async () => {
  await act(async () => void modals()[0].props.onRequestClose())
  expect(modals()).toHaveLength(FOR_TWO_DIALOGS)
  await press('Discard')
  await settle()
  expect(modals()).toHaveLength(0)
})

test('a question from outside a dialog is shown over it', async () => {
  await press('Remove')
  expect(modals()).toHaveLength(FOR_TWO_DIALOGS)
  await press('Yes')
  expect(screen.queryByText('Remove it?')).toBeNull()
  expect(screen.getByText('Correct shift')).toBeOnTheScreen()
})

test('a picker over a dialog can be searched and chosen from', async () => {
  await press(/^Coach/)
  expect(modals()).toHaveLength(FOR_TWO_DIALOGS)
  await fireEvent.changeText(screen.getByRole('searchbox'), 'coach k')
  expect(screen.getAllByRole('radio')).toHaveLength(1)
  await press('Coach K', 'radio')
  expect(screen.getByRole('button', { name: /Coach K/ })).toBeOnTheScreen()
})

test('on iOS a dialog that follows another waits until that is gone', async () => {
  await press('Add another')
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1)
  await settle()
  expect(screen.getByText('Add shift')).toBeOnTheScreen()
})

test('a dialog on a screen that was left does not hide the next one', async () => {
  await act(async () => navigation.navigate('Other'))
  await settle()
  expect(screen.getByText('Elsewhere')).toBeOnTheScreen()
})
