import { pino, type Logger } from 'pino'
import type { Settings } from './settings.ts'

/** Libraries hang what they were working on from their errors: a row's values, a request body, an address. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException
  return { type: name, code, message, stack, cause: cause === undefined ? undefined : describeError(cause) }
}

/** One JSON object a line, on standard error. Log ids and counts, never what a person typed. */
export const createLog = ({ GYM_LOG_LEVEL }: Settings): Logger =>
  pino(
    { level: GYM_LOG_LEVEL, base: { pid: process.pid }, serializers: { err: describeError } },
    process.stderr,
  )
