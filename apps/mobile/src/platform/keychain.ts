import type { Secrets } from '@gym/client/ports'
import * as SecureStore from 'expo-secure-store'

// Never carried to another device, and still readable if the screen locks during a sync.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Blocks, so that two callers can never each create a value. */
export function getOrCreateSecret(key: string, create: () => string): string {
  const stored = SecureStore.getItem(key, options)
  if (stored) return stored
  const value = create()
  SecureStore.setItem(key, value, options)
  return value
}

export const keychain: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
}
