import { NotPossible, Refused, Unreachable } from '@gym/client/errors'

export interface Failure {
  message: string
  offline: boolean
  /** What the server found wrong with each field. */
  fields: Record<string, string>
}

/** An expected failure, with a message fit to show. Any other is a fault of the app or the device. */
export const isWorded = (error: unknown): error is Error =>
  error instanceof Refused || error instanceof Unreachable || error instanceof NotPossible

/** Words for a person, from whatever was thrown. */
export function describeFailure(error: unknown): Failure {
  return {
    message: isWorded(error)
      ? error.message
      : 'Something went wrong on this device. Check its free space, and try again.',
    offline: error instanceof Unreachable,
    fields: error instanceof Refused ? error.fields : {},
  }
}
