// Strings in IndexedDB, encrypted under a key that scripts can use but never read. Any tab may read them.
// Only the tab that holds the lock writes, one at a time, so that there is never a second key.
import { createStore, del, get, getMany, promisifyRequest } from 'idb-keyval'

interface Sealed {
  iv: Uint8Array<ArrayBuffer>
  data: ArrayBuffer
}

// Secrets' names have no spaces, so none can collide with this.
const KEY_NAME = 'vault key'
const store = createStore('vault', 'entries')

export async function readSecret(name: string): Promise<string | null> {
  const [key, sealed] = (await getMany([KEY_NAME, name], store)) as [CryptoKey?, Sealed?]
  if (!key || !sealed) return null
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, key, sealed.data),
  )
}

export async function writeSecret(name: string, value: string): Promise<void> {
  const key = (await get<CryptoKey>(KEY_NAME, store)) ?? (await createKey())
  const iv = crypto.getRandomValues(new Uint8Array(12))
  const data = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value))
  await putDurably(name, { iv, data })
}

export const removeSecret = (name: string): Promise<void> => del(name, store)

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
