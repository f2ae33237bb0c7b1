import { createContext, useState, type ReactNode } from 'react'
import type { ModalProps } from 'react-native'

export type LayerProps = Omit<ModalProps, 'onShow'> & { onShow(): void }

/** A `Modal` that was unmounted never reports its dismissal, so it is given this long. It has no animation. */
const DISMISSAL_MS = 100

function createLayers() {
  let open: ReadonlyMap<string, LayerProps> = new Map()
  let dismissing = false
  const listeners = new Set<() => void>()
  const notify = () => listeners.forEach((listener) => listener())
  const holder = () => (dismissing ? undefined : [...open.keys()][0])

  return {
    /** What is open, the one in front last. */
    all: () => open,
    /** The layer that has the real `Modal`. */
    holder,
    subscribe(listener: () => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    put(id: string, props: LayerProps) {
      open = new Map(open).set(id, props)
      notify()
    },
    remove(id: string) {
      if (id === holder()) {
        dismissing = true
        setTimeout(() => {
          dismissing = false
          notify()
        }, DISMISSAL_MS)
      }
      open = new Map([...open].filter(([other]) => other !== id))
      notify()
    },
  }
}

export const ModalLayersContext = createContext(createLayers())

export function ModalLayersProvider({ children }: { children: ReactNode }) {
  const [layers] = useState(createLayers)
  return <ModalLayersContext value={layers}>{children}</ModalLayersContext>
}
