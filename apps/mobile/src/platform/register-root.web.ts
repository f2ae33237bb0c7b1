import { registerRootComponent } from 'expo'
import type { ComponentType } from 'react'

export function registerRoot(App: ComponentType): void {
  // Libraries make errors as they load. With a debugger attached, V8 then parses each function on the stack
  // again, so the bundle's top level, which is all of it, must have returned.
  queueMicrotask(() => registerRootComponent(App))
}
