import { ifOfflineSay, NotPossible } from '@gym/client/errors'
import { useState } from 'react'
import { useDevice } from '../../state/device'
import { Banner } from '../../ui/banner'
import { Dialog } from '../../ui/dialog'
import { Text } from '../../ui/text'
import { useWaitingWarning } from '../waiting/use-waiting-warning'
import { PinPad } from './pin-pad'

export function StartKioskDialog({ onClose }: { onClose(): void }) {
  const device = useDevice()
  const [chosen, setChosen] = useState<string | null>(null)
  const waiting = useWaitingWarning(
    'The upload is tried first. What is left may have to wait until the kiosk ends.',
  )

  async function submit(pin: string): Promise<void> {
    if (chosen === null) return setChosen(pin)
    if (pin !== chosen) {
      setChosen(null)
      throw new NotPossible('The two PINs differ. Start again.')
    }
    await device.startKiosk(pin).catch((cause: unknown) => {
      throw ifOfflineSay('Connect once to start the kiosk. After that it works offline.', cause)
    })
  }

  return (
    <Dialog title="Kiosk mode" onClose={onClose}>
      <Text>Members scan themselves in, and see first names only. Leaving the kiosk takes the PIN.</Text>
      <Text>From then on this device can only scan. To do more on it, you will have to sign in again.</Text>
      {waiting && <Banner tone="warn" message={waiting} />}
      <PinPad
        prompt={chosen === null ? 'Choose a staff PIN' : 'Enter it again'}
        submitLabel={chosen === null ? 'Next' : 'Start'}
        onSubmit={submit}
      />
    </Dialog>
  )
}
