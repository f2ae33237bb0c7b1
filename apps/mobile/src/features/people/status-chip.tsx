import { inactiveReason, type InactiveReason, type Standing } from '@gym/domain/person'
import { useGym, useGymState } from '../../state/gym'
import { Chip, type ChipProps } from '../../ui/chip'
import { STATUS_LABELS } from './labels'

const CHIPS: Record<InactiveReason | 'active', ChipProps> = {
  active: { label: STATUS_LABELS.active, tone: 'good' },
  suspended: { label: STATUS_LABELS.suspended, tone: 'bad' },
  expired: { label: STATUS_LABELS.expired, tone: 'warn' },
  ended: { label: STATUS_LABELS.expired, tone: 'warn' },
  frozen: { label: 'Frozen' },
}

/** What the door would say today, which an end date or a freeze can make differ from the stored status. */
export function StatusChip({ person }: { person: Standing }) {
  const today = useGymState().calendar.dayOf(useGym().now())
  return <Chip {...CHIPS[inactiveReason(person, today) ?? 'active']} />
}
