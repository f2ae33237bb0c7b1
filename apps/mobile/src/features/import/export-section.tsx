import { exportGym } from '@gym/domain/api/imports'
import { useAction } from '../../state/action'
import { csvDecimal, useDownload } from '../../state/download'
import { useGym, useGymState } from '../../state/gym'
import { Button } from '../../ui/button'
import { Section } from '../../ui/section'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'

export function ExportButton() {
  const { now } = useGym()
  const { calendar } = useGymState()
  const download = useDownload()
  const save = useAction(() =>
    download(`gym-data-${calendar.dayOf(now())}.zip`, exportGym, { query: { decimal: csvDecimal() } }),
  )
  return <Button label="Export all data" {...save} />
}

export function ExportSection() {
  return (
    <Section title="Your data">
      <Text color="muted">
        People, scans, sessions, shifts and changes as spreadsheets, and photos, in one zip file. It is not
        encrypted, so keep it somewhere safe.
      </Text>
      <Inline>
        <ExportButton />
      </Inline>
    </Section>
  )
}
