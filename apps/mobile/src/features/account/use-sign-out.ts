import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { useWaitingWarning } from '../waiting/use-waiting-warning'

/** For every step that ends this device's sign-in. */
export function useSignOutWarning(): string | null {
  const { account } = useDeviceState()
  return useWaitingWarning(
    `What cannot upload now stays on this device until ${account?.name} signs in here again.`,
  )
}

/** Outside a gym it asks only if something would be left behind. */
export function useSignOut(): ReturnType<typeof useAction> {
  const device = useDevice()
  const { gym } = useDeviceState()
  const confirm = useConfirm()
  const message = paragraphs(useSignOutWarning(), gym && 'Signing in again needs a connection.')
  return useAction(async () => {
    if (!message || (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })))
      await device.signOut()
  })
}
