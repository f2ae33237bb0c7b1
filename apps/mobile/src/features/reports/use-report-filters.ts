import type { DayRange } from '@gym/domain/days'
import { useNavigate, useParams, type ReportParams } from '../../navigation/routes'
import { useGymState } from '../../state/gym'
import { useToday } from '../../state/today'
import { PERIODS, type Period } from './periods'

export interface ReportFilters {
  period: Period | 'custom'
  /** What a report's endpoints take. */
  query: DayRange & { personId?: string }
  sessionId?: string
  /** Whether Hours lists each shift, and not each person. */
  perShift: boolean
  /** Whether Conflicts lists those of any day that wait, and not the period's. */
  waiting: boolean
  change(params: ReportParams): void
}

/** The filters live in the address, so a report outlasts a reload and can be linked to. */
export function useReportFilters(): ReportFilters {
  const { gym } = useGymState()
  const today = useToday()
  const { period: named = 'month', from, to, personId, sessionId, per, by } = useParams('Reports') ?? {}
  const period = Object.hasOwn(PERIODS, named) ? (named as Period) : 'month'
  const range = from && to ? { from, to } : PERIODS[period].rangeOf(today, gym.weekStartsOn)
  return {
    period: from && to ? 'custom' : period,
    query: { ...range, personId },
    sessionId,
    perShift: per === 'shift',
    waiting: by !== 'period',
    change: useNavigate().setParams,
  }
}
