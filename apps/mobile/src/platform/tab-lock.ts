export interface TabLock {
  /** Another browser tab has had the app open, so `createPorts` has had to wait for this one's turn. */
  hasWaited: boolean
  /** "Use here": asks the other tabs to let go. */
  takeOver(): void
}

export const hasLetGo = (): boolean => false

/** A phone runs one copy of the app, so it always holds the lock. */
export function useTabLock(): TabLock {
  return { hasWaited: false, takeOver: () => undefined }
}
