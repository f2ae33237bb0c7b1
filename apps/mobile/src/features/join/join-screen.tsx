import type { InvitePreview } from '@gym/domain/api/invites'
import { useIsMutating } from '@tanstack/react-query'
import { useEffect } from 'react'
import { View } from 'react-native'
import { showAddress } from '../../platform/address-bar'
import { serverAddress } from '../../platform/server-address'
import { useDevice, useDeviceState } from '../../state/device'
import { useInvitation, type HeldInvitation } from '../../state/invitation'
import { useOffers } from '../../state/offers'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { GymBand } from '../../ui/gym-band'
import { Loading } from '../../ui/loading'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { radius } from '../../ui/theme'
import { RETURNING } from '../account/use-provider-sign-in'
import { ROLE_LABELS } from '../people/labels'
import { DeadLink } from './dead-link'
import { JoinAsAccount } from './join-as-account'
import { JoinForm } from './join-form'
import { logoUrlOf } from './logo-url'
import { useOwnLink } from './use-own-link'
import { usePreview } from './use-preview'

/** All that lies between an invitation link and the pass. */
export function JoinScreen({ invitation }: { invitation: HeldInvitation }) {
  const { token, server } = invitation
  const { account } = useDeviceState()
  const { clear } = useInvitation()
  const query = usePreview(invitation, useDevice().publicApi)
  const offers = useOffers(server)
  const { isOwn, leave } = useOwnLink(token, query.data?.person.id)
  const isSigningIn = useIsMutating({ mutationKey: RETURNING }) > 0
  useEffect(() => showAddress(`/join/${token}`), [token])

  if (isOwn || isSigningIn) return <Loading />
  return (
    <Screen
      title="Invitation"
      // A phone has no address bar to say where the password goes.
      subtitle={serverAddress ? undefined : server}
      width="narrow"
    >
      <QueryState query={query}>
        {(preview) => (
          <>
            {preview && <Invitee server={server} {...preview} />}
            {!preview && !account && <DeadLink />}
            {account ? (
              <JoinAsAccount invitation={invitation} preview={preview} account={account} onJoined={leave} />
            ) : (
              <JoinForm
                key={preview?.person.id}
                invitation={invitation}
                preview={preview}
                provider={offers?.provider}
                onDead={query.refetch}
              />
            )}
          </>
        )}
      </QueryState>
      {!query.isPending && (
        <Button label={query.data === null ? 'Close' : 'Not now'} variant="quiet" onPress={clear} />
      )}
    </Screen>
  )
}

function Invitee({ server, gym, person }: InvitePreview & { server: string }) {
  return (
    <View>
      <GymBand gym={gym} logoUri={logoUrlOf(server, gym)} size="large" style={{ borderRadius: radius }} />
      <Facts facts={{ For: person.name, Role: ROLE_LABELS[person.role] }} />
    </View>
  )
}
