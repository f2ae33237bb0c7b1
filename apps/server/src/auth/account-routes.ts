import {
  changePassword,
  deleteAccount,
  forgotPassword,
  resetPassword,
  signOutEverywhere,
} from '@gym/domain/api/account'
import { conflict, deviceRevoked } from '../http/errors.ts'
import { publicUrl, route } from '../http/route.ts'
import { replaceAppPasses } from '../people/replace-app-passes.ts'
import { eraseAccount } from './delete-account.ts'
import { confirmPassword, forgiveGuesses } from './guesses.ts'
import { mailResetLink, redeemResetLink, withPassword } from './password-resets.ts'
import { revokeDevicesOf, signOutDevice } from './revoke-devices.ts'

export const accountRoutes = [
  route(changePassword, async ({ caller: { userId, deviceId }, body, http }, context) => {
    const user = await confirmPassword(context, userId, { ...body, ip: http.ip })
    if (!user.passwordHash) throw conflict('no_password', 'This account signs in through its provider.')
    const changes = await withPassword(body.newPassword)
    await context.db.updateTable('users').set(changes).where('id', '=', userId).execute()
    await revokeDevicesOf(context, userId, deviceId)
  }),

  route(forgotPassword, async ({ body: { email }, http }, context) => {
    if (!context.mail) {
      throw conflict(
        'no_mail',
        'This server sends no e-mail. Ask whoever runs it for a link to a new password.',
      )
    }
    await context.rateLimits.addressAttempts.spend(http.ip)
    await context.rateLimits.resetLetters.spend(email)
    // After the answer, so that its timing does not tell which accounts exist.
    http.res.once('close', () => {
      mailResetLink(context, email, publicUrl(context, http)).catch((error: unknown) =>
        context.log.error({ err: error }, 'A reset link was not made'),
      )
    })
  }),

  route(resetPassword, async ({ body: { token, newPassword }, http }, context) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    const user = await redeemResetLink(context, token, newPassword)
    await forgiveGuesses(context, user, http.ip)
    await revokeDevicesOf(context, user.id)
  }),

  route(signOutEverywhere, async ({ caller: { userId, deviceId, shutOutOf } }, context) => {
    // This and deletion reach into every gym, which a device reported lost must not.
    if (shutOutOf) throw deviceRevoked()
    await revokeDevicesOf(context, userId, deviceId)
    await replaceAppPasses(context, userId)
    await signOutDevice(context, deviceId)
  }),

  route(deleteAccount, async ({ caller: { userId, shutOutOf }, body, http }, context) => {
    if (shutOutOf) throw deviceRevoked()
    await confirmPassword(context, userId, { ...body, ip: http.ip })
    await eraseAccount(context, userId)
  }),
]
