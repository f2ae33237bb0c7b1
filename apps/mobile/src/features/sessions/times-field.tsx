import { sessionFields, type SessionFields } from '@gym/domain/api/sessions'
import { endAfter, lengthOf } from '@gym/domain/session-plan'
import { HOUR } from '@gym/domain/time'
import { useState } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { Grid } from '../../ui/columns'
import { DateBox } from '../../ui/date-picker'
import { useField } from '../../ui/form/use-field'

type Times = Pick<SessionFields, 'start' | 'end'>

const LONGEST_NIGHT = 12 * HOUR

/** An end before the start is on the next day. When that makes a very long night, one of the times is a slip. */
export const isLikely = (times: Times): boolean =>
  !(times.end < times.start && lengthOf(times) > LONGEST_NIGHT)

const isTime = (value: unknown): value is string => sessionFields.shape.start.safeParse(value).success

/** Null until the times make a session. */
const lengthToKeep = (times: Times): number | null =>
  isTime(times.start) && isTime(times.end) && times.start !== times.end && isLikely(times)
    ? lengthOf(times)
    : null

/** Start and End. Moving the start takes the end along. */
export function TimesField({
  control,
}: {
  control: Control<z.input<typeof sessionFields>, unknown, SessionFields>
}) {
  const startField = useField({ control, name: 'start' })
  const endField = useField({ control, name: 'end' })
  const times = { start: startField.value, end: endField.value } as Times
  // Remembered, since a start that is being typed passes through other times, and through none.
  const [length, setLength] = useState(lengthToKeep(times))

  function moveStart(start: string | null): void {
    startField.onChange(start ?? '')
    if (isTime(start) && length) endField.onChange(endAfter(start, length))
  }

  function moveEnd(end: string | null): void {
    endField.onChange(end ?? '')
    setLength(lengthToKeep({ ...times, end: end ?? '' }))
  }

  return (
    <Grid pairs>
      <DateBox mode="time" label="Start" value={times.start} error={startField.error} onChange={moveStart} />
      <DateBox
        mode="time"
        label="End"
        hint={lengthToKeep(times) && times.end < times.start ? 'On the next day' : undefined}
        value={times.end}
        error={endField.error}
        onChange={moveEnd}
      />
    </Grid>
  )
}
