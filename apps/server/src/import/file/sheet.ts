import { LIMITS } from '@gym/domain/limits'
import { tooManyColumns, tooManyRows } from './refusals.ts'

export interface Row {
  /** As a spreadsheet shows it, counting blank rows. */
  number: number
  cells: string[]
}

/** Without its blank rows. */
export interface Sheet {
  name: string
  rows: Row[]
}

/** The headings are looked for among this many rows. Titles and totals get this much room beyond the limit. */
export const TOP_ROWS = 50

export function addRow(rows: Row[], number: number, cells: string[]): void {
  const last = cells.findLastIndex((cell) => cell.trim() !== '')
  if (last < 0) return
  if (last >= LIMITS.importColumns) throw tooManyColumns()
  if (rows.push({ number, cells: cells.slice(0, LIMITS.importColumns) }) > LIMITS.importRows + 2 * TOP_ROWS)
    throw tooManyRows()
}

export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
