import { useEffect, useRef, useState, type RefObject } from 'react'

const OPTION = '[role=radio], [role=tab]'
const CHOSEN = '[aria-checked=true], [aria-selected=true]'
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 }

/** In the order seen, since a long list reuses its rows out of order. */
function optionsOf(group: HTMLElement): HTMLElement[] {
  const top = (option: HTMLElement) => Math.round(option.getBoundingClientRect().top)
  return [...group.querySelectorAll<HTMLElement>(OPTION)].sort((a, b) => top(a) - top(b))
}

function keepOneTabStop(group: HTMLElement): void {
  const stop = group.querySelector(CHOSEN) ?? group.querySelector(OPTION)
  for (const option of group.querySelectorAll<HTMLElement>(OPTION)) option.tabIndex = option === stop ? 0 : -1
}

function optionAfter({ key, target }: KeyboardEvent, group: HTMLElement): HTMLElement | undefined {
  const options = optionsOf(group)
  if (key === 'Home' || key === 'End') return options.at(key === 'Home' ? 0 : -1)
  const step = STEPS[key]
  return step ? options.at((options.indexOf(target as HTMLElement) + step) % options.length) : undefined
}

/** Makes the radios or tabs under the returned ref one stop for Tab, with arrow keys to move among them. */
export function useArrowKeys(chooses: boolean): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null)
  useEffect(() => {
    const group = ref.current
    if (!group) return
    const move = (event: KeyboardEvent) => {
      // Alt with an arrow is the browser's Back and Forward.
      const next = event.altKey || event.metaKey ? undefined : optionAfter(event, group)
      if (!next) return
      event.preventDefault()
      next.focus()
      if (chooses) next.click()
    }
    const changes = new MutationObserver(() => keepOneTabStop(group))
    changes.observe(group, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-checked', 'aria-selected'],
    })
    keepOneTabStop(group)
    group.addEventListener('keydown', move)
    return () => {
      changes.disconnect()
      group.removeEventListener('keydown', move)
    }
  }, [chooses])
  return ref
}

/** On unmounting, focuses what had the focus before. `Modal` looks too late, after a field in it has taken the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus()
    },
    [opener],
  )
}
