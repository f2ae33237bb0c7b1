export interface TabLock {
  /** Another browser tab has the app open. `createPorts` waits until this one gets its turn. */
  elsewhere: boolean
  /** "Use here": asks the other tabs to let go. */
  takeOver(): void
}

/** A phone runs one copy of the app, so it always holds the lock. */
export function useTabLock(): TabLock {
  return { elsewhere: false, takeOver: () => undefined }
}
