import type { Answers } from '@gym/domain/import-fields'
import { cellsOf, TOP_ROWS, type Row } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { isAboutSomethingElse, isName, matchHeading } from './headings.ts'
import { mapColumns, type Column } from './map-columns.ts'

export interface Table {
  /** The rows above the headings. */
  titles: Row[]
  headings: string[]
  rows: Row[]
  columns: Column[]
  /** A separator in unquoted text pushes cells past the last heading. In a workbook, such cells are jottings. */
  canShift?: boolean
}

const fieldOf = (heading = '') => (heading ? matchHeading(heading)?.field : undefined)

/** A person may be "Active" and a "Member", but headings hold no address or date. */
const holdsData = (cells: string[]): boolean =>
  cells.some((cell) => /\w@\w|\d[-/.]\d\d?[-/.]\d/.test(cell.slice(0, 100)))

/** The row that reads most like headings. A score of 0 means that none does. */
export function findHeadings(rows: readonly Row[]): { index: number; score: number } {
  let best = { index: 0, score: 0 }
  for (const [index, cells] of rows.slice(0, TOP_ROWS).map(cellsOf).entries()) {
    if (holdsData(cells)) continue
    const fields = [...new Set(cells.flatMap((cell) => fieldOf(cell) ?? []))]
    const filled = Math.min(cells.filter(Boolean).length, 99)
    const score = fields.some(isName) || fields.length > 1 ? fields.length + filled / 100 : 0
    // The title "Members" reads as well as the lone heading "Name" below it.
    const isUnderTitle = filled === 1 && score > 0 && score === best.score && index === best.index + 1
    if (score > best.score || isUnderTitle) best = { index, score }
  }
  return best
}

export function findTable(all: Row[], answers: Answers, ask: Ask): Table {
  const [from, to] = headingRows(all, ask)
  const [upper = [], lower] = all.slice(from, to).map(cellsOf)
  const [headings, rows] = [lower ? joinHeadings(upper, lower) : upper, all.slice(to)]
  return {
    titles: all.slice(0, from),
    headings,
    rows,
    columns: mapColumns(headings, rows, answers),
  }
}

/** None, one or two rows, as the bounds of a slice. */
function headingRows(all: Row[], ask: Ask): [number, number] {
  const { index, score } = findHeadings(all)
  if (score > 0) {
    const top = [index - 1, index].find((at) => areStacked(all[at], all[at + 1]))
    return top === undefined ? [index, index + 1] : [top, top + 2]
  }
  const widths = all.slice(0, TOP_ROWS).map((row) => cellsOf(row).filter(Boolean).length)
  const first = widths.findIndex((width) => width > Math.max(...widths) / 2)
  const message = `No column headings were recognised. What is in row ${all[first]?.number}?`
  const kind = ask('headings', message, { headings: 'Headings', person: 'The first person' })
  return [first, kind === 'person' ? first : first + 1]
}

/** As when "Membership" spans "Start" and "End": each row has a known heading where the other is blank. */
function areStacked(upperRow?: Row, lowerRow?: Row): boolean {
  if (!upperRow || lowerRow?.number !== upperRow.number + 1) return false
  const [upper, lower] = [cellsOf(upperRow), cellsOf(lowerRow)]
  const fillsGap = (cells: string[], other: string[]): boolean =>
    cells.some((cell, at) => !other[at]?.trim() && fieldOf(cell))
  return !holdsData([...upper, ...lower]) && fillsGap(upper, lower) && fillsGap(lower, upper)
}

function joinHeadings(upper: string[], lower: string[]): string[] {
  let spanning = ''
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [above = '', below = ''] = [upper[at]?.trim(), lower[at]?.trim()]
    spanning = above || spanning
    if (!below) return above
    const both = `${spanning} ${below}`
    return fieldOf(both) || isAboutSomethingElse(spanning) ? both : below
  })
}
