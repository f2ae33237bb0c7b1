import { createStore, del, get, promisifyRequest } from 'idb-keyval'

/** Strings in IndexedDB, encrypted under a key that scripts can use but never read. */
export interface Vault {
  get(name: string): Promise<string | null>
  set(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

interface Sealed {
  iv: Uint8Array<ArrayBuffer>
  data: ArrayBuffer
}

// Secrets' names have no spaces, so none can collide with this.
const KEY_NAME = 'vault key'
const store = createStore('vault', 'entries')

/** Call while holding the tab lock, so that two tabs never make a key each. */
export async function openVault(): Promise<Vault> {
  const key = (await get<CryptoKey>(KEY_NAME, store)) ?? (await createKey())
  return {
    async get(name) {
      const sealed = await get<Sealed>(name, store)
      if (!sealed) return null
      return new TextDecoder().decode(
        await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, key, sealed.data),
      )
    },
    async set(name, value) {
      const iv = crypto.getRandomValues(new Uint8Array(12))
      const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value))
      await putDurably(name, { iv, data })
    },
    remove: (name) => del(name, store),
  }
}

async function createKey(): Promise<CryptoKey> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt'])
  await putDurably(KEY_NAME, key)
  return key
}

/** By default IndexedDB reports success before the disk has the data, and a lost key loses every scan. */
async function putDurably(name: string, value: CryptoKey | Sealed): Promise<void> {
  await store('readonly', ({ transaction: { db }, name: entries }) => {
    const transaction = db.transaction(entries, 'readwrite', { durability: 'strict' })
    transaction.objectStore(entries).put(value, name)
    return promisifyRequest(transaction)
  })
}
