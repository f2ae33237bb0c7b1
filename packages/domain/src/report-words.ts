// What a report says of a row, the same on the screen and in its spreadsheet.
import type { ListedChange, ListedScan } from './api/reports.ts'
import type { DayRange } from './days.ts'
import { DELETED_PERSON } from './messages.ts'

/** Refusals that can be of nobody. A new pass is nobody's while the scanner lacks the key to check it. */
const NAMELESS: ListedScan['reason'][] = ['not_a_pass', 'unknown_person', 'new_pass']

export const whoWasScanned = ({ name, reason }: ListedScan): string =>
  name ?? (NAMELESS.includes(reason) ? 'Unknown' : DELETED_PERSON)

export const whoChanged = ({ actorId, actor }: ListedChange): string =>
  actorId ? (actor ?? DELETED_PERSON) : 'The server'

export const whoWasChanged = ({ personId, name }: ListedChange): string =>
  personId ? (name ?? DELETED_PERSON) : 'The gym'

/** The audit trail holds days and instants in ISO form, and a span as its two ends around a slash. */
export const auditValueInWords = (
  value: string | null | undefined,
  format: { dateTime(iso: string): string; day(day: string): string },
): string =>
  (value ?? '')
    .replaceAll('/', ' – ')
    .replace(/\d{4}-\d\d-\d\d(T[\d:.]+Z)?/g, (iso, time) => (time ? format.dateTime(iso) : format.day(iso)))

export const reportFileName = (report: string, { from, to }: DayRange): string =>
  `${report}-${from}-to-${to}.csv`
