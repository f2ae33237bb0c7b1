import { getAccount, getOffers, health, refresh, signIn, signOut, signUp } from '@gym/domain/api/auth'
import { toIso } from '@gym/domain/time'
import { accountForKiosk } from '../gyms/lock-to-scanning.ts'
import { listMemberships } from '../gyms/memberships.ts'
import { HttpError } from '../http/errors.ts'
import { route, stagedRoute } from '../http/route.ts'
import { createAccount } from './create-account.ts'
import { rotateTokens, signInDevice, withAccessToken } from './device-tokens.ts'
import { tryPassword } from './guesses.ts'
import { hashPassword } from './passwords.ts'
import { signOutDevice } from './revoke-devices.ts'
import { signUpRule } from './sign-up-rule.ts'
import { detailsOf, holdPassword, requireUser } from './users.ts'

const wrongPassword = (): HttpError =>
  new HttpError(401, 'wrong_password', 'Wrong password or e-mail address.')

const cannotWrite = (): HttpError =>
  new HttpError(503, 'cannot_write', 'The server cannot store anything. Its disk may be full.')

export const authRoutes = [
  route(health, async (_, context) => {
    await context.db.selectFrom('serverFacts').select('name').limit(1).execute()
    if (!(await context.health.canWrite())) throw cannotWrite()
    return { status: 'ok' as const, serverTime: toIso(context.now()) }
  }),

  route(getOffers, async ({ http }, context) => ({
    signUp: await signUpRule(context, http),
    mail: context.mail !== null,
    provider: context.provider?.name ?? null,
    sentryDsn: context.settings.GYM_SENTRY_DSN ?? null,
  })),

  stagedRoute(
    signUp,
    async ({ body: { name, email, password, invitation, deviceName }, http }, { rateLimits }, commit) => {
      await rateLimits.addressAttempts.spend(http.ip)
      const user = { name, email, passwordHash: await hashPassword(password) }
      return commit(async (context) =>
        signInDevice(context, await createAccount(context, http, user, invitation), deviceName),
      )
    },
    { present: (signedIn, _, context) => withAccessToken(context, signedIn) },
  ),

  stagedRoute(
    signIn,
    async ({ body, http }, context, commit) => {
      const user = await tryPassword(context, { ...body, ip: http.ip })
      if (!user) throw wrongPassword()
      return commit(async (within) => {
        if (!(await holdPassword(within, user))) throw wrongPassword()
        return signInDevice(within, user.id, body.deviceName)
      })
    },
    { present: (signedIn, _, context) => withAccessToken(context, signedIn) },
  ),

  route(refresh, ({ body }, context) => rotateTokens(context, body.refreshToken)),

  route(signOut, ({ caller }, context) => signOutDevice(context, caller.deviceId)),

  route(getAccount, async ({ caller: { userId, shutOutOf, scanOnlyGymId } }, context) => {
    const user = await requireUser(context, userId)
    const gyms = await listMemberships(context, userId)
    const account = {
      userId,
      ...detailsOf(context, user),
      hasPassword: user.passwordHash !== null,
      // A membership holds the pass.
      gyms: gyms.filter(({ gym }) => !shutOutOf.includes(gym.id)),
      revokedBy: gyms.flatMap(({ gym }) => (shutOutOf.includes(gym.id) ? gym.name : [])),
    }
    return scanOnlyGymId ? accountForKiosk(account, scanOnlyGymId) : account
  }),
]
