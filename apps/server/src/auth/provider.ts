import { name, storedEmail } from '@gym/domain/api/fields'
import { LIMITS } from '@gym/domain/limits'
import { HOUR } from '@gym/domain/time'
import { LRUCache } from 'lru-cache'
import * as oidc from 'openid-client'
import type { Settings } from '../settings.ts'
import type { UserDetails } from './users.ts'

/** What must be the same at both ends of one sign-in. */
export interface Attempt {
  redirectUri: string
  state: string
  nonce: string
  verifier: string
}

/** `email` is null unless the provider has verified it. */
export interface Identity extends UserDetails {
  issuer: string
  subject: string
}

export interface Provider {
  name: string
  signInUrl(attempt: Attempt): Promise<string>
  /** Redeems the code in the query that the provider redirected with. */
  identify(attempt: Attempt, answer: string): Promise<Identity>
}

const TIMEOUT_SECONDS = 5
const GOOGLE = 'accounts.google.com'
/** Microsoft documents a boolean, and also sends it as text. */
const YES = new Set<unknown>([true, 'true', '1'])

export function createProvider(settings: Settings): Provider | null {
  const { GYM_OIDC_ISSUER, GYM_OIDC_CLIENT_ID: clientId, GYM_OIDC_CLIENT_SECRET: secret } = settings
  if (!GYM_OIDC_ISSUER || !clientId) return null
  // Found on first use, so that a provider that is down keeps nobody from scanning.
  const discovered = new LRUCache<string, oidc.Configuration>({
    max: 1,
    ttl: HOUR,
    fetchMethod: (issuer) =>
      oidc.discovery(new URL(issuer), clientId, undefined, secret ? withSecret(secret) : oidc.None(), {
        timeout: TIMEOUT_SECONDS,
        // The settings allow plain HTTP only on loopback.
        execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
      }),
  })

  return {
    name: settings.GYM_OIDC_NAME,
    signInUrl: async ({ redirectUri, state, nonce, verifier }) =>
      oidc.buildAuthorizationUrl(await discovered.forceFetch(GYM_OIDC_ISSUER), {
        redirect_uri: redirectUri,
        scope: 'openid email profile',
        // At a shared desk, the provider's cookie would let the next person in as the last one.
        // Google ignores `login`. The most it does is ask which account, and others refuse the two together.
        prompt: new URL(GYM_OIDC_ISSUER).host === GOOGLE ? 'select_account' : 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href,

    async identify({ redirectUri, state, nonce, verifier }, answer) {
      const config = await discovered.forceFetch(GYM_OIDC_ISSUER)
      const granted = await oidc.authorizationCodeGrant(config, new URL(`${redirectUri}?${answer}`), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
      })
      // Expecting a nonce makes the library insist on an ID token.
      const claims = granted.claims() as oidc.IDToken
      const profile =
        !claims.email && config.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(config, granted.access_token, claims.sub)
          : claims
      return { issuer: claims.iss, subject: claims.sub, ...detailsIn(profile) }
    },
  }
}

/** Google and others offer Basic, but refuse it as the standard encodes it. It is left for those that offer no POST. */
const withSecret =
  (secret: string): oidc.ClientAuth =>
  (server, ...request) => {
    const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post')
    return (takesPost ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request)
  }

function detailsIn(claims: Record<string, unknown>): UserDetails {
  // Microsoft's word for it is "e-mail domain owner verified".
  const isVerified = YES.has(claims.email_verified ?? claims.xms_edov)
  const verified = (isVerified && storedEmail.safeParse(claims.email).data) || null
  const shown = name.safeParse(claims.name).data ?? verified?.slice(0, LIMITS.nameLength) ?? 'Unnamed'
  return { name: shown, email: verified }
}
