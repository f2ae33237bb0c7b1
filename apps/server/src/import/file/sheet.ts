import { addDays, type Day } from '@gym/domain/days'
import { LIMITS } from '@gym/domain/limits'
import { tooManyColumns, tooManyRows } from './refusals.ts'

/** A row that is not blank. */
export interface Row {
  /** As a spreadsheet shows it, counting blank rows. */
  number: number
  /** Its cells as one string, which takes a third of the memory. */
  packed: string
}

const BETWEEN_CELLS = '\uffff'
export const cellsOf = ({ packed }: Row): string[] => packed.split(BETWEEN_CELLS)

/** The headings are looked for among this many rows. Titles and totals get this much room beyond the limit. */
export const TOP_ROWS = 50

export function addRow(rows: Row[], number: number, cells: string[]): void {
  const last = cells.findLastIndex((cell) => cell.trim() !== '')
  if (last < 0) return
  if (last >= LIMITS.importColumns) throw tooManyColumns()
  const packed = cells.slice(0, LIMITS.importColumns).join(BETWEEN_CELLS)
  if (rows.push({ number, packed }) > LIMITS.importRows + 2 * TOP_ROWS) throw tooManyRows()
}

/** A family's rows may share one merged cell for their end date. Left blank, the others would have no end. */
export function spreadDate([top, ...below]: Row[], column: number): void {
  const date = top && cellsOf(top)[column]
  if (!date || !/\d[-/.]\w+[-/.]\d/.test(date)) return
  for (const row of below) row.packed = Object.assign(cellsOf(row), { [column]: date }).join(BETWEEN_CELLS)
}

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))

const LAST_SERIAL = 2_958_465

/** A spreadsheet keeps a date as a count of days. */
export const dayOfSerial = (serial: number): Day | undefined =>
  serial >= 0 && serial < LAST_SERIAL + 1 ? addDays('1899-12-30', Math.floor(serial)) : undefined
