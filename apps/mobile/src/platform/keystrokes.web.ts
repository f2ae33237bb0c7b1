import type { Keystroke } from '@gym/client/keyboard/readings'
import { useEffect, useEffectEvent } from 'react'
import type { Listening } from './keystrokes'

export function useKeystrokes(onKey: (key: Keystroke) => boolean, { active }: Listening): void {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const { code, key, shiftKey: shift, timeStamp: at, target } = event
    // Windows may report AltGr, which many layouts need for a prefix's bracket, as Ctrl with Alt.
    const isShortcut = (event.ctrlKey && !event.altKey) || event.metaKey
    // A browser's autofill sends key events that name no key.
    if (isShortcut || event.repeat || key === undefined) return
    const takeBack = target instanceof HTMLInputElement ? restorerOf(target) : undefined
    if (!onKey({ code: key === 'Enter' ? key : code, character: key, shift, at, takeBack })) return
    event.preventDefault()
    event.stopPropagation()
  })

  useEffect(() => {
    if (!active) return
    const listener = (event: KeyboardEvent): void => hear(event)
    // Ahead of the focused button, which a scanner's Enter would press.
    window.addEventListener('keydown', listener, { capture: true })
    return () => window.removeEventListener('keydown', listener, { capture: true })
  }, [active])
}

function restorerOf(field: HTMLInputElement): () => void {
  const before = field.value
  return () => {
    // React ignores the event after an assignment to `value`.
    field.setRangeText(before, 0, field.value.length, 'end')
    field.dispatchEvent(new Event('input', { bubbles: true }))
  }
}
