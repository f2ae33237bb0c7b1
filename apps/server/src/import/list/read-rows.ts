import { newPersonFields } from '@gym/domain/api/people'
import type { DayRange } from '@gym/domain/days'
import type { Ask } from '../questions.ts'
import { dateReader } from './dates.ts'
import type { Table } from './find-table.ts'
import { noRows, type Listed, type Report, type Rows } from './listed.ts'
import { pickRows } from './pick-rows.ts'
import { detailsReader } from './read-details.ts'
import { readStatuses } from './statuses.ts'
import { columnName, quoted, tableReader } from './table-reader.ts'

/** One person for each row. A row is skipped whole if anything that decides who may come in cannot be read. */
export function readRows(table: Table, ask: Ask): Rows {
  const result = noRows()
  const read = tableReader(table)
  const report: Report = (list, row, message) =>
    void result[list].push({ row: row.number, name: read.name(row).slice(0, 120), message })

  const picked = pickRows(table, read, ask, report)
  const statuses = readStatuses(picked, read, ask, report)
  const endColumns = [...read.columns('membershipEndsOn'), ...read.columns('leavesOn')]
  const ends = endColumns.map((column) => picked.map(({ row }) => read.cellIn(row, column)))
  const readEnd = dateReader(ends.flat(), endColumns.map(columnName).join(' or '), ask)
  const readDetails = detailsReader(picked, read, report)

  picked.forEach(({ row, name }, index) => {
    const status = statuses[index]
    if (status === null) return
    const person: Listed = { row: row.number, name, status }
    if (read.has('membershipEndsOn')) person.membershipEndsOn = null
    for (const [at, column] of endColumns.entries()) {
      const cell = ends[at]?.[index] ?? ''
      const end = readEnd(cell)
      if (end === undefined)
        return report('faulty', row, `${quoted(cell)} in column ${columnName(column)} is not a date.`)
      if (end && end < (person.membershipEndsOn ?? '9999')) person.membershipEndsOn = end
    }
    if (read.has('freezes')) {
      person.freezes = readFreezes(read.cell(row, 'freezes'))
      if (!person.freezes) return report('faulty', row, 'Write each freeze as 2031-07-01/2031-07-31.')
    }
    const nameFault = newPersonFields.shape.name.safeParse(name).error?.issues[0]?.message
    if (nameFault) return report('faulty', row, `The name does not fit. ${nameFault}.`)
    result.people.push(Object.assign(person, readDetails(row)))
  })
  return result
}

function readFreezes(text: string): DayRange[] | undefined {
  const periods = (text.match(/\S+/g) ?? []).map((period) => period.split('/'))
  return newPersonFields.shape.freezes.safeParse(periods.map(([from, to]) => ({ from, to }))).data
}
