import { isTimeZone } from '@gym/domain/calendar'
// Hermes cannot list time zones itself.
import names from '@vvo/tzdb/time-zones-names.json'
import type { Option } from '../../ui/option'

const optionFor = (zone: string): Option<string> => ({ value: zone, label: zone.replaceAll('_', ' ') })

export const timeZoneOptions = (chosen: string): Option<string>[] =>
  [...new Set([chosen, ...names, 'UTC'])].map(optionFor)

/** The list leaves out older names such as "US/Eastern", and fixed offsets such as "Etc/GMT+5". */
export function typedTimeZone(search: string): Option<string> | null {
  const typed = search.trim().replaceAll(' ', '_')
  if (!isTimeZone(typed)) return null
  return optionFor(new Intl.DateTimeFormat('en-US', { timeZone: typed }).resolvedOptions().timeZone)
}
