import type { Field } from '@gym/domain/import-fields'
import { cellsOf, columnLetter, type Row } from '../file/sheet.ts'
import { asWritten, tidyLine } from './cells.ts'
import type { Table } from './find-table.ts'

export const quoted = (text: string): string => `"${text.slice(0, 60)}"`

const NO_NAME_PART = /^([-.?]*|N\/A|NULL)$/

/** A table's cells by their field. A field without a column reads as blank. */
export function tableReader({ headings, mapping }: Table) {
  let unpacked = { row: undefined as Row | undefined, cells: [] as string[] }
  function cells(row: Row): string[] {
    if (unpacked.row !== row) unpacked = { row, cells: cellsOf(row) }
    return unpacked.cells
  }
  function raw(row: Row, field: Field): string {
    const index = mapping[field]
    return index === undefined ? '' : (cells(row)[index] ?? '')
  }
  /** A row of this product's own export needs no tidying, and must come back exactly as it left. */
  const isOwn = (row: Row): boolean => raw(row, 'personId') !== ''
  const heading = (field: Field): string => headings[mapping[field] ?? Infinity]?.trim() ?? ''

  function cell(row: Row, field: Field): string {
    const text = raw(row, field)
    return text && (isOwn(row) || field === 'note' ? asWritten(text) : tidyLine(text))
  }

  return {
    cells,
    isOwn,
    heading,
    cell,
    has: (field: Field): boolean => field in mapping,
    /** As a message names it. */
    column: (field: Field): string =>
      heading(field) ? quoted(heading(field)) : columnLetter(mapping[field] ?? 0),
    name(row: Row): string {
      const parts = [cell(row, 'firstName'), cell(row, 'lastName')].filter((part) => !NO_NAME_PART.test(part))
      return parts.length === 2 ? parts.join(' ') : cell(row, 'name') || parts.join('')
    },
  }
}
export type TableReader = ReturnType<typeof tableReader>
