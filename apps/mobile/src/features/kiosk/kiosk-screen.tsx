import { kioskPin } from '@gym/domain/api/kiosk'
import { SECOND } from '@gym/domain/time'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState } from 'react'
import { z } from 'zod'
import { useBackButtonOff } from '../../platform/back-button'
import { useKeepAwake } from '../../platform/keep-awake'
import { useGym, useGymState } from '../../state/gym'
import { Dialog } from '../../ui/dialog'
import { Form } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { useForm } from '../../ui/form/use-form'
import { IconButton } from '../../ui/icon-button'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { space } from '../../ui/theme'
import { OfflineChip, StaleBanner } from '../scanner/offline-notices'
import { useScanning } from '../scanner/use-scanning'
import { Viewfinder } from '../scanner/viewfinder'

/** Someone who opens the PIN dialog and walks away must not hold up the next member. */
const ASKED_FOR = 30 * SECOND

export function KioskScreen() {
  const { gym } = useGymState()
  const [asking, setAsking] = useState(false)
  const { onCode, overlay } = useScanning(asking ? null : { mode: 'entry' }, { typing: false })
  useKeepAwake(true)
  useBackButtonOff()
  useEffect(() => {
    if (!asking) return
    const timer = setTimeout(() => setAsking(false), ASKED_FOR)
    return () => clearTimeout(timer)
  }, [asking])

  return (
    <Screen
      title={gym.name}
      scroll={false}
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
      {asking && <PinDialog onClose={() => setAsking(false)} />}
      {overlay}
    </Screen>
  )
}

const fields = z.object({ pin: kioskPin })

function PinDialog({ onClose }: { onClose(): void }) {
  const { kiosk } = useGym()
  const form = useForm(fields, { pin: '' })
  const unlock = ({ pin }: z.output<typeof fields>): Promise<void> =>
    kiosk.unlock(pin).finally(() => form.resetField('pin'))
  return (
    <Dialog title="Leave kiosk" onClose={onClose}>
      <Form form={form} onSubmit={unlock} submitLabel="Unlock" guard={false}>
        <TextField control={form.control} name="pin" kind="pin" label="Staff PIN" autoFocus />
      </Form>
    </Dialog>
  )
}
