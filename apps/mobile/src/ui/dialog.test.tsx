import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Button } from './button'
import { Dialog } from './dialog'
import { DiscardGuard } from './form/discard-guard'
import { ToastProvider, useToast } from './toast'

const Stack = createNativeStackNavigator()
const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 780 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
}

async function openDialog(content) {
  const onClose = jest.fn()
  await render(
    <SafeAreaProvider initialMetrics={metrics}>
      <ToastProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Hours">
              {() => (
                <Dialog title="Correct shift" onClose={onClose}>
                  {content}
                </Dialog>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </SafeAreaProvider>,
  )
  await screen.findByText('Correct shift')
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal')
  return { onClose, inside: within(modal), back: () => act(async () => void modal.props.onRequestClose()) }
}

test('Back closes a dialog that has nothing unsaved', async () => {
  const { onClose, back } = await openDialog(<DiscardGuard unsaved={false} />)
  await back()
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('unsaved changes are asked about in front of the dialog', async () => {
  const { onClose, inside, back } = await openDialog(<DiscardGuard unsaved />)
  await back()
  await fireEvent.press(inside.getByRole('button', { name: 'Keep editing' }))
  expect(onClose).not.toHaveBeenCalled()
  await back()
  await fireEvent.press(inside.getByRole('button', { name: 'Discard' }))
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a failure is shown in front of the dialog, and only there', async () => {
  function Failing() {
    const toast = useToast()
    return <Button label="Send" onPress={() => toast('No connection')} />
  }
  const { inside } = await openDialog(<Failing />)
  await fireEvent.press(inside.getByRole('button', { name: 'Send' }))
  expect(screen.getAllByText('No connection')).toEqual([inside.getByText('No connection')])
})
