import { AppState, type AppStateStatus } from 'react-native'

const listeners = new Set<(state: AppStateStatus) => void>()

/** The user leaves the app, or comes back to it. */
export function moveApp(state: AppStateStatus): void {
  Object.assign(AppState, { currentState: state })
  listeners.forEach((listener) => listener(state))
}

export function resetAppState(): void {
  listeners.clear()
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener(type: string, listener: (state: AppStateStatus) => void) {
      if (type === 'change') listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  })
}
