import { extname } from 'node:path'
import { send } from '@koa/send'
import type Koa from 'koa'

/** Expo puts a hash of the content in these files' names. */
const HASHED = /^\/(_expo\/static|assets)\//

/** Serves the browser app's files, and its page for every address that a browser navigates to. */
export const serveWebApp =
  (root: string): Koa.Middleware =>
  async (http, next) => {
    const isPage = !extname(http.path)
    const isForTheApp = !isPage || http.path === '/' || http.get('Accept').includes('text/html')
    if (!['GET', 'HEAD'].includes(http.method) || !isForTheApp) return next()
    http.set('Cache-Control', HASHED.test(http.path) ? 'public, max-age=31536000, immutable' : 'no-cache')
    http.vary('Accept-Encoding')
    await send(http, isPage ? '/index.html' : http.path, { root }).catch((error: { status?: number }) => {
      if (!error.status || error.status >= 500) throw error
      http.remove('Cache-Control')
      http.remove('Content-Encoding')
    })
    if (!http.body) await next()
  }
