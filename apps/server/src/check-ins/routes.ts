import { getCheckInCounts } from '@gym/domain/api/check-ins'
import { route } from '../http/route.ts'
import { countByDay } from './counts.ts'

export const checkInRoutes = [
  route(getCheckInCounts, async ({ caller: { gym }, query }, context) => ({
    days: await countByDay(context, gym.id, context.calendarOf(gym), query),
  })),
]
