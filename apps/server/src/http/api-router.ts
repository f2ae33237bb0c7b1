import type { Endpoint } from '@gym/domain/api/endpoint'
import { id } from '@gym/domain/api/fields'
import { answersNothing, takesKey } from '@gym/domain/api/repeats'
import Router, { type RouterContext } from '@koa/router'
import { z } from 'zod'
import type { Context } from '../context.ts'
import { inTurn } from '../heavy/in-turn.ts'
import { createQueues, type Queues } from '../heavy/queues.ts'
import { inTransaction } from '../in-transaction.ts'
import { findKeptWrite } from '../repeats/kept-writes.ts'
import { deviceDigestOf, keyedWrite, keyOf, requestDigestOf } from '../repeats/keyed-request.ts'
import { writeOnce } from '../repeats/write-once.ts'
import { admitAccount, admitToGym } from './access.ts'
import { HttpError, parse, signedOut } from './errors.ts'
import { readBody } from './read-body.ts'
import type { Admitted, Commit, Download, Route } from './route.ts'

const pathIds = z.record(z.string(), id)
const namesGym = z.object({ gymId: id })
const noFields = z.strictObject({}).optional()

export function createApiRouter(context: Context, routes: readonly Route[]): Router {
  const router = new Router()
  const queues = createQueues()
  for (const route of routes) {
    router.register(route.endpoint.path, [route.endpoint.method], async (http) => {
      http.set('Cache-Control', 'no-store')
      answer(http, route.endpoint, await serve(context, queues, route, http))
    })
  }
  return router
}

/** Checks the token, then the caller's right, then the input, so that strangers learn and cost the least. */
async function serve(context: Context, queues: Queues, route: Route, http: RouterContext): Promise<unknown> {
  const { endpoint } = route
  const deviceId = endpoint.access === 'public' ? null : await bearerDevice(context, http)
  if (deviceId) await context.rateLimits.deviceRequests.spend(deviceId)
  const key = takesKey(endpoint) ? keyOf(http) : undefined

  let admission: Admission
  try {
    admission = await admit(context, endpoint, http, deviceId)
  } catch (error) {
    const lostRight = error instanceof HttpError && [401, 403].includes(error.status)
    if (lostRight && key && deviceId && (await wasDoneBy(context, endpoint, http, key, deviceId))) return
    throw error
  }

  const receive = () => readInput(endpoint, http, admission)
  const work = (request: Admitted) => perform(context, route, request, key)
  if (!route.queue) return work(await receive())
  return inTurn(queues[route.queue], admission.params.id!, http, receive, work)
}

async function perform(
  context: Context,
  route: Route,
  request: Admitted,
  key: string | undefined,
): Promise<unknown> {
  const { vault } = context
  const { http, sent, caller } = request
  const write = key && keyedWrite(vault, key, requestDigestOf(vault, key, http, sent), caller)
  const result = await (write ? writeOnce(context, route, request, write) : run(context, route, request))
  return route.present ? route.present(result as never, request as never, context) : result
}

async function run(context: Context, route: Route, request: Admitted): Promise<unknown> {
  const commit: Commit = async (work) => ({ committed: await inTransaction(context, work) })
  const { committed } = await route.handle(request as never, context, commit)
  return route.followUp ? route.followUp(committed as never, request as never, context) : committed
}

/** A write can end its caller's right to repeat it, as leaving a gym does. They may learn that much and no more. */
async function wasDoneBy(
  context: Context,
  endpoint: Endpoint,
  http: RouterContext,
  key: string,
  deviceId: string,
): Promise<boolean> {
  if (!answersNothing(endpoint)) return false
  const { vault, now } = context
  const kept = await findKeptWrite(context, 'deviceDigest', deviceDigestOf(vault, key, deviceId), now())
  if (!kept) return false
  return kept.requestDigest === requestDigestOf(vault, key, http, await readBody(http, endpoint))
}

/** Its body has been read only if that is what names the gym. */
type Admission = Pick<Admitted, 'caller' | 'sent'> & { params: Record<string, string> }

async function admit(
  context: Context,
  endpoint: Endpoint,
  http: RouterContext,
  deviceId: string | null,
): Promise<Admission> {
  const params = parse(pathIds, http.params, 'path')

  let sent: unknown
  let caller
  if (deviceId && endpoint.access === 'account') {
    caller = await admitAccount(context, endpoint, deviceId)
  } else if (deviceId) {
    if (!params.id) sent = await readBody(http, endpoint)
    const gymId = params.id ?? parse(namesGym, sent ?? http.query, 'body').gymId
    caller = await admitToGym(context, endpoint, deviceId, gymId)
    http.state.role = caller.role
  }
  return { caller, params, sent }
}

async function readInput(endpoint: Endpoint, http: RouterContext, admission: Admission): Promise<Admitted> {
  const { caller, params } = admission
  const sent = admission.sent ?? (await readBody(http, endpoint))

  // Monitors and sign-in providers add parameters of their own to the addresses that anyone may read.
  const isOpenPage = endpoint.access === 'public' && endpoint.method === 'GET'
  return {
    http,
    caller,
    params,
    sent,
    query: parse(endpoint.query ?? (isOpenPage ? z.unknown() : noFields), http.query, 'query'),
    body: endpoint.upload ? sent : parse(endpoint.body ?? noFields, sent, 'body'),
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
