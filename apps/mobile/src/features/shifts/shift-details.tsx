import type { PunchEntry, ShiftEntry } from '@gym/domain/api/shifts'
import { DELETED_PERSON, SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { LATE_ARRIVAL, type ShiftFlag } from '@gym/domain/shift-flags'
import { HOUR } from '@gym/domain/time'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useFormat, type Format } from '../../state/format'
import { useGymState } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { Row } from '../../ui/row'
import { Text } from '../../ui/text'
import { shiftLength, shiftNotes, shiftTimes } from './describe-shift'

const FLAG_EXPLANATIONS: Record<ShiftFlag, string> = {
  auto_closed: 'Nobody clocked out, so the end is a guess, and probably too late.',
  long: 'Two shifts may have run together because a punch was missed.',
  night: 'After a missed punch, the night between two days counts as a shift.',
  other_direction: 'The scanner said “in” where this counts “out”, or the reverse. A punch may be missing.',
  clock_jumped: 'The scanner’s time changed while it was offline, so these times may be wrong.',
  arrived_late: `It came over ${LATE_ARRIVAL / HOUR} hours after its time. The scanner was offline, or it was made up later.`,
  backdated: 'The scanner was online after this time, and did not have the punch then.',
  undone_late: 'A punch was taken back well after it was made, which changed these hours.',
  scanned_since: 'The punches for these hours have changed since. The correction is what counts.',
  after_flagged: 'If a punch is missing earlier, in and out are swapped here too.',
}

const KINDS = { in: 'In', out: 'Out', undone: 'Undone' }
const SOURCES = { scan: 'Scanned', button: 'Pressed', owner: 'Added' }

function originOf({ at, source, by, receivedAt, startsShift, reason }: PunchEntry, format: Format): string {
  const arrival = format.date(receivedAt) === format.date(at) ? format.time : format.dateTime
  return [
    `${SOURCES[source]} by ${by ?? DELETED_PERSON}`,
    `arrived ${arrival(receivedAt)}`,
    startsShift && '“I am starting now”',
    reason,
  ]
    .filter(Boolean)
    .join(' · ')
}

interface ShiftDetailsProps {
  shift: ShiftEntry
  /** A button beside a punch. */
  actionFor?(punch: PunchEntry): ReactNode
}

/** One shift in full: its hours, what each flag means, and where each punch came from. */
export function ShiftDetails({ shift, actionFor }: ShiftDetailsProps) {
  const format = useFormat()
  const { calendar } = useGymState()
  return (
    <>
      <View>
        <Text strong>{format.date(shift.clockIn)}</Text>
        <Text tabular>{`${shiftTimes(shift, format)} · ${shiftLength(shift)}`}</Text>
        {shiftNotes(shift, format, calendar).map((note) => (
          <Text key={note} variant="small" color="muted">
            {note}
          </Text>
        ))}
      </View>
      {shift.flags.map((flag) => (
        <Banner key={flag} tone="warn" message={SHIFT_FLAG_MESSAGES[flag]} detail={FLAG_EXPLANATIONS[flag]} />
      ))}
      {/* A stop for Tab, or a keyboard could not scroll down to it. */}
      <View role="group" aria-label="Punches" tabIndex={0}>
        {shift.punches.map((punch) => (
          <Row
            key={punch.id}
            title={`${KINDS[punch.kind]} ${format.time(punch.at)}`}
            subtitle={originOf(punch, format)}
            trailing={actionFor?.(punch)}
          />
        ))}
      </View>
    </>
  )
}
