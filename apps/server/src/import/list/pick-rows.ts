import type { Status } from '@gym/domain/person'
import type { Row } from '../file/sheet.ts'
import { isSummary, statusOfSection } from './cells.ts'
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
  { headings, rows, canShift }: Table,
  read: TableReader,
  report: Report,
): PersonRow[] {
  const filled = (cells: string[]): string[] => cells.map((text) => text.trim()).filter(Boolean)
  const filledHeadings = filled(headings)
  const picked: PersonRow[] = []
  let section: Status | undefined
  for (const row of rows) {
    const name = read.name(row)
    const cells = filled(read.cells(row))
    const [first = ''] = cells
    const alone = cells.length === 1 ? first : ''
    const isFooter =
      alone.includes(':') || isSummary(name) || (isSummary(first) && !cells.join().includes('@'))

    if (read.isOwn(row) && name) picked.push({ row, name })
    else if (first === filledHeadings[0] && cells.join() === filledHeadings.join())
      report('passedOver', row, 'The headings again.')
    else if (alone && statusOfSection(alone)) {
      section = statusOfSection(alone)
      report('passedOver', row, 'The heading of a section.')
    } else if (isFooter) report('passedOver', row, 'A total or a footer.')
    else if (!/\p{L}/u.test(name)) report('faulty', row, 'It has no name.')
    else if (canShift && filled(read.cells(row).slice(headings.length)).length > 0)
      report('faulty', row, SHIFTED)
    else picked.push({ row, name, section })
  }
  return picked
}
