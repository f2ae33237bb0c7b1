import { useAction } from '../../state/action'
import { useDevice, usePendingCount } from '../../state/device'
import { useFormat } from '../../state/format'
import { useSyncStatus } from '../../state/gym'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { OUTAGE_LABELS } from '../../ui/failure'
import { Section } from '../../ui/section'
import { WaitingElsewhere } from '../waiting/waiting-elsewhere'
import { RejectedUploads } from './rejected-uploads'

export function SyncSection() {
  const device = useDevice()
  const pending = usePendingCount()
  const { rejected, lastSyncAt, outage } = useSyncStatus()
  const format = useFormat()
  const syncNow = useAction(device.syncNow)
  return (
    <Section title="Sync">
      <Facts
        facts={{
          Server: outage ? OUTAGE_LABELS[outage] : 'Connected',
          Uploads: `${pending} pending`,
          'Last sync': lastSyncAt ? format.dateTime(lastSyncAt) : 'Not yet',
        }}
      />
      <WaitingElsewhere />
      {rejected > 0 && <RejectedUploads count={rejected} />}
      <Button label="Sync now" variant="primary" {...syncNow} />
    </Section>
  )
}
