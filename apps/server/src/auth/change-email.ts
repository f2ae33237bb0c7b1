import type { Context } from '../context.ts'
import type { UserRow } from '../db/schema.ts'
import { invalid } from '../http/errors.ts'
import type { Letter } from '../mail/mailer.ts'
import { NO_RESET_LINK } from './password-resets.ts'
import { detailsOf, emailTaken, holdPassword, requireUser, type UserDetails } from './users.ts'

/** Gives the address that it replaced. `confirmed` is the account as it was when its password was checked. */
export async function saveEmail(context: Context, confirmed: UserRow, email: string): Promise<string | null> {
  const { db, engine, vault } = context
  if (!(await holdPassword(context, confirmed))) throw invalid({ password: 'Wrong password' })
  const { id } = confirmed
  const before = detailsOf(context, await requireUser(context, id))
  if (before.email === email) throw invalid({ email: 'This is your address already' })
  await db
    .updateTable('users')
    .set({
      emailDigest: vault.digest('email', email),
      details: vault.seal({ ...before, email } satisfies UserDetails, id),
      ...NO_RESET_LINK,
    })
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => {
      throw engine.isDuplicate(error) ? emailTaken() : error
    })
  return before.email
}

export const changeNotice = (oldEmail: string, newEmail: string): Letter => ({
  to: oldEmail,
  subject: 'Your e-mail address for Gym Attendance was changed',
  text: [
    `The account that signed in with this address now signs in with ${newEmail}.`,
    'If that was not you, someone has your password. Tell your gym at once, so that it can stop your pass.',
  ].join('\n\n'),
})
