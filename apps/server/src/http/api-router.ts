import type { Endpoint } from '@gym/domain/api/endpoint'
import { id } from '@gym/domain/api/fields'
import Router, { type RouterContext } from '@koa/router'
import { z } from 'zod'
import type { Context } from '../context.ts'
import { admitAccount, admitToGym } from './access.ts'
import { parse, signedOut } from './errors.ts'
import { readBody } from './read-body.ts'
import type { Download, Route } from './route.ts'

const pathIds = z.record(z.string(), id)
const namesGym = z.object({ gymId: id })

export function createApiRouter(context: Context, routes: readonly Route[]): Router {
  const router = new Router()
  for (const { endpoint, handle } of routes) {
    router.register(endpoint.path, [endpoint.method], async (http) => {
      http.set('Cache-Control', 'no-store')
      const request = await admit(context, endpoint, http)
      answer(http, endpoint, await handle(request as never, context))
    })
  }
  return router
}

/** Checks the token, then the caller's right, then the input, so that strangers learn and cost the least. */
async function admit(context: Context, endpoint: Endpoint, http: RouterContext): Promise<object> {
  const deviceId = endpoint.access === 'public' ? null : await bearerDevice(context, http)
  if (deviceId) await context.rateLimits.deviceRequests.spend(deviceId)
  const params = parse(pathIds, http.params, 'path')

  let body: unknown
  let caller
  if (deviceId && endpoint.access === 'account') {
    caller = await admitAccount(context, endpoint, deviceId)
  } else if (deviceId) {
    if (!params.id) body = await readBody(http, endpoint)
    const gymId = params.id ?? parse(namesGym, body ?? http.query, 'body').gymId
    caller = await admitToGym(context, endpoint, deviceId, gymId)
    http.state.role = caller.role
  }
  body ??= await readBody(http, endpoint)

  return {
    http,
    caller,
    params,
    query: endpoint.query && parse(endpoint.query, http.query, 'query'),
    body: endpoint.body ? parse(endpoint.body, body, 'body') : body,
  }
}

async function bearerDevice({ accessTokens }: Context, http: RouterContext): Promise<string> {
  const token = /^Bearer (\S+)$/i.exec(http.get('Authorization'))?.[1]
  const deviceId = token && (await accessTokens.deviceOf(token))
  if (!deviceId) throw signedOut()
  return deviceId
}

function answer(http: RouterContext, { download }: Endpoint, result: unknown): void {
  if (!download) {
    // A handler that has redirected is done.
    if (http.body !== undefined) return
    // Given an object, koa and its compression would each serialise it.
    if (result != null) http.type = 'json'
    http.body = result == null ? null : JSON.stringify(result)
    return
  }
  const { content, fileName } = result as Download
  if (fileName) http.attachment(fileName)
  http.type = download
  http.body = content
}
