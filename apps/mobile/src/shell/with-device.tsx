import { openDevice, type Device } from '@gym/client/device'
import { reloadAppAsync } from 'expo'
import AppWindow from 'lucide-react-native/icons/app-window'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState, type ReactNode } from 'react'
import { keepPass, replacePicture } from '../platform/kept-pass'
import { createPorts } from '../platform/ports'
import { useTabLock } from '../platform/tab-lock'
import { DeviceContext } from '../state/device'
import { Button } from '../ui/button'
import { EmptyState } from '../ui/empty-state'
import { Loading } from '../ui/loading'
import { WithoutDevice } from './without-device'

const SLOW_AFTER_MILLISECONDS = 500

/** Opens the device's encrypted storage, and shows its children once that is done. */
export function WithDevice({ children }: { children: ReactNode }) {
  const { hasWaited, takeOver } = useTabLock()
  const [opened, setOpened] = useState<Device | Error | null>(null)
  const device = opened instanceof Error ? null : opened

  useEffect(() => {
    const opening = createPorts().then(openDevice)
    opening.then(setOpened, (error: Error) => setOpened(new Error(error.message)))
    return () => void opening.then((device) => device.close()).catch(() => {})
  }, [])
  useEffect(() => (device ? keepPass(device) : undefined), [device])
  useEffect(() => (device ? replacePicture() : undefined), [device])

  if (hasWaited && !opened) {
    return (
      <WithoutDevice>
        <EmptyState
          icon={AppWindow}
          title="Open in another tab"
          message="This part of the app runs in one tab at a time. If it does not move here, close the other tab."
          action={<Button label="Use here" variant="primary" onPress={takeOver} />}
        />
      </WithoutDevice>
    )
  }
  if (opened instanceof Error) {
    return (
      <WithoutDevice>
        <EmptyState
          icon={Lock}
          title="This device's storage did not open"
          message={opened.message}
          action={<Button label="Try again" variant="primary" onPress={() => void reloadAppAsync()} />}
        />
      </WithoutDevice>
    )
  }
  return device ? <DeviceContext value={device}>{children}</DeviceContext> : <LoadingIfSlow />
}

/** Most starts are over before a spinner could be seen, and drawing one would only delay them. */
function LoadingIfSlow() {
  const [isSlow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [])
  return isSlow && <Loading />
}
