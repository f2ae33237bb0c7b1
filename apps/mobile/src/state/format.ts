import type { Day } from '@gym/domain/days'
import { useMemo } from 'react'
import { useGymState } from './gym'

type Instant = number | string

/** In the device's language and the gym's time zone. */
export interface Format {
  time(at: Instant): string
  date(at: Instant): string
  dateTime(at: Instant): string
  day(day: Day): string
  shortDay(day: Day): string
  weekday(day: Day): string
}

const TIME = { hour: 'numeric', minute: '2-digit' } as const
const DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const

/** A formatter is costly to make, so each is made on first use. */
function formatter(options: Intl.DateTimeFormatOptions): (at: Instant) => string {
  let format: Intl.DateTimeFormat | undefined
  return (at) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(new Date(at))
}

export const formatDay: Format['day'] = formatter({ ...DATE, weekday: undefined, timeZone: 'UTC' })

export function useFormat(): Format {
  const { timeZone } = useGymState().gym
  return useMemo(
    () => ({
      time: formatter({ ...TIME, timeZone }),
      date: formatter({ ...DATE, timeZone }),
      dateTime: formatter({ ...DATE, ...TIME, timeZone }),
      day: formatDay,
      shortDay: formatter({ day: 'numeric', month: 'short', timeZone: 'UTC' }),
      weekday: formatter({ weekday: 'short', timeZone: 'UTC' }),
    }),
    [timeZone],
  )
}
