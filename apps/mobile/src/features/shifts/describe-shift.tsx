import type { ShiftEntry } from '@gym/domain/api/shifts'
import type { Calendar } from '@gym/domain/calendar'
import { SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import { MINUTE } from '@gym/domain/time'
import Check from 'lucide-react-native/icons/check'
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

const CUTS = {
  start: 'Counted from midnight: the rest is in the period before',
  end: 'Counted until midnight: the rest is in the period after',
}

function clockChange({ clockIn, clockOut }: ShiftEntry, { offsetAt }: Calendar): string | null {
  const moved = clockOut ? offsetAt(Date.parse(clockOut)) - offsetAt(Date.parse(clockIn)) : 0
  if (moved === 0) return null
  return `The clocks went ${moved < 0 ? 'back' : 'forward'} ${Math.abs(moved) / MINUTE} minutes`
}

function correctionInWords({ clockIn, correction }: ShiftEntry, format: Format): string | null {
  if (!correction) return null
  const { removed, original, reason } = correction
  const change = `${removed ? 'Removed' : original ? 'Corrected' : 'Added'}: ${reason}`
  if (!original) return change
  const day = format.date(original.clockIn)
  return `${change} · Was ${day === format.date(clockIn) ? '' : `${day}, `}${times(original, format)}`
}

/** Why its hours are not simply the time from one punch to the other. */
export function shiftNotes(shift: ShiftEntry, format: Format, calendar: Calendar): string[] {
  const isPaid = shift.clockOut !== null && !shift.correction?.removed
  const lengthNotes = isPaid ? [shift.cut && CUTS[shift.cut], clockChange(shift, calendar)] : []
  return [...lengthNotes, correctionInWords(shift, format)].filter((note) => note !== null)
}

/** Its flags and its notes, or null for an ordinary shift. */
export function shiftRemarks(shift: ShiftEntry, format: Format, calendar: Calendar): ReactNode {
  const notes = shiftNotes(shift, format, calendar)
  if (shift.flags.length === 0 && notes.length === 0 && !shift.checked) return null
  return (
    <>
      {shift.flags.map((flag) => (
        <Chip key={flag} tone="warn" label={SHIFT_FLAG_MESSAGES[flag]} />
      ))}
      {shift.checked && <Chip tone="good" icon={Check} label="Checked" />}
      {notes.map((note) => (
        <Text key={note} variant="small" color="muted" style={{ flexShrink: 1 }}>
          {note}
        </Text>
      ))}
    </>
  )
}

export const shiftLength = ({ clockOut, minutes }: ShiftEntry): string =>
  clockOut ? formatMinutes(minutes) : 'Open'

export const describeShift = (shift: ShiftEntry, format: Format, calendar: Calendar): RowProps => ({
  title: format.date(shift.clockIn),
  subtitle: shiftTimes(shift, format),
  below: shiftRemarks(shift, format, calendar),
  value: shiftLength(shift),
})
