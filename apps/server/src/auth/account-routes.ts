import {
  changeEmail,
  changePassword,
  checkResetLink,
  deleteAccount,
  forgotPassword,
  resetPassword,
  signOutEverywhere,
} from '@gym/domain/api/account'
import { conflict, deviceRevoked, type HttpError } from '../http/errors.ts'
import { publicUrl, route, stagedRoute } from '../http/route.ts'
import { replaceAppPasses } from '../people/replace-app-passes.ts'
import { changeNotice, saveEmail } from './change-email.ts'
import { eraseAccount } from './delete-account.ts'
import { confirmPassword, forgiveGuesses } from './guesses.ts'
import { mailResetLink, redeemResetLink, requireResetLink, withPassword } from './password-resets.ts'
import { revokeDevicesOf, signOutDevice } from './revoke-devices.ts'
import { detailsOf } from './users.ts'

const noPassword = (): HttpError => conflict('no_password', 'This account signs in through its provider.')

export const accountRoutes = [
  stagedRoute(changePassword, async ({ caller: { userId, deviceId }, body, http }, context, commit) => {
    const user = await confirmPassword(context, userId, { ...body, ip: http.ip })
    if (!user.passwordHash) throw noPassword()
    const changes = await withPassword(body.newPassword)
    return commit(async (within) => {
      await within.db.updateTable('users').set(changes).where('id', '=', userId).execute()
      await revokeDevicesOf(within, userId, deviceId)
    })
  }),

  stagedRoute(
    changeEmail,
    async ({ caller: { userId }, body: { email, password }, http }, context, commit) => {
      const user = await confirmPassword(context, userId, { password, ip: http.ip })
      if (!user.passwordHash) throw noPassword()
      await context.rateLimits.emailChanges.spend(userId)
      const { committed: oldEmail } = await commit((within) => saveEmail(within, user, email))
      // Not awaited: the old mailbox may be the very thing that no longer works.
      if (oldEmail) void context.mail?.send(changeNotice(oldEmail, email))
      return { committed: undefined }
    },
  ),

  stagedRoute(forgotPassword, async ({ body: { email }, http }, context, commit) => {
    if (!context.mail) {
      throw conflict(
        'no_mail',
        'This server sends no e-mail. Ask whoever runs it for a link to a new password.',
      )
    }
    await context.rateLimits.addressAttempts.spend(http.ip)
    await context.rateLimits.resetLetters.spend(email)
    // It takes the key, so that a repeat sends no second link, which would end the first.
    const taken = await commit(async () => {})
    // After the answer, so that its timing does not tell which accounts exist.
    http.res.once('close', () => {
      mailResetLink(context, email, publicUrl(context, http)).catch((error: unknown) =>
        context.log.error({ err: error }, 'A reset link was not made'),
      )
    })
    return taken
  }),

  route(checkResetLink, async ({ body: { token }, http }, context) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    return { email: detailsOf(context, await requireResetLink(context, token)).email }
  }),

  stagedRoute(resetPassword, async ({ body: { token, newPassword }, http }, context, commit) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    const changes = await withPassword(newPassword)
    const { committed: user } = await commit(async (within) => {
      const redeemed = await redeemResetLink(within, token, changes)
      await revokeDevicesOf(within, redeemed.id)
      return redeemed
    })
    return { committed: await forgiveGuesses(context, user, http.ip) }
  }),

  route(signOutEverywhere, async ({ caller: { userId, deviceId, shutOutOf } }, context) => {
    // This and deletion reach into every gym, which a device reported lost must not.
    if (shutOutOf) throw deviceRevoked()
    await revokeDevicesOf(context, userId, deviceId)
    await replaceAppPasses(context, userId)
    await signOutDevice(context, deviceId)
  }),

  stagedRoute(deleteAccount, async ({ caller: { userId, shutOutOf }, body, http }, context, commit) => {
    if (shutOutOf) throw deviceRevoked()
    await confirmPassword(context, userId, { ...body, ip: http.ip })
    return commit((within) => eraseAccount(within, userId))
  }),
]
