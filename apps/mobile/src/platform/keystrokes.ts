import type { Keystroke } from '@gym/client/keyboard/readings'
import { useKeyEventListener } from 'expo-key-event'
import { useEffect, useEffectEvent, useState } from 'react'

export interface Listening {
  active: boolean
  /** A text field is open. */
  typing: boolean
}

/** Hears hardware keys. `onKey` answers whether the key belonged to a scan. */
export function useKeystrokes(onKey: (key: Keystroke) => boolean, { active, typing }: Listening): void {
  // The library hears keys through a view that takes the focus as it starts, so it starts anew after any typing.
  const listening = active && !typing
  const [tabs, setTabs] = useState(0)
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, character, shiftKey = false, ctrlKey, metaKey, repeat }) => {
      if (!listening || ctrlKey || metaKey || repeat) return
      // The library has no name for the number pad's Enter.
      const code = character === '\r' || character === '\n' ? 'Enter' : key
      const wasScan = onKey({ code, character: character || null, shift: shiftKey, at: Date.now() })
      if (wasScan && code === 'Tab') setTabs((count) => count + 1)
    },
    { listenOnMount: listening, captureModifiers: true, preventReload: true },
  )

  // On Android, a scan that ends with Tab has moved the focus on.
  const takeFocusBack = useEffectEvent(() => {
    stopListening()
    startListening()
  })
  useEffect(() => {
    if (tabs > 0) takeFocusBack()
  }, [tabs])
}
