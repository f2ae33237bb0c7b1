import type { Account } from '@gym/domain/api/auth'
import type { InvitePreview } from '@gym/domain/api/invites'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useDevice, useDeviceState } from '../../state/device'
import type { HeldInvitation } from '../../state/invitation'
import { useMonitor } from '../../state/monitor'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { describeFailure } from '../../ui/failure'
import { Loading } from '../../ui/loading'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useSignOut } from '../account/use-sign-out'
import { DeadLink } from './dead-link'
import { isFor } from './pasted-link'
import { isDeadLink } from './use-preview'

interface JoinAsAccountProps {
  invitation: HeldInvitation
  preview: InvitePreview | null
  account: Account
  onJoined(): Promise<void>
}

export function JoinAsAccount({ invitation, preview, account, onJoined }: JoinAsAccountProps) {
  const device = useDevice()
  const monitor = useMonitor()
  const { server } = useDeviceState()
  const signOut = useSignOut()
  const accept = useMutation({
    mutationFn: () => device.acceptInvite(invitation.token).then(onJoined),
    onError: monitor.report,
  })
  const { mutate, error } = accept

  const present = account.gyms.find(({ gym }) => gym.id === preview?.gym.id)?.person
  const obstacle =
    server && !isFor(server, invitation)
      ? `This device is signed in to ${server}. The invitation needs an account on its own server.`
      : present && `This account is already ${present.name} at this gym.`
  // Accepting a dead link joins nobody: it opens the gym for the account that used it.
  const needsNoPress = !obstacle && (invitation.agreed === true || preview === null)
  useEffect(() => {
    if (needsNoPress) mutate()
  }, [needsNoPress, mutate])

  if (needsNoPress && !error) return <Loading />
  const isDead = isDeadLink(error)
  return (
    <Stack>
      {isDead ? (
        <DeadLink />
      ) : (
        accept.isError && <Banner tone="bad" message={describeFailure(error).message} />
      )}
      {obstacle ? <Banner tone="warn" message={obstacle} /> : null}
      <Text>You are signed in as {account.email ?? account.name}.</Text>
      {!obstacle && !isDead && (
        <Button
          label={preview ? 'Join' : 'Try again'}
          variant="primary"
          busy={accept.isPending}
          onPress={() => mutate()}
        />
      )}
      <Button label="Use another account" {...signOut} />
    </Stack>
  )
}
