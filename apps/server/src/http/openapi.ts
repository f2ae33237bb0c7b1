import type { Endpoint } from '@gym/domain/api/endpoint'
import { id } from '@gym/domain/api/fields'
import { z } from 'zod'
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi'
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
    info: { title: 'Gym Attendance', version },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  })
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
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    requestParams: { path: z.object(Object.fromEntries(parameters)), ...(query && { query }) },
    requestBody: body ? json(body) : upload && file(upload.type),
    responses: {
      [content ? 200 : 204]: { description: 'Done', ...content },
      default: { description: 'Refused or failed', ...json(problem) },
    },
  }
}
