import { isStale } from '@gym/client/gym/gym-state'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useAction } from '../../state/action'
import { usePendingCount } from '../../state/device'
import { useGym, useSyncStatus } from '../../state/gym'
import { useObserved } from '../../state/provided'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { OUTAGE_LABELS } from '../../ui/failure'

export function OfflineChip() {
  const { outage } = useSyncStatus()
  const pending = usePendingCount()
  return (
    outage && <Chip tone="warn" icon={CloudOff} label={`${OUTAGE_LABELS[outage]} – ${pending} pending`} />
  )
}

export function StaleBanner() {
  const { now } = useGym()
  const status = useSyncStatus()
  if (!isStale(status, now())) return null
  const advice =
    status.outage === 'server'
      ? 'The server is failing: tell whoever runs it.'
      : 'Connect to get recent changes.'
  return (
    <Banner tone="warn" message="Last synced over 24 hours ago." detail={`Scanning still works. ${advice}`} />
  )
}

export function LossBanner() {
  const { loss } = useGym()
  const dismiss = useAction(loss.dismiss)
  if (!useObserved(loss.state).isDue) return null
  return (
    <Banner
      tone="warn"
      message="This device’s data was damaged, and not all of it could be saved."
      detail="Scans and photos that had not been sent may be missing. Check recent check-ins and shifts."
      action={<Button label="Dismiss" {...dismiss} />}
    />
  )
}

export function RejectedBanner() {
  const { rejected } = useSyncStatus()
  if (rejected === 0) return null
  return (
    <Banner
      tone="warn"
      message={`The server rejected ${rejected}.`}
      detail="Settings lists which, and why."
    />
  )
}
