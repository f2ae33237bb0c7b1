import { signIn, signUp, type Tokens } from '@gym/domain/api/auth'
import type { Endpoint } from '@gym/domain/api/endpoint'
import { ifOfflineSay } from './errors.ts'
import type { Call, Input } from './http.ts'
import type { Ports } from './ports.ts'

export type BodyOf<E extends Endpoint> = Input<E> extends { body?: infer Body } ? Body : never

/** The ways in with a password. */
export interface Entrance {
  signIn(server: string, body: BodyOf<typeof signIn>): Promise<void>
  signUp(server: string, body: BodyOf<typeof signUp>): Promise<void>
}

export function createEntrance(
  publicApi: (server: string) => Call,
  deviceName: Ports['deviceName'],
  adopt: (server: string, tokens: Tokens) => Promise<void>,
): Entrance {
  /** The account that was made here and has not loaded yet. A second press can only sign in to it. */
  let halfSignedUp: string | null = null

  async function enter(server: string, request: Promise<Tokens>): Promise<void> {
    try {
      await adopt(server, await request)
      halfSignedUp = null
    } catch (cause) {
      throw ifOfflineSay('Connect once to sign in', cause)
    }
  }

  const enterKnown: Entrance['signIn'] = (server, body) =>
    enter(server, publicApi(server)(signIn, { body: { ...body, deviceName } }))

  return {
    signIn: enterKnown,
    signUp(server, body) {
      const { email, password } = body
      const account = `${server} ${email}`
      if (account === halfSignedUp) return enterKnown(server, { email, password })
      const made = publicApi(server)(signUp, { body: { ...body, deviceName } }).then((tokens) => {
        halfSignedUp = account
        return tokens
      })
      return enter(server, made)
    },
  }
}
