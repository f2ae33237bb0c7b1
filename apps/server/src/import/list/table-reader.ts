import type { Field } from '@gym/domain/import-fields'
import { cellsOf, columnLetter, type Row } from '../file/sheet.ts'
import { asWritten, tidyLine } from './cells.ts'
import type { Table } from './find-table.ts'
import type { Column } from './map-columns.ts'

export const quoted = (text: string): string => `"${text.slice(0, 60)}"`

/** As a message names it. */
export const columnName = ({ heading, index }: Column): string =>
  heading ? quoted(heading) : columnLetter(index)

const NAME_PARTS = ['firstName', 'namePrefix', 'lastName', 'secondLastName'] as const
const NO_NAME_PART = /^([-.?]*|N\/A|NULL)$/

/** A table's cells by their field. A field without a column reads as blank. */
export function tableReader({ columns }: Table) {
  const byField = Map.groupBy(columns, ({ field }) => field)
  let unpacked = { row: undefined as Row | undefined, cells: [] as string[] }
  function cells(row: Row): string[] {
    if (unpacked.row !== row) unpacked = { row, cells: cellsOf(row) }
    return unpacked.cells
  }
  const raw = (row: Row, column?: Column): string => (column ? (cells(row)[column.index] ?? '') : '')
  /** A row of this product's own export needs no tidying, and must come back exactly as it left. */
  const isOwn = (row: Row): boolean => raw(row, byField.get('personId')?.[0]) !== ''

  function cellIn(row: Row, column?: Column): string {
    const text = raw(row, column)
    return text && (isOwn(row) || column?.field === 'note' ? asWritten(text) : tidyLine(text))
  }
  const cell = (row: Row, field: Field): string => cellIn(row, byField.get(field)?.[0])

  return {
    cells,
    isOwn,
    cell,
    cellIn,
    has: (field: Field): boolean => byField.has(field),
    columns: (field: Field): Column[] => byField.get(field) ?? [],
    name(row: Row): string {
      const parts = NAME_PARTS.map((field) => cell(row, field)).filter((part) => !NO_NAME_PART.test(part))
      return (parts.length < 2 && cell(row, 'name')) || parts.join(' ')
    },
  }
}
export type TableReader = ReturnType<typeof tableReader>
