import type { Endpoint } from '@gym/domain/api/endpoint'
import { LIMITS } from '@gym/domain/limits'
import { bodyParser } from '@koa/bodyparser'
import type Koa from 'koa'
import getRawBody from 'raw-body'
import { HttpError, invalid } from './errors.ts'

// No route takes anything but JSON this way, so a forgotten Content-Type is no error.
const parseJson = bodyParser({
  detectJSON: () => true,
  jsonLimit: LIMITS.bodyBytes,
  parsedMethods: ['POST', 'PUT', 'PATCH', 'DELETE'],
})

export async function readBody(http: Koa.Context, { method, upload }: Endpoint): Promise<unknown> {
  const limit = upload?.maxBytes ?? LIMITS.bodyBytes
  try {
    if (upload) return await getRawBody(http.req, { limit, length: http.request.length })
    if (method === 'GET') return undefined
    await parseJson(http, async () => {})
    return http.request.body
  } catch (error) {
    if ((error as { status?: number }).status !== 413) throw invalid({ body: 'Could not be read as JSON' })
    throw new HttpError(413, 'too_large', `That is too large: the limit is ${limit / 1024 / 1024} MB.`)
  }
}
