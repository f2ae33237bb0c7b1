import { pino } from 'pino'
import { createResetLink } from '../auth/password-resets.ts'
import { openStore } from '../db/open-store.ts'
import { SetupError } from '../settings.ts'
import { listeningUrl } from '../start-server.ts'
import { serverSettings } from './server-settings.ts'

/** A link, so that the operator never learns the password and no shell history holds it. */
export async function resetPassword(email: string): Promise<void> {
  const settings = serverSettings()
  const origin = settings.GYM_PUBLIC_URL ?? listeningUrl(settings, settings.PORT)
  const store = await openStore(settings, pino({ level: 'error' }, process.stderr))
  try {
    const link = await createResetLink(store, email.trim().toLowerCase(), origin, Date.now())
    if (!link) throw new SetupError(`No account signs in with ${email} and a password.`)
    console.log(`Give this link to ${email}. It sets a new password, once, within an hour.\n${link}`)
  } finally {
    await store.db.destroy()
  }
}
