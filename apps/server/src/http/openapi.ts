import type { Access, Endpoint } from '@gym/domain/api/endpoint'
import { id } from '@gym/domain/api/fields'
import { takesKey } from '@gym/domain/api/repeats'
import { can } from '@gym/domain/permissions'
import { ROLES } from '@gym/domain/person'
import { z } from 'zod'
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi'
import { idempotencyKey, KEY_HEADER } from '../repeats/keyed-request.ts'
import { version } from '../version.ts'

const problem = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Problem' })

const ABOUT = [
  'Sign in for an `accessToken`, send it as a bearer token, and refresh it on a 401.',
  'A pass is `GA1.<gymId>.<personId>.<codeVersion>.<sig>`. `sig` is the first 16 hex digits of HMAC-SHA256 over',
  "all that comes before its dot, under the pass key of the person's `keyVersion`.",
].join(' ')

const PARAMETER = /:(\w+)/g
const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } })
const file = (type: string) => ({ content: { [type]: {} } })

export function describeApi(endpoints: readonly Endpoint[]): object {
  const paths: ZodOpenApiPathsObject = {}
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(PARAMETER, '{$1}')
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Gym Attendance', version, description: ABOUT },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  })
}

function whoMayCall(access: Access): string {
  if (access === 'public') return 'Needs no token.'
  if (access === 'account') return 'For any account.'
  if (access === 'hand-in') return `${whoMayCall('scan')} Also for 7 days after losing that role.`
  return `For these roles in the gym: ${ROLES.filter((role) => can(role, access)).join(', ')}.`
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  const {
    summary,
    access,
    query,
    upload,
    response,
    download,
    documentedBody: body = endpoint.body,
  } = endpoint
  const parameters = [...endpoint.path.matchAll(PARAMETER)].map(([, name]) => [name, id])
  const content = response ? json(response) : download && file(download)
  return {
    summary,
    description: whoMayCall(access),
    security: access === 'public' ? [] : [{ bearer: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(parameters)),
      ...(query && { query }),
      ...(takesKey(endpoint) && { header: z.object({ [KEY_HEADER]: idempotencyKey }) }),
    },
    requestBody: body
      ? { ...json(body), required: !body.safeParse({}).success }
      : upload && { ...file(upload.type), required: true },
    responses: {
      [content ? 200 : 204]: { description: 'Done', ...content },
      default: { description: 'Refused or failed', ...json(problem) },
    },
  }
}
