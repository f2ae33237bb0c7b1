import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym, useSyncStatus } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Facts } from '../../ui/facts'
import { Row } from '../../ui/row'
import { Section } from '../../ui/section'

const LISTED = 50

export function SyncSection() {
  const { sync, outbox } = useGym()
  const { pending, rejected, lastSyncAt, offline } = useSyncStatus()
  const format = useFormat()
  const refused = useLocalQuery(['rejected', rejected], () => outbox.rejected())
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
      {rejected > 0 && (
        <Banner
          tone="warn"
          message={`The server rejected ${rejected}.`}
          detail="They are kept here. Sync now tries them again."
        />
      )}
      {refused.data?.slice(-LISTED).map(({ position, madeAt, problem }) => (
        <Row key={position} title={format.dateTime(madeAt)} subtitle={problem ?? undefined} />
      ))}
      <Button label="Sync now" variant="primary" {...syncNow} />
    </Section>
  )
}
