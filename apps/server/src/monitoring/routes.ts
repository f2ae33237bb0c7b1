import { reportFault } from '@gym/domain/api/faults'
import { route } from '../http/route.ts'

/** The browser app's content security policy lets it speak to this server alone. */
export const reportFaultRoute = route(reportFault, async ({ body, http }, { monitor, rateLimits }) => {
  await rateLimits.faults.spend(http.ip)
  monitor.relay(body)
})
