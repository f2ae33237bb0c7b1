import { ScreenStack, type StackLayoutProps } from '../navigation/screen-stack'
import { CHOOSING_GYM, SIGNED_OUT } from '../navigation/screens'
import { WelcomeLayout } from '../navigation/welcome-layout'
import { useDeviceState } from '../state/device'
import { GymContext } from '../state/gym'
import { InGym } from './in-gym'

export { EarlyPass } from './early-pass'
export { PassAlone } from './pass-alone'

const withCover = (props: StackLayoutProps) => <WelcomeLayout {...props} />

/** Chooses the screens that fit the device's state. */
export function Navigators() {
  const { account, gym } = useDeviceState()
  if (!account) return <ScreenStack key="signed-out" screens={SIGNED_OUT} layout={withCover} />
  if (!gym) return <ScreenStack key="choosing" screens={CHOOSING_GYM} layout={withCover} />
  return (
    <GymContext key={gym.id} value={gym}>
      <InGym />
    </GymContext>
  )
}
