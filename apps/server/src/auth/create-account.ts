import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { HttpError } from '../http/errors.ts'
import { redeemInvite } from '../invites/redeem-invite.ts'
import type { Settings } from '../settings.ts'
import { insertUser, type NewUser } from './users.ts'

/** The first account on a server needs none, since nobody could invite it. */
export const needsInvitation = async ({ db }: Store, { GYM_SIGN_UP }: Settings): Promise<boolean> =>
  GYM_SIGN_UP === 'invited' &&
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined

/** Call it in a transaction. An invitation is used up along with it, so that one link makes one account. */
export async function createAccount(context: Context, user: NewUser, invitation?: string): Promise<string> {
  const insert = (store: Store): Promise<string> => insertUser(store, user, context.now())
  if (invitation) return (await redeemInvite(context, invitation, insert)).userId

  // Of two who reach an empty server together, one is first.
  if (context.settings.GYM_SIGN_UP === 'invited') await context.engine.lockSchema(context.db)
  if (await needsInvitation(context, context.settings)) {
    throw new HttpError(403, 'invitation_needed', 'New accounts need an invitation. Ask your gym for a link.')
  }
  return insert(context)
}
