import type Koa from 'koa'
import type { Context } from '../context.ts'
import { HttpError } from './errors.ts'

/** Turns whatever was thrown into a `Problem`, and logs the request by its route: paths can hold tokens. */
export const answerErrors =
  ({ log, monitor, health }: Context): Koa.Middleware =>
  async (http, next) => {
    const started = performance.now()
    let failure: unknown
    try {
      await next()
    } catch (error) {
      if (!(error instanceof HttpError)) failure = error
      const refusal =
        error instanceof HttpError ? error : new HttpError(500, 'failed', 'The server could not do that.')
      http.set(refusal.headers)
      http.status = refusal.status
      http.body = refusal.body
    }
    const { method, status } = http
    const line = { method, route: http.routerPath, status, ms: Math.round(performance.now() - started) }
    if (!failure) return log[status < 400 ? 'debug' : 'info'](line, 'Request')
    health.noteFailure(failure)
    log.error({ ...line, err: failure }, 'Request failed')
    const pushed = http.request.body as { scans?: { mode?: unknown }[] } | undefined
    monitor.report(failure, { route: http.routerPath, role: http.state.role, mode: pushed?.scans?.[0]?.mode })
  }
