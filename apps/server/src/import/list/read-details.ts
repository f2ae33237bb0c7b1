import { FIELD_LABELS } from '@gym/domain/import-fields'
import { newPersonFields } from '@gym/domain/api/people'
import type { Row } from '../file/sheet.ts'
import { firstAddress, firstOfSeveral, isRounded, tidyNumber } from './cells.ts'
import type { Listed, Report } from './listed.ts'
import type { PersonRow } from './pick-rows.ts'
import { quoted, type TableReader } from './table-reader.ts'
import { meansNoNumber, meansNothing, roleMeant } from './words.ts'

const DETAILS = ['email', 'phone', 'tag', 'memberId', 'note', 'guardianId'] as const
type Detail = (typeof DETAILS)[number]

/** Reads what a person can do without. A value that is no good is left out with a remark. */
export function detailsReader(
  people: readonly PersonRow[],
  read: TableReader,
  report: Report,
): (row: Row) => Partial<Listed> {
  const fields = DETAILS.filter(read.has)
  const shared = { tag: sharedWords('tag'), memberId: sharedWords('memberId') }

  /** Words such as "needs one" in place of a number, which would make one person of all who have them. */
  function sharedWords(field: Detail): Set<string> {
    const worded = people.filter(({ row }) => /^\D+$/.test(read.cell(row, field)))
    const groups = Map.groupBy(worded, ({ row }) => read.cell(row, field).toUpperCase())
    return new Set(
      [...groups].flatMap(([word, rows]) => (rows.some(({ name }) => name !== rows[0]?.name) ? word : [])),
    )
  }

  function tidied(text: string, field: Detail): string {
    if (field === 'tag' || field === 'memberId') {
      const number = tidyNumber(text)
      return meansNoNumber(number) || shared[field].has(text.toUpperCase()) ? '' : number
    }
    if (meansNothing(text)) return ''
    return field === 'email'
      ? firstAddress(text)
      : field === 'phone'
        ? tidyNumber(firstOfSeveral(text))
        : text
  }

  function readDetail(row: Row, field: Detail): string | undefined {
    const isOwn = read.isOwn(row)
    const text = isOwn ? read.cell(row, field) : tidied(read.cell(row, field), field)
    if (!text) return undefined
    const { data, error } = newPersonFields.shape[field].safeParse(text)
    const fault =
      isRounded(text) && (!isOwn || /[.,]/.test(text))
        ? 'A spreadsheet has rounded it'
        : error?.issues[0]?.message
    if (!fault) return data ?? undefined
    report('remarks', row, `${FIELD_LABELS[field]} ${quoted(text)} is left out. ${fault}.`)
    return undefined
  }

  return (row) => {
    const details: Partial<Listed> = {}
    for (const field of fields) details[field] = readDetail(row, field)
    if (read.isOwn(row)) details.personId = read.cell(row, 'personId')
    const role = read.cell(row, 'role')
    if (role) details.role = roleMeant(role)
    if (role && !details.role) report('remarks', row, `Role ${quoted(role)} is not known, and is left out.`)
    return details
  }
}
