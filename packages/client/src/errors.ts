import type { Problem } from '@gym/domain/api/endpoint'

/** The server understood and said no. Trying again will not help; the message is fit to show. */
export class Refused extends Error {
  readonly status: number
  readonly code: string
  readonly fields: Record<string, string>

  constructor(status: number, { code, message, fields = {} }: Problem['error']) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields
  }
}

/** `offline` when nothing of the server was heard. `server` when it failed, which no better connection mends. */
export type Outage = 'offline' | 'server'

/** No definite answer: no network, a time-out, a 5xx, or a page from something that is not our server. */
export class Unreachable extends Error {
  readonly outage: Outage

  constructor(outage: Outage, cause?: unknown, message = 'Could not reach the server, try again.') {
    super(message, { cause })
    this.outage = outage
  }
}

/** What a request threw, as one of the two failures that callers expect. */
export const asFailure = (cause: unknown): Refused | Unreachable =>
  cause instanceof Refused || cause instanceof Unreachable ? cause : new Unreachable('offline', cause)

/** Advises connecting only where the connection is what failed. */
export const ifOfflineSay = (advice: string, error: unknown): unknown =>
  error instanceof Unreachable && error.outage === 'offline'
    ? new Unreachable('offline', error, advice)
    : error

/** The device cannot do this as things stand. The message is fit to show. */
export class NotPossible extends Error {}

export const isRefused = (error: unknown, status: number): error is Refused =>
  error instanceof Refused && error.status === status

/** The gym has revoked this device, or it is a kiosk. What it holds can go up after the next sign-in. */
export const awaitsAnotherSignIn = (error: unknown): boolean =>
  isRefused(error, 403) && ['device_revoked', 'scan_only'].includes(error.code)

/** For work that is tried again later anyway. Faults of the device itself still surface. */
export function ignoreServerFailure(error: unknown): void {
  if (!(error instanceof Unreachable || error instanceof Refused)) throw error
}
