import { ignoreServerFailure } from '@gym/client/errors'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { JoinScreen } from '../features/join/join-screen'
import { WelcomeLayout } from '../navigation/welcome-layout'
import { watchNetwork } from '../platform/network'
import { useDevice, useDeviceState } from '../state/device'
import { useInvitation } from '../state/invitation'
import { describeFailure } from '../ui/failure'
import { QueryState } from '../ui/query-state'
import { useToast } from '../ui/toast'
import { NAVIGATORS } from './navigators-code'
import { WithEarlyPass } from './with-early-pass'

/** An invitation, or else the screens that fit the device's state. */
export function OnDevice() {
  const { gym } = useDeviceState()
  const { invitation } = useInvitation()
  const navigators = useQuery(NAVIGATORS)
  useCatchingUp()

  // No link leads out of a kiosk.
  const isKiosk = gym && gym.kiosk.state.get().mode !== 'off'
  if (invitation && !isKiosk) {
    return (
      <WithEarlyPass invitation={invitation}>
        <WelcomeLayout>
          <JoinScreen key={invitation.token} invitation={invitation} />
        </WelcomeLayout>
      </WithEarlyPass>
    )
  }
  return <QueryState query={navigators}>{({ Navigators }) => <Navigators />}</QueryState>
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
