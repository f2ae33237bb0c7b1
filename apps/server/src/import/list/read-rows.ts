import { personFields } from '@gym/domain/api/people'
import type { DayRange } from '@gym/domain/days'
import type { Ask } from '../questions.ts'
import { isGarbled } from './cells.ts'
import { dateReader } from './dates.ts'
import type { Table } from './find-table.ts'
import { noRows, type Listed, type Report, type Rows } from './listed.ts'
import { pickRows } from './pick-rows.ts'
import { detailsReader } from './read-details.ts'
import { readStatuses } from './statuses.ts'
import { columnName, quoted, tableReader } from './table-reader.ts'

const GARBLED = 'The name looks garbled. Save the list as an Excel workbook (.xlsx) or as CSV UTF-8.'

/** One person for each row. A row is skipped whole if anything that decides who may come in cannot be read. */
export function readRows(table: Table, ask: Ask): Rows {
  const result = noRows()
  const read = tableReader(table)
  const report: Report = (list, row, message) =>
    void result[list].push({ row: row.number, name: read.name(row).slice(0, 120), message })

  const picked = pickRows(table, read, report)
  const statuses = readStatuses(picked, read, ask, report)
  const [endColumn = ''] = read.columns('membershipEndsOn').map(columnName)
  const ends = endColumn ? picked.map(({ row }) => read.cell(row, 'membershipEndsOn')) : []
  const readEnd = dateReader(ends, endColumn, ask)
  const readDetails = detailsReader(picked, read, report)

  picked.forEach(({ row, name }, index) => {
    const [status, end] = [statuses[index], ends[index]]
    if (status === null) return
    const person: Listed = { row: row.number, name, status }
    if (end !== undefined) {
      person.membershipEndsOn = readEnd(end)
      if (person.membershipEndsOn === undefined)
        return report('faulty', row, `${quoted(end)} in column ${endColumn} is not a date.`)
    }
    if (read.has('freezes')) {
      person.freezes = readFreezes(read.cell(row, 'freezes'))
      if (!person.freezes) return report('faulty', row, 'Write each freeze as 2031-07-01/2031-07-31.')
    }
    const nameFault = personFields.shape.name.safeParse(name).error?.issues[0]?.message
    if (nameFault) return report('faulty', row, `The name does not fit. ${nameFault}.`)
    if (isGarbled(name) && !read.isOwn(row)) report('remarks', row, GARBLED)
    result.people.push(Object.assign(person, readDetails(row)))
  })
  return result
}

function readFreezes(text: string): DayRange[] | undefined {
  const periods = (text.match(/\S+/g) ?? []).map((period) => period.split('/'))
  return personFields.shape.freezes.safeParse(periods.map(([from, to]) => ({ from, to }))).data
}
