import { registerRootComponent } from 'expo'
import type { ComponentType } from 'react'

/**
 * Waits for the bundle's top level to return. The libraries make errors as they load, and with a debugger
 * attached V8 parses every function on their stack again, which for the top level is the whole bundle.
 */
export const registerRoot = (App: ComponentType): void => queueMicrotask(() => registerRootComponent(App))
