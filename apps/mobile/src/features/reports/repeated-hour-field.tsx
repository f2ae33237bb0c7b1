import type { Readings } from '@gym/domain/typed-times'
import type { FieldValues } from 'react-hook-form'
import { SegmentedField } from '../../ui/form/segmented-field'
import type { Binding } from '../../ui/form/use-field'

const OPTIONS = [
  { value: false, label: 'Before' },
  { value: true, label: 'After' },
]

export const chosenReading = ([first, second = first]: Readings, isSecond: boolean): number =>
  isSecond ? second : first

/** Asks which is meant of a time that the clock showed twice, and is otherwise out of sight. */
export function RepeatedHourField<Values extends FieldValues, Output>({
  readings,
  of,
  ...binding
}: { readings: Readings | undefined; of: string } & Binding<Values, Output>) {
  if (readings?.length !== 2) return null
  return (
    <SegmentedField {...binding} label={`${of} before or after the clocks went back?`} options={OPTIONS} />
  )
}
