import { getConflicts, reviewConflict } from '@gym/domain/api/conflicts'
import { listScans, type ListedScan } from '@gym/domain/api/reports'
import { whoWasScanned } from '@gym/domain/report-words'
import type { Review } from '@gym/domain/scan'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym } from '../../state/gym'
import { Button } from '../../ui/button'
import { Segmented } from '../../ui/segmented'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useLayout } from '../../ui/use-layout'
import { causeOf, effectsOf, kindOf } from './describe-conflict'
import { FilterBar } from './filter-bar'
import { PagedReport } from './paged-report'
import { useReportFilters } from './use-report-filters'

const VIEWS = [
  { value: true, label: 'Waiting' },
  { value: false, label: 'By period' },
]

export function ConflictsReport() {
  const format = useFormat()
  const { wide } = useLayout()
  const { query, sessionId, waiting, change } = useReportFilters()
  const filters = { ...query, sessionId, list: 'conflicts' as const }
  return (
    <>
      <Stack align={wide ? 'flex-start' : undefined}>
        <Segmented
          label="Conflicts to show"
          options={VIEWS}
          value={waiting}
          onChange={(on) => change({ by: on ? undefined : 'period' })}
        />
      </Stack>
      {!waiting && <FilterBar bySession />}
      <PagedReport
        label="Conflicts"
        filters={{ ...filters, waiting }}
        read={({ call }, after) =>
          waiting
            ? call(getConflicts, { query: { after } })
            : call(listScans, { query: { ...filters, after } })
        }
        empty={{
          title: 'No conflicts',
          message:
            'If an offline scanner lets in someone who was inactive, the scan waits here and counts once you approve it.',
        }}
        row={(scan) => ({
          title: whoWasScanned(scan),
          subtitle: `${kindOf(scan)} · ${format.dateTime(scan.scannedAt)}\n${causeOf(scan)}`,
          below: (
            <Stack gap="sm" style={{ flexShrink: 1 }}>
              <Lines lines={effectsOf(scan)} />
              <Decision key={scan.id} scan={scan} />
            </Stack>
          ),
        })}
        columns={[
          { title: 'Time', width: 140, cell: ({ scannedAt }) => format.dateTime(scannedAt) },
          { title: 'Name', cell: whoWasScanned },
          { title: 'Scan', flex: 1.6, cell: (scan) => <Lines lines={[kindOf(scan), causeOf(scan)]} /> },
          { title: 'Effect', flex: 1.8, cell: (scan) => <Lines lines={effectsOf(scan)} /> },
          {
            title: 'Decision',
            width: 240,
            numeric: true,
            cell: (scan) => <Decision key={scan.id} scan={scan} />,
          },
        ]}
      />
    </>
  )
}

function Lines({ lines }: { lines: string[] }) {
  return (
    <Text variant="small" style={{ flexShrink: 1 }}>
      {lines.join('\n')}
    </Text>
  )
}

/** A decision can be reversed. */
function Decision({ scan }: { scan: ListedScan }) {
  const gym = useGym()
  const decide = (review: Review) => () =>
    gym.call(reviewConflict, { params: { scanId: scan.id }, body: { review } })
  const [dismiss, approve] = [useAction(decide('dismissed')), useAction(decide('approved'))]
  return (
    <Inline>
      {scan.review !== 'approved' && <Button label="Approve" {...approve} />}
      {scan.review !== 'dismissed' && <Button label="Dismiss" {...dismiss} />}
    </Inline>
  )
}
