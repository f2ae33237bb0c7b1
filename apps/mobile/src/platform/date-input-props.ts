import type { Ref } from 'react'

/** In place of a value, for what was typed but is only half there or does not exist, such as 31 April. */
export const UNREADABLE = 'unreadable'

export interface DateInputProps {
  mode: 'date' | 'time'
  label: string
  /** `YYYY-MM-DD` or `HH:mm`, on the gym's wall clock. */
  value: string | null
  onChange(value: string | null): void
  /** The first and last days on offer. */
  min?: string
  max?: string
  invalid?: boolean
  // These two are for the browser, where a value can be typed.
  onBlur?(): void
  ref?: Ref<{ focus(): void }>
}
