import type { ShiftEntry } from '@gym/domain/api/shifts'
import { SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import Flag from 'lucide-react-native/icons/flag'
import type { Format } from '../../state/format'
import type { RowProps } from '../../ui/row'

export function describeShift(shift: ShiftEntry, format: Format): RowProps {
  const { clockIn, clockOut, minutes, flags, correction } = shift
  function times(start: string, end: string | null): string {
    if (!end) return `${format.dateTime(start)} onward`
    return `${format.dateTime(start)} – ${format.date(start) === format.date(end) ? format.time(end) : format.dateTime(end)}`
  }
  const notes = flags.map((flag) => SHIFT_FLAG_MESSAGES[flag])
  if (correction) {
    const { removed, original, reason } = correction
    notes.push(`${removed ? 'Removed' : original ? 'Corrected' : 'Added'}: ${reason}`)
    if (original) notes.push(`Was ${times(original.clockIn, original.clockOut)}`)
  }
  return {
    title: times(clockIn, clockOut),
    subtitle: notes.join(' · '),
    icon: flags.length > 0 ? Flag : undefined,
    value: clockOut ? formatMinutes(minutes) : 'Open',
  }
}
