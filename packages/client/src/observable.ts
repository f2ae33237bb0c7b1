export interface Signal<Value = void> {
  emit(value: Value): void
  subscribe(listener: (value: Value) => void): () => void
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}

/** Shaped for React's `useSyncExternalStore`: `get` gives the same object until something changes. */
export interface Observable<State> {
  get(): State
  subscribe(listener: () => void): () => void
}

export interface Store<State> extends Observable<State> {
  set(changes: Partial<State>): void
}

export function createStore<State extends object>(state: State): Store<State> {
  const { emit, subscribe } = createSignal()
  return {
    get: () => state,
    subscribe,
    set(changes) {
      const keys = Object.keys(changes) as (keyof State)[]
      if (keys.every((key) => changes[key] === state[key])) return
      state = { ...state, ...changes }
      emit()
    },
  }
}
