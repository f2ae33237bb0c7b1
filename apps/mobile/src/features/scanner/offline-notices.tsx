import { isStale } from '@gym/client/gym/gym-state'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { usePendingCount } from '../../state/device'
import { useGym, useSyncStatus } from '../../state/gym'
import { Banner } from '../../ui/banner'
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
