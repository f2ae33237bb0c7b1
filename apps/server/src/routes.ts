import { authRoutes } from './auth/routes.ts'
import { cardRoutes } from './cards/routes.ts'
import { checkInRoutes } from './check-ins/routes.ts'
import { gymRoutes } from './gyms/routes.ts'
import type { Route } from './http/route.ts'
import { inviteRoutes } from './invites/routes.ts'
import { peopleRoutes } from './people/routes.ts'
import { conflictRoutes } from './scans/conflict-routes.ts'
import { sessionRoutes } from './sessions/routes.ts'
import { shiftRoutes } from './shifts/routes.ts'
import { pullRoute } from './sync/pull.ts'
import { pushRoute } from './sync/push.ts'

export const ROUTES: readonly Route[] = [
  ...authRoutes,
  ...cardRoutes,
  ...checkInRoutes,
  ...gymRoutes,
  ...inviteRoutes,
  ...peopleRoutes,
  ...conflictRoutes,
  ...sessionRoutes,
  ...shiftRoutes,
  pullRoute,
  pushRoute,
]
