// Stands in for expo-key-event.
import { useEffect } from 'react'

interface Key {
  code: string
  character: string | null
  shift: boolean
}

const listeners = new Set<(event: object) => void>()

export const keyboard = {
  isHeard: () => listeners.size > 0,
  press({ code, character, shift }: Key): void {
    // Android's way of saying that a key has no character.
    for (const listener of listeners) listener({ key: code, character: character ?? '', shiftKey: shift })
  },
}

export function useKeyEventListener(listener: (event: object) => void, { listenOnMount = true }) {
  useEffect(() => {
    if (listenOnMount) listeners.add(listener)
    return () => void listeners.delete(listener)
  })
  return { startListening() {}, stopListening() {} }
}
