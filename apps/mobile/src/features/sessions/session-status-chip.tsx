import type { SessionStatus } from '@gym/domain/session'
import { Chip, type ChipProps } from '../../ui/chip'

const CHIPS: Record<SessionStatus, ChipProps> = {
  scheduled: { label: 'Scheduled' },
  live: { label: 'Live', tone: 'good' },
  done: { label: 'Done' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
}

export const SessionStatusChip = ({ status }: { status: SessionStatus }) => <Chip {...CHIPS[status]} />
