import { runningClock } from '../../support/clock.ts'
import { testServer } from '../../support/server.ts'
import { openProfile } from './profile.ts'

export const serve = (t, env = {}) =>
  testServer(t, { clock: runningClock(), env: { GYM_WEB_DIR: process.env.GYM_WEB_DIR, ...env } })

export async function signedIn(t, server, account, options) {
  const profile = await openProfile(t, server, options)
  await profile.signIn(account)
  return profile
}
