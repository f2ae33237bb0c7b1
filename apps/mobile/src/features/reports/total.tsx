import { useFormat } from '../../state/format'
import { Chip } from '../../ui/chip'
import { DoubleRule } from '../../ui/double-rule'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { space } from '../../ui/theme'
import { useReportFilters } from './use-report-filters'

/** The foot of a report, which also spells out the days that it covers. */
export function Total({ value, warning }: { value: string; warning?: string }) {
  const format = useFormat()
  const { from, to } = useReportFilters().query
  return (
    <Stack gap="xs" role="group" aria-label="Total" style={{ paddingBottom: space.sm }}>
      <DoubleRule />
      <Inline wrap align="baseline">
        <Text variant="heading">Total</Text>
        <Text variant="small" color="muted" style={{ flexGrow: 1 }}>
          {from === to ? format.shortDay(from) : `${format.shortDay(from)} – ${format.shortDay(to)}`}
        </Text>
        {warning && <Chip tone="warn" label={warning} />}
        <Text strong tabular>
          {value}
        </Text>
      </Inline>
    </Stack>
  )
}
