import { NotPossible, Refused, Unreachable } from '@gym/client/errors'

export interface Failure {
  message: string
  offline: boolean
  /** What the server found wrong with each field. */
  fields: Record<string, string>
}

/** Words for a person, from whatever was thrown. */
export function describeFailure(error: unknown): Failure {
  const isWorded = error instanceof Refused || error instanceof Unreachable || error instanceof NotPossible
  return {
    message: isWorded
      ? error.message
      : 'Something went wrong on this device. Check its free space, and try again.',
    offline: error instanceof Unreachable,
    fields: error instanceof Refused ? error.fields : {},
  }
}
