import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym, useSyncStatus } from '../../state/gym'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { Section } from '../../ui/section'
import { RejectedUploads } from './rejected-uploads'

export function SyncSection() {
  const { sync, outbox } = useGym()
  const { pending, rejected, lastSyncAt, offline } = useSyncStatus()
  const format = useFormat()
  const syncNow = useAction(() => outbox.retryRejected().then(sync.now))
  return (
    <Section title="Sync">
      <Facts
        facts={{
          Server: offline ? 'Offline' : 'Connected',
          Uploads: `${pending} pending`,
          'Last sync': lastSyncAt ? format.dateTime(lastSyncAt) : 'Not yet',
        }}
      />
      {rejected > 0 && <RejectedUploads count={rejected} />}
      <Button label="Sync now" variant="primary" {...syncNow} />
    </Section>
  )
}
