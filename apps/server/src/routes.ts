import { accountRoutes } from './auth/account-routes.ts'
import { providerRoutes } from './auth/provider-routes.ts'
import { authRoutes } from './auth/routes.ts'
import { cardRoutes } from './cards/routes.ts'
import { exportRoute } from './export/export-gym.ts'
import { lockToScanningRoute } from './gyms/lock-to-scanning.ts'
import { gymRoutes } from './gyms/routes.ts'
import { scannerRoutes } from './gyms/scanner-routes.ts'
import type { Route } from './http/route.ts'
import { importRoutes } from './import/routes.ts'
import { linkedAccountRoutes } from './invites/account-routes.ts'
import { bulkInviteRoutes } from './invites/bulk-routes.ts'
import { inviteRoutes } from './invites/routes.ts'
import { logoRoutes } from './logos/routes.ts'
import { reportFaultRoute } from './monitoring/routes.ts'
import { bulkRoutes } from './people/bulk-routes.ts'
import { peopleRoutes } from './people/routes.ts'
import { photoRoutes } from './photos/routes.ts'
import { reportRoutes } from './reports/routes.ts'
import { reviewConflictRoute } from './scans/review-conflict.ts'
import { sessionRoutes } from './sessions/routes.ts'
import { shiftRoutes } from './shifts/routes.ts'
import { pullRoute } from './sync/pull.ts'
import { pushRoute } from './sync/push.ts'

export const ROUTES: readonly Route[] = [
  ...authRoutes,
  ...accountRoutes,
  ...providerRoutes,
  ...cardRoutes,
  exportRoute,
  ...gymRoutes,
  ...importRoutes,
  ...scannerRoutes,
  ...inviteRoutes,
  ...bulkInviteRoutes,
  ...linkedAccountRoutes,
  lockToScanningRoute,
  ...logoRoutes,
  reportFaultRoute,
  ...peopleRoutes,
  ...photoRoutes,
  ...bulkRoutes,
  ...reportRoutes,
  reviewConflictRoute,
  ...sessionRoutes,
  ...shiftRoutes,
  pullRoute,
  pushRoute,
]
