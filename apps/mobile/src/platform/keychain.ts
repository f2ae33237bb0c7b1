import type { Secrets } from '@gym/client/ports'
import * as SecureStore from 'expo-secure-store'

// Never carried to another device, and still readable if the screen locks during a sync.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const keychain: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
}
