import { FIELD_LABELS, type Field, type PreviewLine } from '@gym/domain/api/imports'
import { personFields, type PersonFields } from '@gym/domain/api/people'
import type { Status } from '@gym/domain/person'
import { columnLetter, type Row } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import {
  asWritten,
  firstAddress,
  isRounded,
  isSummary,
  statusOfSection,
  tidyLine,
  tidyNumber,
} from './cells.ts'
import { dateReader } from './dates.ts'
import type { Table } from './find-table.ts'
import { statusReader } from './statuses.ts'
import { meansNoNumber, meansNothing, roleMeant, statusMeant, yesOrNo } from './words.ts'

/** A person as a file gives them. What it does not say is undefined. */
export interface Listed extends Partial<PersonFields> {
  row: number
  name: string
  /** Their id in the gym that exported the file, which `guardianId` refers to as well. */
  personId?: string
}

export interface Rows {
  people: Listed[]
  /** Rows that should have been people. */
  faulty: PreviewLine[]
  /** Totals, repeated headings and the like. */
  passedOver: PreviewLine[]
  /** About people who are imported all the same. */
  remarks: PreviewLine[]
}

const DETAILS = ['email', 'phone', 'tag', 'memberId', 'note', 'guardianId'] as const
const quoted = (text: string): string => `"${text.slice(0, 60)}"`

export function readRows({ headings, rows, mapping }: Table, ask: Ask): Rows {
  const result: Rows = { people: [], faulty: [], passedOver: [], remarks: [] }
  const raw = ({ cells }: Row, field: Field): string => cells[mapping[field] ?? -1] ?? ''
  // A row of this product's own export needs no tidying, and must come back exactly as it left.
  const isOwn = (row: Row): boolean => raw(row, 'personId') !== ''
  const cell = (row: Row, field: Field): string => {
    const text = raw(row, field)
    return text && (isOwn(row) || field === 'note' ? asWritten(text) : tidyLine(text))
  }
  const nameOf = (row: Row): string => {
    const parts = [cell(row, 'firstName'), cell(row, 'lastName')].filter(
      (part) => !/^([-.?]*|N\/A|NULL)$/.test(part),
    )
    return parts.length === 2 ? parts.join(' ') : cell(row, 'name') || parts.join('')
  }
  const note = (list: keyof Omit<Rows, 'people'>, row: Row, message: string): void =>
    void result[list].push({ row: row.number, name: nameOf(row).slice(0, 120), message })
  const headingOf = (field: Field): string => headings[mapping[field] ?? -1]?.trim() ?? ''
  const columnOf = (field: Field): string =>
    headingOf(field) ? quoted(headingOf(field)) : columnLetter(mapping[field] ?? 0)

  const headingLine = headings.join('')
  const candidates: { row: Row; name: string; section?: Status }[] = []
  let section: Status | undefined
  for (const row of rows) {
    const name = nameOf(row)
    const [first = '', ...others] = row.cells.filter((text) => text.trim()).map((text) => text.trim())
    if (isOwn(row) && name) candidates.push({ row, name })
    else if (row.cells.join('') === headingLine) note('passedOver', row, 'The headings again.')
    else if (others.length === 0 && statusOfSection(first)) {
      section = statusOfSection(first)
      note('passedOver', row, 'The heading of a section.')
    } else if (
      isSummary(name) ||
      (!cell(row, 'email').includes('@') && isSummary(first)) ||
      (others.length === 0 && /:/.test(first))
    )
      note('passedOver', row, 'A total or a footer.')
    else if (!/\p{L}/u.test(name)) note('faulty', row, 'It has no name.')
    else if (headings.length > 0 && row.cells.slice(headings.length).some((text) => text.trim()))
      note(
        'faulty',
        row,
        'It has more cells than there are headings. Put quotes around text with a separator in it.',
      )
    else candidates.push({ row, name, section })
  }

  const cellsOf = (field: Field): string[] =>
    field in mapping ? candidates.map(({ row }) => cell(row, field)) : []
  const [statuses, ends] = [cellsOf('status'), cellsOf('membershipEndsOn')]
  const readStatus = statusReader(statuses, headingOf('status'), columnOf('status'), ask)
  const readEnd = dateReader(ends, columnOf('membershipEndsOn'), ask)
  const whenStopped = statusMeant(headingOf('stopped')) === 'expired' ? 'expired' : 'suspended'

  function readDetail(row: Row, field: (typeof DETAILS)[number]): string | undefined {
    let text = cell(row, field)
    if (!text) return undefined
    if (!isOwn(row)) {
      if (field === 'tag' || field === 'memberId' || field === 'phone') text = tidyNumber(text)
      if (field === 'tag' || field === 'memberId' ? meansNoNumber(text) : meansNothing(text)) return undefined
      if (field === 'email') text = firstAddress(text)
    }
    const { data, error } = personFields.shape[field].safeParse(text)
    const fault = !isOwn(row) && isRounded(text) ? 'A spreadsheet has rounded it' : error?.issues[0]?.message
    if (!fault) return data ?? undefined
    note('remarks', row, `${FIELD_LABELS[field]} ${quoted(text)} is left out. ${fault}.`)
    return undefined
  }

  candidates.forEach(({ row, name, section }, index) => {
    const [word, end] = [statuses[index], ends[index]]
    const status = word === undefined ? section : readStatus(word)
    if (status === null) return
    if (status === 'skip') return note('passedOver', row, `Left out for its status ${quoted(word ?? '')}.`)
    const membershipEndsOn = end === undefined ? undefined : readEnd(end)
    if (end !== undefined && membershipEndsOn === undefined)
      return note('faulty', row, `${quoted(end)} in column ${columnOf('membershipEndsOn')} is not a date.`)
    const nameFault = personFields.shape.name.safeParse(name).error?.issues[0]?.message
    if (nameFault) return note('faulty', row, `The name does not fit. ${nameFault}.`)

    const person: Listed = { row: row.number, name, status, membershipEndsOn }
    if ('stopped' in mapping && (status ?? 'active') === 'active')
      person.status = yesOrNo(cell(row, 'stopped')) === 'yes' ? whenStopped : status
    if ('freezes' in mapping) {
      const periods = cell(row, 'freezes').match(/\S+/g) ?? []
      const freezes = periods.map((period) => period.split('/')).map(([from, to]) => ({ from, to }))
      person.freezes = personFields.shape.freezes.safeParse(freezes).data
      if (!person.freezes) return note('faulty', row, 'Write each freeze as 2031-07-01/2031-07-31.')
    }
    if (isOwn(row)) person.personId = cell(row, 'personId')
    const role = cell(row, 'role')
    if (role) person.role = roleMeant(role)
    if (role && !person.role) note('remarks', row, `Role ${quoted(role)} is not known, and is left out.`)
    for (const field of DETAILS) if (field in mapping) person[field] = readDetail(row, field)
    result.people.push(person)
  })
  return result
}
