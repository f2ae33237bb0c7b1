import { NotPossible, Refused, Unreachable, type Outage } from '@gym/client/errors'

export interface Failure {
  message: string
  /** Set when no definite answer came, so that a write may or may not have been made. */
  outage: Outage | null
  /** What the server found wrong with each field. */
  fields: Record<string, string>
}

export const OUTAGE_LABELS: Record<Outage, string> = { offline: 'Offline', server: 'Server error' }

/** An expected failure, with a message fit to show. Any other is a fault of the app or the device. */
export const isWorded = (error: unknown): error is Error =>
  error instanceof Refused || error instanceof Unreachable || error instanceof NotPossible

/** Words for a person, from whatever was thrown. */
export function describeFailure(error: unknown): Failure {
  return {
    message: isWorded(error)
      ? error.message
      : 'Something went wrong on this device. Check its free space, and try again.',
    outage: error instanceof Unreachable ? error.outage : null,
    fields: error instanceof Refused ? error.fields : {},
  }
}
