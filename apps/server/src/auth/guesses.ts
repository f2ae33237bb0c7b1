import type { Context } from '../context.ts'
import type { UserRow } from '../db/schema.ts'
import { invalid } from '../http/errors.ts'
import { verifyPassword } from './passwords.ts'
import { detailsOf, findUserByEmail, requireUser } from './users.ts'

export interface Guess {
  ip: string
  email: string
  password: string
}

/** The account, if the password is its own. Only wrong guesses count against an account. */
export async function tryPassword(context: Context, { ip, email, password }: Guess): Promise<UserRow | null> {
  const { addressAttempts, guesses, accountGuesses } = context.rateLimits
  // Spent before the check and given back after it, so that guesses sent together are all counted.
  await addressAttempts.spend(ip)
  await guesses.spend(`${ip} ${email}`)
  await accountGuesses.spend(email)

  const user = await findUserByEmail(context, email)
  if (!(await verifyPassword(password, user?.passwordHash)) || !user) return null
  await Promise.all([guesses.refund(`${ip} ${email}`), accountGuesses.refund(email)])
  return user
}

/** Someone who has just set a new password is not kept out by their tries at the old one. */
export async function forgiveGuesses(context: Context, user: UserRow, ip: string): Promise<void> {
  const { email } = detailsOf(context, user)
  const { guesses, accountGuesses } = context.rateLimits
  await Promise.all([guesses.clear(`${ip} ${email}`), accountGuesses.clear(`${email}`)])
}

/** For what an unlocked phone in the wrong hands must not be enough to do. An account may have no password. */
export async function confirmPassword(
  context: Context,
  userId: string,
  { ip, password = '' }: { ip: string; password?: string },
): Promise<UserRow> {
  const user = await requireUser(context, userId)
  const { email } = detailsOf(context, user)
  if (user.passwordHash && !(email && (await tryPassword(context, { ip, email, password })))) {
    // Not a 401, which tells a device that its sign-in has ended.
    throw invalid({ password: 'Wrong password' })
  }
  return user
}
