import type { Problem } from '@gym/domain/api/endpoint'
import type { z } from 'zod'

/** A refusal. Its message is shown to a person, and its code is for programs. */
export class HttpError extends Error {
  readonly status: number
  readonly code: string
  readonly fields: Record<string, string> | undefined
  headers: Record<string, string> = {}

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields
  }

  get body(): Problem {
    return { error: { code: this.code, message: this.message, fields: this.fields } }
  }
}

export const signedOut = (): HttpError => new HttpError(401, 'signed_out', 'Sign in again.')

export const deviceRevoked = (): HttpError =>
  new HttpError(403, 'device_revoked', 'A gym has revoked this device. Sign out, and sign in again.')

export const forbidden = (message = 'Your role does not allow this.'): HttpError =>
  new HttpError(403, 'forbidden', message)

/** The same answer for another gym and for none, so that ids cannot be probed. */
export const notInGym = (): HttpError => new HttpError(403, 'not_in_gym', 'You do not belong to this gym.')

export const notFound = (what: string): HttpError => new HttpError(404, 'not_found', `${what} was not found.`)

export const conflict = (code: string, message: string, field?: string): HttpError =>
  new HttpError(409, code, message, field ? { [field]: message } : undefined)

export const describeFields = (fields: Record<string, string>): string =>
  Object.entries(fields)
    .map(([field, message]) => `${field}: ${message}`)
    .join('; ')

export const invalid = (fields: Record<string, string>): HttpError =>
  new HttpError(400, 'invalid', describeFields(fields), fields)

const MOST_FIELDS = 20
const LONGEST_NAME = 64

/** The first thing wrong with each field. */
export function fieldsOf({ issues }: z.ZodError, whole: string): Record<string, string> {
  const faults = issues.flatMap((issue) =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => ({
          path: [...issue.path, key.slice(0, LONGEST_NAME)],
          message: 'Unknown field',
        }))
      : issue,
  )
  const fields = new Map<string, string>()
  for (const { path, message } of faults.slice(0, MOST_FIELDS)) {
    const name = path.join('.') || whole
    if (!fields.has(name)) fields.set(name, message)
  }
  return Object.fromEntries(fields)
}

export function parse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  whole: string,
): z.output<Schema> {
  const { success, data, error } = schema.safeParse(value)
  if (!success) throw invalid(fieldsOf(error, whole))
  return data
}
