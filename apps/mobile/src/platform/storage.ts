import type { DatabasePorts, Ports } from '@gym/client/ports'
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js'
import { isSQLCipher } from '@op-engineering/op-sqlite'
import { Directory, File, Paths } from 'expo-file-system'
import { getOrCreateSecret, keychain } from './keychain'
import { openSqlCipher } from './sqlcipher'

const KEY_NAME = 'database-key'

export async function openStorage(): Promise<DatabasePorts & Pick<Ports, 'storage' | 'secrets'>> {
  // Built without SQLCipher, op-sqlite ignores the key and writes plain text.
  if (!isSQLCipher())
    throw new Error('This build of the app cannot encrypt its data, so it will not store any.')

  // plugins/with-databases-out-of-backups.js names this folder too.
  const folder = new Directory(Paths.document, 'databases')
  folder.create({ idempotent: true })
  const key = getOrCreateSecret(KEY_NAME, () => createKey(folder))
  const location = decodeURIComponent(new URL(folder.uri).pathname)

  return {
    storage: 'kept',
    secrets: keychain,
    openDatabase: (name) => openSqlCipher({ name, location, key }),
    listDatabases: async () => folder.list().flatMap(({ uri }) => /([^/]+)\.db$/.exec(uri)?.[1] ?? []),
    // op-sqlite deletes only through an open connection, and says nothing when a file stays.
    async removeDatabase(name) {
      for (const ending of ['', '-wal', '-shm', '-journal']) {
        const file = new File(folder, `${name}.db${ending}`)
        if (file.exists) file.delete()
      }
    },
  }
}

function createKey(folder: Directory): string {
  if (folder.list().length > 0) {
    throw new Error(
      'The key to the data on this device is missing. Restart the device. If that does not help, reinstall the app and sign in again.',
    )
  }
  return bytesToHex(randomBytes(32))
}
