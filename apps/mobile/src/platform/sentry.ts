import { describeFault, sentryEvent, type FaultPlace } from '@gym/domain/fault'
import {
  captureException,
  close,
  init,
  nativeReleaseIntegration,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native'
import { Platform } from 'react-native'
import type { FaultReporter } from './fault-reporter-types'

export function startSentry(dsn: string, place: () => FaultPlace): FaultReporter {
  init({
    dsn,
    // Sentry's defaults record tapped text, which here is names.
    defaultIntegrations: [reactNativeErrorHandlersIntegration(), nativeReleaseIntegration()],
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    // The event is made anew, so nothing that Sentry has gathered is in it.
    beforeSend({ event_id, timestamp, release, dist, environment, exception }, { originalException }) {
      const handled = exception?.values?.at(-1)?.mechanism?.handled !== false
      const event = sentryEvent(describeFault(originalException, handled, place()), { app: Platform.OS })
      return {
        ...event,
        type: undefined,
        platform: 'javascript',
        event_id,
        timestamp,
        release,
        dist,
        environment,
      }
    },
  })
  return { report: (error) => void captureException(error), stop: () => void close() }
}
