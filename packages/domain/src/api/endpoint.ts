import type { z } from 'zod'
import type { Permission } from '../permissions.ts'

/**
 * Who may call an endpoint. A permission is held in one gym: the `:id` of the path, or else the `gymId` of the
 * query or body. `hand-in` is `scan`, or having lost it within the last seven days.
 */
export type Access = 'public' | 'account' | 'hand-in' | Permission

/** One declaration serves the server's checks, the client's types, the forms and `/openapi.json`. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Every `:parameter` is a UUID. */
  path: string
  summary: string
  access: Access
  /** Also open to a device that is locked to scanning. */
  scanOnly?: boolean
  query?: z.ZodObject
  body?: z.ZodObject
  /** What the API description shows in place of `body`, where records are checked one by one. */
  documentedBody?: z.ZodObject
  /** For a body that is a file rather than JSON. */
  upload?: { type: string; maxBytes: number }
  /** Without this or `download`, the answer is 204. */
  response?: z.ZodType
  /** The media type of an answer that is a file rather than JSON. */
  download?: string
}

/**
 * A misspelt field is refused, since passing over it would act on what the caller did not mean. An object inside a
 * body is declared with `z.strictObject`.
 */
export const endpoint = <const E extends Endpoint>(declaration: E): E => ({
  ...declaration,
  query: declaration.query?.strict(),
  body: declaration.body?.strict(),
  documentedBody: declaration.documentedBody?.strict(),
})

type ParameterNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParameterNames<Tail>
    : Rest
  : never

export type ParametersOf<E extends Endpoint> = Record<ParameterNames<E['path']>, string>

export type ResponseOf<E extends Endpoint> = E extends { response: infer Schema } ? z.output<Schema> : void

/** The body of every 4xx and 5xx. */
export interface Problem {
  error: {
    code: string
    /** A sentence fit to show to a person. */
    message: string
    /** What is wrong with each field, by its dotted path. */
    fields?: Record<string, string>
  }
}
