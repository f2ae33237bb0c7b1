import { getAccount, getOffers, health, refresh, signIn, signOut, signUp } from '@gym/domain/api/auth'
import { toIso } from '@gym/domain/time'
import { accountForKiosk } from '../gyms/lock-to-scanning.ts'
import { listMemberships } from '../gyms/memberships.ts'
import { HttpError } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { rotateTokens, signInDevice } from './device-tokens.ts'
import { hashPassword, verifyPassword } from './passwords.ts'
import { signOutDevice } from './revoke-devices.ts'
import { needsInvitation } from './sign-up-rule.ts'
import { createUser, findUserByEmail, readUserDetails } from './users.ts'

export const authRoutes = [
  route(health, async (_, { db, now }) => {
    await db.selectFrom('serverFacts').select('name').limit(1).execute()
    return { status: 'ok' as const, serverTime: toIso(now()) }
  }),

  route(getOffers, async (_, context) => {
    const { GYM_OIDC_ISSUER, GYM_OIDC_NAME, GYM_SENTRY_DSN = null } = context.settings
    return {
      signUp: (await needsInvitation(context)) ? ('invited' as const) : ('open' as const),
      mail: context.mail !== null,
      provider: GYM_OIDC_ISSUER ? GYM_OIDC_NAME : null,
      sentryDsn: GYM_SENTRY_DSN,
    }
  }),

  route(signUp, async ({ body, http }, context) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    const userId = await createUser(context, body, await hashPassword(body.password))
    return signInDevice(context, userId, body.deviceName)
  }),

  route(signIn, async ({ body: { email, password, deviceName }, http }, context) => {
    const { addressAttempts, guesses, accountGuesses } = context.rateLimits
    const guesser = `${http.ip} ${email}`
    // Spent before the check and given back after it, so that guesses sent together are all counted.
    await addressAttempts.spend(http.ip)
    await guesses.spend(guesser)
    await accountGuesses.spend(email)

    const user = await findUserByEmail(context, email)
    if (!(await verifyPassword(password, user?.passwordHash)) || !user) {
      throw new HttpError(401, 'wrong_password', 'Wrong password or e-mail address.')
    }
    await Promise.all([guesses.refund(guesser), accountGuesses.refund(email)])
    return signInDevice(context, user.id, deviceName)
  }),

  route(refresh, ({ body }, context) => rotateTokens(context, body.refreshToken)),

  route(signOut, ({ caller }, context) => signOutDevice(context, caller.deviceId)),

  route(getAccount, async ({ caller: { userId, scanOnlyGymId } }, context) => {
    const gyms = await listMemberships(context, userId)
    const account = { userId, ...(await readUserDetails(context, userId)), gyms }
    return scanOnlyGymId ? accountForKiosk(account, scanOnlyGymId) : account
  }),
]
