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
}
