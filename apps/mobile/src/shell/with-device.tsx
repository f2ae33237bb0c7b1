import { openDevice, type Device } from '@gym/client/device'
import AppWindow from 'lucide-react-native/icons/app-window'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState, type ReactNode } from 'react'
import { createPorts } from '../platform/ports'
import { useTabLock } from '../platform/tab-lock'
import { DeviceContext } from '../state/device'
import { Button } from '../ui/button'
import { EmptyState } from '../ui/empty-state'
import { Loading } from '../ui/loading'

const SLOW_AFTER_MILLISECONDS = 500

/** Opens the device's encrypted storage, and shows its children once that is done. */
export function WithDevice({ children }: { children: ReactNode }) {
  const { elsewhere, takeOver } = useTabLock()
  const [opened, setOpened] = useState<Device | Error | null>(null)

  useEffect(() => {
    const opening = createPorts().then(openDevice)
    opening.then(setOpened, (error: Error) => setOpened(new Error(error.message)))
    return () => void opening.then((device) => device.close()).catch(() => {})
  }, [])

  if (elsewhere) {
    return (
      <EmptyState
        icon={AppWindow}
        title="Open in another tab"
        message="The app runs in one tab at a time."
        action={<Button label="Use here" variant="primary" onPress={takeOver} />}
      />
    )
  }
  if (opened instanceof Error) {
    return <EmptyState icon={Lock} title="This device's storage did not open" message={opened.message} />
  }
  return opened ? <DeviceContext value={opened}>{children}</DeviceContext> : <LoadingIfSlow />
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
