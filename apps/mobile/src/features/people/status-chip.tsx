import { statusOn, type Cover, type DayStatus } from '@gym/domain/person'
import { useToday } from '../../state/today'
import { Chip } from '../../ui/chip'
import type { Tone } from '../../ui/theme'
import { STATUS_LABELS } from './labels'

const TONES: Record<DayStatus, Tone> = {
  active: 'good',
  suspended: 'bad',
  expired: 'warn',
  frozen: 'neutral',
}

export const DayStatusChip = ({ status }: { status: DayStatus }) => (
  <Chip label={STATUS_LABELS[status]} tone={TONES[status]} />
)

/** What the door would say today. */
export function StatusChip({ person }: { person: Cover }) {
  return <DayStatusChip status={statusOn(person, useToday())} />
}
