import { isStale } from '@gym/client/gym/gym-state'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { usePendingCount } from '../../state/device'
import { useGym, useSyncStatus } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Chip } from '../../ui/chip'

export function OfflineChip() {
  const { offline } = useSyncStatus()
  const pending = usePendingCount()
  return offline && <Chip tone="warn" icon={CloudOff} label={`Offline – ${pending} pending`} />
}

export function StaleBanner() {
  const { now } = useGym()
  if (!isStale(useSyncStatus(), now())) return null
  return (
    <Banner
      tone="warn"
      message="Last synced over 24 hours ago."
      detail="Scanning still works. Connect to get recent changes."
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
