import type { Status } from '@gym/domain/person'
import type { Row } from '../file/sheet.ts'
import { isFigure, isFigureLabel, isProse, isSummary, statusOfSection } from './cells.ts'
import type { Table } from './find-table.ts'
import type { Report } from './listed.ts'
import type { TableReader } from './table-reader.ts'

export interface PersonRow {
  row: Row
  name: string
  /** From a line such as "Cancelled members" above it. */
  section?: Status
}

const SHIFTED = 'It has more cells than there are headings. Put quotes around text with a separator in it.'

/** The rows that stand for people. Each of the others is reported. */
export function pickRows(
  { titles, headings, rows, canShift }: Table,
  read: TableReader,
  report: Report,
): PersonRow[] {
  const topLines = new Set([...titles, headings].map((cells) => filled(cells).join()))
  const picked: PersonRow[] = []
  let section = titles.map((cells) => sectionIn(filled(cells))).findLast(Boolean)
  for (const row of rows) {
    const name = read.name(row) || continuedName(row, picked.at(-1), read)
    const cells = filled(read.cells(row))

    if (read.isOwn(row) && name) picked.push({ row, name })
    else if (sectionIn(cells)) {
      section = sectionIn(cells)
      report('passedOver', row, 'The heading of a section.')
    } else if (topLines.has(cells.join())) report('passedOver', row, 'The title or the headings again.')
    else if (isFooter(name, cells)) report('passedOver', row, 'A total or a footer.')
    else if (!/\p{L}/u.test(name)) report('faulty', row, 'It has no name.')
    else if (canShift && filled(read.cells(row).slice(headings.length)).length > 0)
      report('faulty', row, SHIFTED)
    else picked.push({ row, name, section })
  }
  return picked
}

const filled = (cells: string[]): string[] => cells.map((text) => text.trim()).filter(Boolean)

const sectionIn = ([first = '', second]: string[]): Status | undefined =>
  second || /:\s*\d/.test(first) ? undefined : statusOfSection(first)

function isFooter(name: string, [first = '', ...rest]: string[]): boolean {
  if (isSummary(name) || (isSummary(first) && !rest.join().includes('@'))) return true
  return rest.length === 0 ? isProse(first) : rest.every(isFigure) && isFigureLabel(first)
}

/** A report that lists someone's memberships may name them only beside the first. */
function continuedName(row: Row, above: PersonRow | undefined, read: TableReader): string {
  const isSame = (field: 'memberId' | 'tag') =>
    above && /[1-9]/.test(read.cell(row, field)) && read.cell(row, field) === read.cell(above.row, field)
  return above && (isSame('memberId') || isSame('tag')) ? above.name : ''
}
