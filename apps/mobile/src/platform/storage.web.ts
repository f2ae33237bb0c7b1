import type { Ports, SqlValue } from '@gym/client/ports'
import { storageWorker } from './workers.web'

export async function openStorage(): Promise<Pick<Ports, 'openDatabase' | 'secrets'>> {
  if (!isSecureContext) {
    throw new Error(
      'The browser only allows encrypted storage over HTTPS. Open this app at its https:// address.',
    )
  }
  await Promise.race([storageWorker.ready(), launch.storageFailure])
  // Asks the browser not to evict unsent scans when the disk runs low. Firefox prompts, so do not wait.
  void navigator.storage.persist()

  return {
    secrets: {
      get: (key) => storageWorker.getSecret(key),
      set: (key, value) => storageWorker.setSecret(key, value),
      remove: (key) => storageWorker.removeSecret(key),
    },
    async openDatabase(name) {
      const database = await storageWorker.openDatabase(name)
      return {
        read: <Row>(sql: string, parameters?: SqlValue[]) => database.read(sql, parameters) as Promise<Row[]>,
        write: (statements) => database.write(statements),
        close: () => database.close(),
      }
    },
  }
}
