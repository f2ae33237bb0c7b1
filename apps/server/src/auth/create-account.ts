import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { HttpError } from '../http/errors.ts'
import { redeemInvite } from '../invites/redeem-invite.ts'
import { hasAccounts, spendFirstAccountToken } from './first-account.ts'
import { isSignUpOpen, type Request } from './sign-up-rule.ts'
import { insertUser, type NewUser } from './users.ts'

/** Call it in a transaction. An invitation is used up along with it, so that one link makes one account. */
export async function createAccount(
  context: Context,
  request: Request,
  user: NewUser,
  invitation?: string,
): Promise<string> {
  const insert = (store: Store): Promise<string> => insertUser(store, user, context.now())
  if (!invitation && isSignUpOpen(context.settings, request)) return insert(context)

  if (await hasAccounts(context)) {
    if (invitation) return (await redeemInvite(context, invitation, insert)).userId
    throw new HttpError(403, 'invitation_needed', 'New accounts need an invitation. Ask your gym for a link.')
  }
  if (invitation && (await spendFirstAccountToken(context, invitation))) return insert(context)
  throw new HttpError(
    403,
    'first_link_needed',
    'The first account needs the whole link that the server printed. To see it again, run “gym-attendance first-account” there.',
  )
}
