import { logoUriOf } from '@gym/client/gym/logo-cache'
import { useIsFocused } from '@react-navigation/native'
import { useFullBrightness } from '../../platform/brightness'
import { useGymState } from '../../state/gym'
import { useToday } from '../../state/today'
import { HomeScreenOffer } from '../home-screen/home-screen-offer'
import { useHousehold } from './household'
import { PassScreen } from './pass-screen'

export function MyPassScreen() {
  const state = useGymState()
  const household = useHousehold()
  const today = useToday()
  useFullBrightness(useIsFocused())
  return (
    <PassScreen gym={state.gym} logoUri={logoUriOf(state)} household={household} today={today}>
      <HomeScreenOffer />
    </PassScreen>
  )
}
