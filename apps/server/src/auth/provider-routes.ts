import {
  finishProviderSignIn,
  providerCallback,
  RETURN_ADDRESSES,
  startProviderSignIn,
} from '@gym/domain/api/provider'
import { MINUTE } from '@gym/domain/time'
import { AuthorizationResponseError, randomNonce, randomPKCECodeVerifier, randomState } from 'openid-client'
import type { Context } from '../context.ts'
import { conflict, HttpError, notFound } from '../http/errors.ts'
import { publicUrl, route, stagedRoute } from '../http/route.ts'
import { createAccount } from './create-account.ts'
import { signInDevice, withAccessToken } from './device-tokens.ts'
import type { Attempt, Identity, Provider } from './provider.ts'
import type { Request } from './sign-up-rule.ts'
import { findUserByEmail } from './users.ts'

// The attempt travels sealed, as a ticket that only the app that began it holds. So the server stores nothing, and
// the provider's code is of no use to another app that catches the redirect.
type Ticket = Attempt & { expiresAt: number }
const TICKET = 'provider ticket'
const GOOD_FOR = 15 * MINUTE

export const providerRoutes = [
  route(startProviderSignIn, async ({ body: { app }, http }, context) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    const ticket: Ticket = {
      redirectUri: publicUrl(context, http) + providerCallback.path,
      state: `${app}.${randomState()}`,
      nonce: randomNonce(),
      verifier: randomPKCECodeVerifier(),
      expiresAt: context.now() + GOOD_FOR,
    }
    return {
      url: await ask(context, (provider) => provider.signInUrl(ticket)),
      ticket: context.vault.seal(ticket, TICKET).toString('base64url'),
    }
  }),

  route(providerCallback, async ({ http }) => {
    const app = String(http.query.state).startsWith('phone.') ? 'phone' : 'browser'
    http.redirect(`${RETURN_ADDRESSES[app]}?${http.querystring}`)
  }),

  stagedRoute(
    finishProviderSignIn,
    async ({ body, http }, context, commit) => {
      await context.rateLimits.addressAttempts.spend(http.ip)
      const ticket = openTicket(context, body.ticket)
      if (!ticket || ticket.expiresAt <= context.now()) {
        throw new HttpError(400, 'no_ticket', 'That sign-in took too long. Start again.')
      }
      const identity = await ask(context, (provider) => provider.identify(ticket, body.answer))
      return commit(async (within) => {
        const { userId, isNew } = await accountOf(within, http, identity, body.invitation)
        return { ...(await signInDevice(within, userId, body.deviceName)), isNew }
      })
    },
    { present: (signedIn, _, context) => withAccessToken(context, signedIn) },
  ),
]

function openTicket({ vault }: Context, sealed: string): Ticket | null {
  try {
    return vault.unseal(Buffer.from(sealed, 'base64url'), TICKET)
  } catch {
    return null
  }
}

async function ask<Answer>(
  { provider, log }: Context,
  question: (provider: Provider) => Promise<Answer>,
): Promise<Answer> {
  if (!provider) throw notFound('A sign-in provider')
  try {
    return await question(provider)
  } catch (error) {
    if (error instanceof AuthorizationResponseError && error.error === 'access_denied') {
      throw new HttpError(400, 'provider_refused', 'The sign-in was cancelled or refused.')
    }
    // Not the whole error: its cause can hold tokens and claims.
    const { message, code, error: answer } = error as Record<string, unknown>
    log.warn({ reason: message, code, answer }, 'Sign-in through the provider failed')
    throw new HttpError(424, 'provider_failed', `Signing in with ${provider.name} did not work. Try again.`)
  }
}

async function accountOf(
  context: Context,
  request: Request,
  identity: Identity,
  invitation?: string,
): Promise<{ userId: string; isNew: boolean }> {
  const { issuer, subject, name, email } = identity
  const identityDigest = context.vault.digest('identity', JSON.stringify([issuer, subject]))
  const known = await context.db
    .selectFrom('users')
    .select('id')
    .where('identityDigest', '=', identityDigest)
    .executeTakeFirst()
  if (known) return { userId: known.id, isNew: false }
  // Not linked even so: nobody verified the address of the account with the password, which may be a stranger's.
  if (email && (await findUserByEmail(context, email))) {
    throw conflict('email_taken', `${email} already has an account here. Sign in with its password.`)
  }
  return {
    userId: await createAccount(context, request, { name, email, identityDigest }, invitation),
    isNew: true,
  }
}
