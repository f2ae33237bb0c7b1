import type { Scan } from '@gym/domain/api/records'
import { METHOD_NAMES, OUTCOME_NAMES, REASON_MESSAGES } from '@gym/domain/messages'
import type { Format } from '../../state/format'
import type { RowProps } from '../../ui/row'

const MODES = { entry: 'Check-in', session: 'Session', shift: 'Shift scan' }

export const describeScan = (
  { mode, sessionTitle, scannedAt, method, reason, outcome }: Scan,
  format: Format,
): RowProps => ({
  title: sessionTitle ?? MODES[mode],
  subtitle: [
    format.date(scannedAt),
    method !== 'pass' && METHOD_NAMES[method],
    reason ? REASON_MESSAGES[reason] : outcome !== 'counted' && OUTCOME_NAMES[outcome],
  ]
    .filter(Boolean)
    .join(' · '),
  value: format.time(scannedAt),
})
