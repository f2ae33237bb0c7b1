import type { Scan } from '@gym/domain/api/records'
import { REASON_MESSAGES } from '@gym/domain/messages'
import type { Format } from '../../state/format'
import type { RowProps } from '../../ui/row'

const MODES = { entry: 'Check-in', session: 'Session', shift: 'Shift scan' }
const OUTCOMES = {
  counted: '',
  duplicate: 'Duplicate',
  refused: 'Refused',
  conflict: 'Conflict, not counted',
  undone: 'Undone',
}

export const describeScan = (
  { mode, sessionTitle, scannedAt, reason, outcome }: Scan,
  format: Format,
): RowProps => ({
  title: sessionTitle ?? MODES[mode],
  subtitle: [format.date(scannedAt), reason ? REASON_MESSAGES[reason] : OUTCOMES[outcome]]
    .filter(Boolean)
    .join(' · '),
  value: format.time(scannedAt),
})
