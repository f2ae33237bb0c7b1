import { MINUTE } from '@gym/domain/time'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect } from 'react'
import { useAction } from '../../state/action'
import { useDevice } from '../../state/device'
import { useGym } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { paragraphs, useConfirm } from '../../ui/confirm'
import { Inline } from '../../ui/stack'
import { useSignOutWarning } from '../account/use-sign-out'

const UNLOCKED_MINUTES = 5

/** Over the scanner of a kiosk whose PIN has been given. It locks again by itself, in case staff walk away. */
export function AttendedBanner() {
  const device = useDevice()
  const { kiosk } = useGym()
  const confirm = useConfirm()
  const waiting = useSignOutWarning()
  useEffect(() => {
    const timer = setTimeout(kiosk.lock, UNLOCKED_MINUTES * MINUTE)
    return () => clearTimeout(timer)
  }, [kiosk])
  const end = useAction(async () => {
    const message = paragraphs(
      waiting,
      'This signs the device out. It cannot scan until someone signs in, which needs the server.',
    )
    const confirmed = await confirm({ title: 'End kiosk mode?', message, confirmLabel: 'Sign out' })
    // The question may have outlasted the five minutes.
    if (confirmed && kiosk.state.get().mode === 'attended') await device.signOut()
  })
  return (
    <Banner
      message={`Unlocked for ${UNLOCKED_MINUTES} minutes.`}
      action={
        <Inline wrap>
          <Button label="End kiosk mode" {...end} />
          <Button label="Lock" icon={Lock} variant="primary" onPress={kiosk.lock} />
        </Inline>
      }
    />
  )
}
