import type Koa from 'koa'
import { isLoopback } from '../settings.ts'
import { HttpError } from './errors.ts'

/**
 * For a server behind a proxy, which itself speaks plain HTTP. It catches a proxy that passes plain HTTP on, and a
 * port that was left open beside the proxy. Load balancers may still ask for the health of each process.
 */
export const requireTls: Koa.Middleware = (http, next) => {
  const peer = http.socket.remoteAddress?.replace('::ffff:', '') ?? ''
  const isLocal = isLoopback(peer) && isLoopback(http.ip.replace('::ffff:', '')) && isLoopback(http.hostname)
  if (http.secure || isLocal || http.path === '/health') return next()
  throw new HttpError(400, 'https_required', 'Use an https:// address. A proxy must set X-Forwarded-Proto.')
}
