import { pino } from 'pino'
import { firstAccountToken } from '../auth/first-account.ts'
import type { Store } from '../db/engine.ts'
import { openStore } from '../db/open-store.ts'
import type { Settings } from '../settings.ts'
import { listeningUrl } from '../start-server.ts'
import { serverSettings } from './server-settings.ts'

/** Undefined once the server has an account. */
export async function firstAccountNotice(
  store: Store,
  { GYM_PUBLIC_URL }: Settings,
  listeningAt: string,
): Promise<string | undefined> {
  const token = await firstAccountToken(store)
  if (!token) return undefined
  const notice = `Create the first account with this link. It works once.\n${GYM_PUBLIC_URL ?? listeningAt}/first-account/${token}`
  return GYM_PUBLIC_URL
    ? notice
    : `${notice}\nIf you reach the server at another address, begin the link with that.`
}

export async function firstAccount(): Promise<void> {
  const settings = serverSettings()
  const store = await openStore(settings, pino({ level: 'error' }, process.stderr))
  try {
    const notice = await firstAccountNotice(store, settings, listeningUrl(settings, settings.PORT))
    console.log(notice ?? 'This server already has its first account.')
  } finally {
    await store.db.destroy()
  }
}
