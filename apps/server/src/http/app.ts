import Koa from 'koa'
import compress from 'koa-compress'
import type { Context } from '../context.ts'
import { ROUTES } from '../routes.ts'
import { answerErrors } from './answer-errors.ts'
import { createApiRouter } from './api-router.ts'
import { notFound } from './errors.ts'
import { describeApi } from './openapi.ts'
import { requireTls } from './require-tls.ts'
import { securityHeaders } from './security-headers.ts'
import { serveWebApp } from './web-app.ts'
import { inWriteLanes } from './write-lanes.ts'

export function createApp(context: Context): Koa {
  const { GYM_BEHIND_TLS_PROXY, GYM_WEB_DIR } = context.settings
  // Only the last forwarded address is the proxy's own word; the rest came from the client.
  const app = new Koa({ proxy: GYM_BEHIND_TLS_PROXY, maxIpsCount: 1 })
  app.on('error', (error: unknown) => context.log.warn({ err: error }, 'An answer was cut short'))

  const router = createApiRouter(context, inWriteLanes(ROUTES))
  let description: object | undefined
  router.get('/openapi.json', (http) => {
    http.body = description ??= describeApi(ROUTES.map(({ endpoint }) => endpoint))
  })

  app.use(securityHeaders)
  app.use(compress({ threshold: 4096, gzip: { level: 1 }, br: false, zstd: false, deflate: false }))
  app.use(answerErrors(context))
  if (GYM_BEHIND_TLS_PROXY) app.use(requireTls)
  app.use(router.routes())
  if (GYM_WEB_DIR) app.use(serveWebApp(GYM_WEB_DIR))
  app.use(() => {
    throw notFound('That address')
  })
  return app
}
