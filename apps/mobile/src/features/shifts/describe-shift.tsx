import type { ShiftEntry } from '@gym/domain/api/shifts'
import { SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import type { ReactNode } from 'react'
import type { Format } from '../../state/format'
import { Chip } from '../../ui/chip'
import type { RowProps } from '../../ui/row'
import { Text } from '../../ui/text'

function times({ clockIn, clockOut }: Pick<ShiftEntry, 'clockIn' | 'clockOut'>, format: Format): string {
  if (!clockOut) return `${format.time(clockIn)} onward`
  const endsLater = format.date(clockIn) !== format.date(clockOut)
  return `${format.time(clockIn)} – ${format.time(clockOut)}${endsLater ? ' next day' : ''}`
}

export const shiftTimes = (shift: ShiftEntry, format: Format): string =>
  shift.correction?.removed ? 'Did not happen' : times(shift, format)

/** Its flags and its correction, or null for an ordinary shift. */
export function shiftRemarks({ clockIn, flags, correction }: ShiftEntry, format: Format): ReactNode {
  if (flags.length === 0 && !correction) return null
  function describe({ removed, original, reason }: NonNullable<ShiftEntry['correction']>): string {
    const change = `${removed ? 'Removed' : original ? 'Corrected' : 'Added'}: ${reason}`
    if (!original) return change
    const day = format.date(original.clockIn)
    return `${change} · Was ${day === format.date(clockIn) ? '' : `${day}, `}${times(original, format)}`
  }
  return (
    <>
      {flags.map((flag) => (
        <Chip key={flag} tone="warn" label={SHIFT_FLAG_MESSAGES[flag]} />
      ))}
      {correction && (
        <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
          {describe(correction)}
        </Text>
      )}
    </>
  )
}

export const describeShift = (shift: ShiftEntry, format: Format): RowProps => ({
  title: format.date(shift.clockIn),
  subtitle: shiftTimes(shift, format),
  below: shiftRemarks(shift, format),
  value: shift.clockOut ? formatMinutes(shift.minutes) : 'Open',
})
