import { ignoreServerFailure } from '@gym/client/errors'
import { useEffect } from 'react'
import { JoinScreen } from '../features/join/join-screen'
import { ScreenStack, type StackLayoutProps } from '../navigation/screen-stack'
import { CHOOSING_GYM, SIGNED_OUT } from '../navigation/screens'
import { WelcomeLayout } from '../navigation/welcome-layout'
import { watchNetwork } from '../platform/network'
import { useDevice, useDeviceState } from '../state/device'
import { GymContext } from '../state/gym'
import { useInvitation } from '../state/invitation'
import { describeFailure } from '../ui/failure'
import { useToast } from '../ui/toast'
import { InGym } from './in-gym'

const withCover = (props: StackLayoutProps) => <WelcomeLayout {...props} />

/** Chooses the screens that fit the device's state. */
export function OnDevice() {
  const { account, gym } = useDeviceState()
  const { invitation } = useInvitation()
  useCatchingUp()

  // No link leads out of a kiosk.
  const isKiosk = gym && gym.kiosk.state.get().mode !== 'off'
  if (invitation && !isKiosk) {
    return (
      <WelcomeLayout>
        <JoinScreen key={invitation.token} invitation={invitation} />
      </WelcomeLayout>
    )
  }
  if (!account) return <ScreenStack key="signed-out" screens={SIGNED_OUT} layout={withCover} />
  if (!gym) return <ScreenStack key="choosing" screens={CHOOSING_GYM} layout={withCover} />
  return (
    <GymContext key={gym.id} value={gym}>
      <InGym />
    </GymContext>
  )
}

/** Tries the server at the start, at the gym picker, on every change of network and on each return to the foreground. */
function useCatchingUp(): void {
  const device = useDevice()
  const toast = useToast()
  const { server, account, gym } = useDeviceState()
  const isChoosing = gym === null
  const userId = account?.userId

  useEffect(() => {
    if (!server || !userId) return
    const report = (error: unknown): void => toast(describeFailure(error).message, 'bad')
    const refresh = (): void => void device.refreshAccount().catch(ignoreServerFailure).catch(report)
    refresh()
    const stops = [
      device.onFault(report),
      device.keepUploading(),
      watchNetwork(server, (online) => {
        device.state.get().gym?.sync.wake()
        if (online) refresh()
      }),
    ]
    return () => stops.forEach((stop) => stop())
  }, [device, server, userId, isChoosing, toast])
}
