import { getCheckInCounts } from '@gym/domain/api/check-ins'
import { route } from '../http/route.ts'
import { countByDay } from './counts.ts'
import { dashboardRoute } from './dashboard.ts'

export const checkInRoutes = [
  dashboardRoute,

  route(getCheckInCounts, async ({ caller: { gym }, query }, context) => ({
    days: await countByDay(context, gym.id, context.calendarOf(gym), query),
  })),
]
