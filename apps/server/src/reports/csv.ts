import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import type { Calendar } from '@gym/domain/calendar'
import type { DayRange } from '@gym/domain/days'
import { reportFileName } from '@gym/domain/report-words'
import { MINUTE } from '@gym/domain/time'
import Papa from 'papaparse'
import type { Page, PageOptions } from '../db/paging.ts'
import type { Download } from '../http/route.ts'

export interface CsvOptions {
  calendar: Calendar
  decimal?: 'point' | 'comma'
}

export interface CsvFormat {
  timeZone: string
  /** On the gym's clock, in a form that Excel reads as a date in any language. */
  dateTime(iso: string | null | undefined): string
  /** Tells apart the two passes of the hour that repeats in autumn. */
  offset(iso: string | null): string
  decimal(value: number): string
}

/** Each heading with the way to its cell. */
export type CsvColumns<Row> = Record<
  string,
  (row: Row, format: CsvFormat) => string | number | null | undefined
>

// Spreadsheets also take the full-width signs, and some skip spaces first.
const FORMULA = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/
/** The apostrophe put before such a cell. One that has its own gets another, so that an import can take one off. */
export const ESCAPED_FORMULA = new RegExp(`^'(?=${FORMULA.source.slice(1)})`)

export const inHours = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`

const offsetInWords = (offset: number): string =>
  `UTC${offset < 0 ? '-' : '+'}${inHours(Math.abs(offset) / MINUTE)}`

/** A spreadsheet that is made as it is read, one batch at a time, so its size costs no memory. */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  batches: AsyncIterable<readonly Row[]>,
  { calendar, decimal = 'point' }: CsvOptions,
): Readable {
  const [mark, delimiter] = decimal === 'comma' ? [',', ';'] : ['.', ',']
  const format: CsvFormat = {
    timeZone: calendar.timeZone,
    dateTime: (iso) => (iso ? `${calendar.dayOf(Date.parse(iso))} ${calendar.timeOf(Date.parse(iso))}` : ''),
    offset: (iso) => (iso ? offsetInWords(calendar.offsetAt(Date.parse(iso))) : ''),
    decimal: (value) => value.toFixed(2).replace('.', mark),
  }
  // Quotes keep a name whole where Excel splits on the other separator.
  const lines = (rows: unknown[][]): string =>
    `${Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA, quotes: true })}\r\n`
  const cells = Object.values(columns)

  async function* text(): AsyncGenerator<string> {
    // The byte order mark makes Excel read UTF-8.
    yield Papa.BYTE_ORDER_MARK + lines([Object.keys(columns)])
    for await (const batch of batches) {
      if (batch.length > 0) yield lines(batch.map((row) => cells.map((cell) => cell(row, format))))
      // SQLite answers without leaving the event loop, and scans must get their turn.
      await setImmediate()
    }
  }
  return Readable.from(text(), { objectMode: false })
}

export type PageReader<Row> = (after: string | null | undefined, options?: PageOptions) => Promise<Page<Row>>

/** Few, since a scan waits for the batch that is being made. */
export const ROWS_PER_BATCH = 100

/** Every row, oldest first. */
export async function* everyPage<Row>(read: PageReader<Row>): AsyncGenerator<Row[]> {
  let after: string | null = null
  do {
    const page: Page<Row> = await read(after, { size: ROWS_PER_BATCH, order: 'asc' })
    yield page.rows
    after = page.next
  } while (after)
}

export const csvReport = <Row>(
  name: string,
  columns: CsvColumns<Row>,
  read: PageReader<Row>,
  options: CsvOptions & DayRange,
): Download => ({
  fileName: reportFileName(name, options),
  content: csvStream(columns, everyPage(read), options),
})
