import { logoUriOf } from '@gym/client/gym/logo-cache'
import { MINUTE } from '@gym/domain/time'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState } from 'react'
import { useBackButtonOff } from '../../platform/back-button'
import { useGym, useGymState } from '../../state/gym'
import { Dialog, KeepingKeyboard } from '../../ui/dialog'
import { GymBand } from '../../ui/gym-band'
import { IconButton } from '../../ui/icon-button'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { radius, space } from '../../ui/theme'
import { OfflineChip, StaleBanner } from '../scanner/offline-notices'
import { useScanning } from '../scanner/use-scanning'
import { Viewfinder } from '../scanner/viewfinder'
import { PinPad } from './pin-pad'

/** Someone who opens the PIN dialog and walks away must not leave it over the camera's picture. */
const ASKED_FOR = MINUTE

export function KioskScreen() {
  const state = useGymState()
  const { gym } = state
  const { kiosk } = useGym()
  const [asking, setAsking] = useState(false)
  const { onCode, overlay } = useScanning({ mode: 'entry' }, { active: true, typing: false })
  useBackButtonOff()
  useEffect(() => {
    if (!asking) return
    const timer = setTimeout(() => setAsking(false), ASKED_FOR)
    return () => clearTimeout(timer)
  }, [asking])

  return (
    <>
      <Screen
        title={gym.name}
        masthead={
          gym.colour || gym.logo ? (
            <GymBand
              isTitle
              gym={gym}
              logoUri={logoUriOf(state)}
              size="large"
              style={{ borderRadius: radius }}
            />
          ) : null
        }
        filled
        actions={
          <>
            <OfflineChip />
            <IconButton icon={Lock} label="Leave kiosk" onPress={() => setAsking(true)} />
          </>
        }
        footer={
          <Text variant="verdict" align="center" style={{ paddingVertical: space.md }}>
            Show your pass
          </Text>
        }
      >
        <StaleBanner />
        <Viewfinder
          active
          unattended
          onCode={onCode}
          otherwise="Use the scanner beside this screen, or ask a member of staff."
        />
      </Screen>
      {asking && (
        <KeepingKeyboard value>
          <Dialog title="Leave kiosk" onClose={() => setAsking(false)}>
            <PinPad prompt="Enter the staff PIN" submitLabel="Unlock" onSubmit={kiosk.unlock} />
          </Dialog>
        </KeepingKeyboard>
      )}
      {overlay}
    </>
  )
}
