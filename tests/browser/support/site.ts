import { testServer } from '../../support/server.ts'
import { openProfile } from './profile.ts'

/** Browsers correct their clocks by the server's, so moving this one moves time for everyone. */
function runningClock() {
  let offset = Date.parse('2027-01-06T09:00:00+01:00') - Date.now()
  const now = () => Date.now() + offset
  return { now, iso: () => new Date(now()).toISOString(), advance: (by) => void (offset += by) }
}

export const serve = (t, env = {}) =>
  testServer(t, { clock: runningClock(), env: { GYM_WEB_DIR: process.env.GYM_WEB_DIR, ...env } })

export async function signedIn(t, server, account, options) {
  const profile = await openProfile(t, server, options)
  await profile.signIn(account)
  return profile
}
