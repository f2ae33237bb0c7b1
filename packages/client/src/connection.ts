import { refresh, type Tokens } from '@gym/domain/api/auth'
import type { Endpoint } from '@gym/domain/api/endpoint'
import { takesKey } from '@gym/domain/api/repeats'
import { keyedCall } from './keyed-call.ts'
import { isRefused } from './errors.ts'
import { describeRequest, send, type AnyInput, type Call, type HttpRequest } from './http.ts'
import type { Ports } from './ports.ts'
import { parseServerAddress } from './server-address.ts'

export const TOKENS_SECRET = 'tokens'

/** A signed-in line to one server. It renews its own tokens. */
export interface Connection {
  deviceId: string
  call: Call
  /** A request for something else to make, such as the platform's file download. */
  authorise(endpoint: Endpoint, input: AnyInput): Promise<HttpRequest>
  /** After this, no token is written to the keychain again. */
  end(): void
}

/** Calls to endpoints that need no sign-in, by the server's origin. */
export function connectPublicly(ports: Pick<Ports, 'fetch' | 'now' | 'newId'>): (server: string) => Call {
  const calls = new Map<string, Call>()
  return (server) => {
    const call =
      calls.get(server) ??
      keyedCall(ports, async (endpoint, input) =>
        send(ports.fetch, parseServerAddress(server), endpoint, input),
      )
    calls.set(server, call)
    return call
  }
}

export function connect(ports: Ports, server: string, tokens: Tokens, onRefused: () => void): Connection {
  let renewal: Promise<void> | null = null
  let ended = false

  async function fetchTokens(): Promise<void> {
    try {
      const body = { refreshToken: tokens.refreshToken }
      const next = (await send(ports.fetch, server, refresh, { body })) as Tokens
      // Stored before use: the server keeps answering the old token until its successor is presented.
      if (!ended) await ports.secrets.set(TOKENS_SECRET, JSON.stringify(next))
      tokens = next
    } catch (error) {
      if (isRefused(error, 401) && !ended) onRefused()
      throw error
    } finally {
      renewal = null
    }
  }
  const renew = (): Promise<void> => (renewal ??= fetchTokens())

  async function sendSignedIn(endpoint: Endpoint, input: AnyInput): Promise<unknown> {
    const used = tokens
    try {
      return await send(ports.fetch, server, endpoint, input, used.accessToken)
    } catch (error) {
      if (!isRefused(error, 401)) throw error
      if (tokens === used) await renew()
      return send(ports.fetch, server, endpoint, input, tokens.accessToken)
    }
  }

  return {
    deviceId: tokens.deviceId,
    call: keyedCall(ports, sendSignedIn),
    async authorise(endpoint, input) {
      await renew()
      // A file that never arrived is simply made anew, so each has a key of its own.
      const key = takesKey(endpoint) ? ports.newId() : undefined
      return describeRequest(server, endpoint, { ...input, key }, tokens.accessToken)
    },
    end() {
      ended = true
    },
  }
}
