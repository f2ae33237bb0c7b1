import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useInvitation } from '../../state/invitation'
import { Button } from '../../ui/button'
import { Screen } from '../../ui/screen'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useSignOut } from '../account/use-sign-out'
import { accept } from './invitation'

export function JoinScreen() {
  const device = useDevice()
  const { account } = useDeviceState()
  const { invitation, clear } = useInvitation()
  const join = useAction(async () => invitation && accept(device, invitation).then(clear))
  const signOut = useSignOut()
  return (
    <Screen title="Invitation" width="narrow">
      <Text>Join the gym as {account?.email ?? account?.name}, and your pass appears here.</Text>
      <Stack gap="sm">
        <Button label="Accept invitation" variant="primary" {...join} />
        <Button label="Use another account" {...signOut} />
        <Button label="Not now" variant="quiet" onPress={clear} />
      </Stack>
    </Screen>
  )
}
