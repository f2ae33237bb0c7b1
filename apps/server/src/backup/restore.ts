import { createCalendar } from '@gym/domain/calendar'
import { toIso } from '@gym/domain/time'
import type { Logger } from 'pino'
import { audit } from '../audit/audit.ts'
import { voidFirstAccountToken } from '../auth/first-account.ts'
import { loadMasterKey } from '../crypto/master-key.ts'
import { createVault, type Vault } from '../crypto/vault.ts'
import type { Store } from '../db/engine.ts'
import { writeGymWithin } from '../gyms/write-gym.ts'
import { CLOSED } from '../invites/invites.ts'
import { rotatePassKey } from '../people/save-people.ts'
import { eraseEveryAnswer } from '../repeats/kept-writes.ts'
import type { Settings } from '../settings.ts'
import { noteLoss } from './losses.ts'
import { checkBackup, loadBackup } from './read-backup.ts'
import { replaceData } from './replace-data.ts'

export interface RestoreOptions {
  log: Logger
  now?: () => number
  replace?: boolean
  keepSignIns?: boolean
}

export interface Restored {
  madeAt: number
  /** Where the data that was there before has gone. */
  oldData: string | null
}

/** A backup is data, so a missing key is never made anew. */
export const vaultForBackups = ({ GYM_KEY_FILE }: Settings): Vault =>
  createVault(loadMasterKey(GYM_KEY_FILE, true))

/**
 * A backup cannot know which phones were lost, or which passes were shared, after it was made. So unless told
 * otherwise this signs every device out, voids the open invitations and replaces each gym's pass key. Devices keep
 * their outboxes through that.
 */
export async function restoreBackup(
  settings: Settings,
  file: string,
  { log, now = Date.now, replace = false, keepSignIns = false }: RestoreOptions,
): Promise<Restored> {
  const vault = vaultForBackups(settings)
  const manifest = await checkBackup(vault, file)
  const { madeAt } = manifest

  const oldData = await replaceData({
    settings,
    vault,
    log,
    replace,
    now: now(),
    async fill(store) {
      await loadBackup(store, file, manifest)
      await endOldAccess(store, now(), keepSignIns)

      const host = { ...store, now, calendarOf: (gym: { timeZone: string }) => createCalendar(gym.timeZone) }
      for (const gym of await store.db.selectFrom('gyms').select('id').execute()) {
        await writeGymWithin(store.db, host, { gym, personId: null }, async (write) => {
          await noteLoss(write, madeAt)
          await audit(write, [{ action: 'backup_restored', personId: null, to: toIso(madeAt) }])
          if (!keepSignIns) await rotatePassKey(write)
        })
      }
    },
  })
  return { madeAt, oldData }
}

async function endOldAccess(store: Store, now: number, keepSignIns: boolean): Promise<void> {
  const { db } = store
  // A link for the first account or a new password may have been used since.
  await voidFirstAccountToken(store)
  await db.updateTable('users').set({ resetDigest: null, resetExpiresAt: null }).execute()
  if (keepSignIns) return
  await db.updateTable('devices').set({ endedAt: now }).where('endedAt', 'is', null).execute()
  await db.deleteFrom('gymDevices').execute()
  await db.updateTable('invites').set(CLOSED).execute()
  // They hold the tokens, links and passes that end here.
  await eraseEveryAnswer(store)
}
