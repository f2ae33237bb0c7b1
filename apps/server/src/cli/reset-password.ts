import { existsSync } from 'node:fs'
import { pino } from 'pino'
import { createResetLink } from '../auth/password-resets.ts'
import { openStore } from '../db/open-store.ts'
import { readSettings, SetupError } from '../settings.ts'
import { listeningUrl } from '../start-server.ts'

/** A link, so that the operator never learns the password and no shell history holds it. */
export async function resetPassword(email: string): Promise<void> {
  const settings = readSettings(process.env)
  if (!existsSync(settings.GYM_KEY_FILE)) {
    throw new SetupError(`There is no key at ${settings.GYM_KEY_FILE}. Run this with the server's settings.`)
  }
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
