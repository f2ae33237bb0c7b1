import type { Day } from '@gym/domain/days'
import { dayOfSerial } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { fold, meansNoEnd } from './words.ts'

const LANGUAGES = 'en en-GB de de-AT fr es it pt nl sv da nb fi pl cs hu ro tr ru uk el'.split(' ')

/** Null is no end, and undefined is not a date. */
type EndDate = Day | null | undefined
type Order = 'day-first' | 'month-first'
/** What a cell says in each order. They differ only for dates such as 03/04/2031 and 25/04/2031. */
type Readings = Record<Order, EndDate>

/** As a heading may give it: DD/MM/YYYY, TT.MM.JJJJ or MM/DD/YY. */
export const DATE_PATTERN = /\b((dd|tt|jj)[-/.]mm|mm[-/.]dd)[-/.][yja]{2,4}\b/i

/** Settles the order of day and month for the whole column, and gives the way to read its cells. */
export function dateReader(cells: readonly string[], column: string, ask: Ask): (cell: string) => EndDate {
  const monthNamed = monthNames()
  const readings = new Map([...new Set(cells)].map((cell) => [cell, read(cell, monthNamed)]))
  const example = (fits: (reading: Readings) => unknown): string | undefined =>
    readings.entries().find(([, reading]) => fits(reading))?.[0]
  const dayFirst = example((reading) => reading['day-first'] && !reading['month-first'])
  const monthFirst = example((reading) => reading['month-first'] && !reading['day-first'])
  const either = example((reading) => reading['day-first'] !== reading['month-first'])

  let order: Order = monthFirst ? 'month-first' : 'day-first'
  const [pattern] = DATE_PATTERN.exec(column) ?? []
  if (pattern && !dayFirst && !monthFirst) order = /^m/i.test(pattern) ? 'month-first' : 'day-first'
  else if (either && Boolean(dayFirst) === Boolean(monthFirst)) {
    const doubt = dayFirst ? `has both ${dayFirst} and ${monthFirst}` : `has dates such as ${either}`
    const options = { 'day-first': 'Day first', 'month-first': 'Month first' }
    order =
      ask('dates', `Column ${column} ${doubt}. Which comes first, the day or the month?`, options) ?? order
  }
  return (cell) => readings.get(cell)?.[order]
}

/** Says whether a cell has a date that is past or one that is still to come, in whichever order it is read. */
export function tenseReader(): (cell: string) => 'past' | 'future' | undefined {
  const [monthNamed, today] = [monthNames(), new Date().toJSON()]
  return (cell) => {
    // Bare digits could be any number.
    if (!/\d[-/.]\d+[-/.]\d|\d\W+\p{L}+\W+(de )?\d\d|\d\w*, \d{4}/u.test(cell.slice(0, 80))) return undefined
    const [date] = Object.values(read(cell, monthNamed)).filter(Boolean).sort()
    return date ? (date > today ? 'future' : 'past') : undefined
  }
}

function monthNames(): (word: string) => number | undefined {
  let months: Map<string, number> | undefined
  function load(): Map<string, number> {
    const names = LANGUAGES.flatMap((language) =>
      (['long', 'short'] as const).flatMap((month) =>
        // Some languages decline the month's name beside a day.
        ([undefined, 'numeric'] as const).flatMap((day) => {
          const format = new Intl.DateTimeFormat(language, { month, day, timeZone: 'UTC' })
          return Array.from({ length: 12 }, (_, index): [string, number] => {
            const name = format.formatToParts(Date.UTC(2001, index)).find(({ type }) => type === 'month')
            return [fold(name?.value ?? ''), index + 1]
          })
        }),
      ),
    )
    return new Map([...names.reverse(), ['mrz', 3]])
  }
  return (word) => (months ??= load()).get(fold(word))
}

const TIME = /(T|\s|,)\s*(at\s)?\d\d?:\d\d.*$/i

function read(cell: string, monthNamed: (word: string) => number | undefined): Readings {
  const both = (date: EndDate): Readings => ({ 'day-first': date, 'month-first': date })
  if (cell.length > 80) return both(undefined)
  const text = cell.normalize('NFKC').replace(TIME, '')
  if (meansNoEnd(text)) return both(null)
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return both(dayOfSerial(parseInt(text)))

  const numbers = /^(19|20|99)\d{6}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : (text.match(/\d+/g) ?? [])
  const [first = '', second = '', third = ''] = numbers
  if (numbers.length === 3) {
    if (first.length === 4) return both(dateOf(first, second, third))
    return { 'day-first': dateOf(third, second, first), 'month-first': dateOf(third, first, second) }
  }
  // The last, since a weekday comes first and may look like a month: "mar. 1 avr. 2031".
  const month = (text.match(/\p{L}{3,}/gu) ?? []).map(monthNamed).findLast(Boolean)
  if (numbers.length !== 2 || !month) return both(undefined)
  return both(
    first.length === 4 ? dateOf(first, String(month), second) : dateOf(second, String(month), first),
  )
}

function dateOf(year: string, month: string, day: string): EndDate {
  if (year === '9999' || year === '0001') return null
  const fullYear = year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  // What a spreadsheet's formula makes of a blank.
  if (date === dayOfSerial(0)) return null
  return date >= '1900' && new Date(date).toJSON()?.slice(0, 10) === date ? date : undefined
}
