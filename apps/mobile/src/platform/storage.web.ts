import type { DatabasePorts, Ports } from '@gym/client/ports'
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js'
import { connectDatabases } from '../../browser/databases'
import { secretsInMemory, storedSecrets } from '../../browser/secrets'
import { DATABASE_KEY, surveyStorage } from '../../browser/survey'
import { announceChange, holdLock, onChangeElsewhere, startAgain } from '../../browser/tabs'
import type { DatabasePlace } from './worker-contracts'

/** Blank storage takes the lock only with its first write, so a form that is left open stands in no tab's way. */
export async function openStorage(): Promise<DatabasePorts & Pick<Ports, 'storage' | 'secrets'>> {
  if (!isSecureContext) {
    throw new Error(
      'The browser only allows encrypted storage over HTTPS. Open this app at its https:// address.',
    )
  }
  const storage = await surveyStorage()
  if (storage === 'temporary') {
    const databases = connectDatabases(async () => ({ kind: 'memory' }))
    return { storage, secrets: secretsInMemory(), ...databases }
  }

  let hasKey = storage === 'kept'
  /** A key that has come or gone means that another tab has signed in, or that the site's data was cleared. */
  async function readKey(): Promise<string | null> {
    const key = await storedSecrets.get(DATABASE_KEY)
    return hasKey === (key !== null) ? key : startAgain()
  }

  async function createKey(): Promise<string> {
    const key = bytesToHex(randomBytes(32))
    await storedSecrets.set(DATABASE_KEY, key)
    hasKey = true
    announceChange()
    return key
  }

  async function findPlace(): Promise<DatabasePlace> {
    await holdLock()
    // Asks the browser not to evict unsent scans when the disk runs low. Firefox prompts, so do not wait.
    void navigator.storage.persist()
    return { kind: 'files', key: (await readKey()) ?? (await createKey()) }
  }

  const databases = connectDatabases(findPlace)
  // Before the tokens are read, which the tab that holds the lock may still replace.
  if (hasKey) await holdLock()
  onChangeElsewhere(() => hasKey || readKey().catch(() => {}))
  return { storage, secrets: storedSecrets, ...databases }
}
