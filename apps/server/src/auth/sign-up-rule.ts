import type { Context } from '../context.ts'

/** The first account on a server needs none, since nobody could invite it. */
export const needsInvitation = async ({ db, settings }: Context): Promise<boolean> =>
  settings.GYM_SIGN_UP === 'invited' &&
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined
