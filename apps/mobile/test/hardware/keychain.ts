// Stands in for expo-secure-store.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only'

export const keychain = {
  items: new Map<string, { value: string; keychainAccessible?: string }>(),
  reset: (): void => keychain.items.clear(),
}

function valid(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.')
  return key
}

export const getItem = (key: string) => keychain.items.get(valid(key))?.value ?? null
export const getItemAsync = async (key: string) => getItem(key)
export const setItemAsync = async (...item: Parameters<typeof setItem>) => setItem(...item)
export const deleteItemAsync = async (key: string) => void keychain.items.delete(valid(key))

export function setItem(key: string, value: string, options?: { keychainAccessible?: string }) {
  keychain.items.set(valid(key), { value, ...options })
}
