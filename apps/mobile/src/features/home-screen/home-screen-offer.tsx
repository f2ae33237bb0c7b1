import SquarePlus from 'lucide-react-native/icons/square-plus'
import { useHomeScreenRoute, type HomeScreenRoute } from '../../platform/home-screen'
import { useAction } from '../../state/action'
import { useDevice, useDeviceState } from '../../state/device'
import { useGym } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'

const steps: Record<HomeScreenRoute, string> = {
  // Apple gives a Home Screen app storage of its own.
  share: 'Tap Share, then Add to Home Screen. Open it from there and sign in once more.',
  menu: 'Open the browser’s menu, then tap Add to Home screen.',
}

export function HomeScreenOffer() {
  const device = useDevice()
  const route = useHomeScreenRoute()
  const isPrivateWindow = useGym().storage === 'temporary'
  const isDeclined = useDeviceState().preferences.homeScreenDeclined === true
  const decline = useAction(() => device.setPreference('homeScreenDeclined', true))
  if (!route || isPrivateWindow || isDeclined) return null
  return (
    <Banner
      icon={SquarePlus}
      message="Keep your pass on your Home Screen"
      detail={`The browser may forget your pass if you stay away for a while. ${steps[route]}`}
      action={<Button label="No thanks" variant="quiet" {...decline} />}
    />
  )
}
