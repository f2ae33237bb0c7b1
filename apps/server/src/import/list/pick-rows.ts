import type { Status } from '@gym/domain/person'
import { cellsOf, type Row } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { isFigure, isFigureLabel, isProse, isSummary } from './cells.ts'
import type { Table } from './find-table.ts'
import type { Report } from './listed.ts'
import { castsDoubt, mayNameGroup, statusOfSection } from './sections.ts'
import { quoted, type TableReader } from './table-reader.ts'

export interface PersonRow {
  row: Row
  name: string
  /** From a line such as "Cancelled members" above it. */
  section?: Status
}

/** What a row is, as far as it says by itself. `alone` is its text if that is all that it has. */
type Line = { row: Row; name: string; alone?: string } & (
  | { kind: 'person' }
  | { kind: 'section'; status: Status }
  | { kind: 'title' }
  | { kind: 'passedOver' | 'faulty'; message: string }
)

type Section = Status | 'skip'

const SHIFTED = 'It has more cells than there are headings. Put quotes around text with a separator in it.'

/** The rows that stand for people. Each of the others is reported. */
export function pickRows(table: Table, read: TableReader, ask: Ask, report: Report): PersonRow[] {
  const lines = readLines(table, read)
  const answered = askAboutSections(lines, read, ask)
  const picked: PersonRow[] = []
  let section: Section | undefined
  for (const line of lines) {
    const { row, name } = line
    const opened = line.kind === 'section' ? line.status : answered.get(line)
    if (opened) {
      section = opened
      if (row.number >= table.rows[0]!.number) report('passedOver', row, 'The heading of a section.')
    } else if (line.kind === 'person') {
      if (section === 'skip') report('passedOver', row, 'Left out with its section.')
      else picked.push({ row, name, section })
    } else if ('message' in line) report(line.kind, row, line.message)
  }
  return picked
}

function readLines({ titles, headings, rows, canShift }: Table, read: TableReader): Line[] {
  const topLines = new Set([...titles.map(cellsOf), headings].map((cells) => filled(cells).join()))
  const lines = titles.map((row): Line => {
    const cells = filled(cellsOf(row))
    const status = sectionIn(cells)
    return {
      row,
      name: '',
      alone: aloneIn(cells),
      ...(status ? { kind: 'section', status } : { kind: 'title' }),
    }
  })

  let above: Line | undefined
  function lineOf(row: Row): Line {
    const name = read.name(row) || continuedName(row, above, read)
    if (read.isOwn(row) && name) return { row, name, kind: 'person' }
    const cells = filled(read.cells(row))
    const [status, alone] = [sectionIn(cells), aloneIn(cells)]
    if (status) return { row, name, kind: 'section', status }
    if (topLines.has(cells.join()))
      return { row, name, kind: 'passedOver', message: 'The title or the headings again.' }
    if (isFooter(name, cells))
      return { row, name, alone, kind: 'passedOver', message: 'A total or a footer.' }
    if (!/\p{L}/u.test(name)) return { row, name, alone, kind: 'faulty', message: 'It has no name.' }
    if (canShift && filled(read.cells(row).slice(headings.length)).length > 0)
      return { row, name, kind: 'faulty', message: SHIFTED }
    return (above = { row, name, alone, kind: 'person' })
  }
  return lines.concat(rows.map(lineOf))
}

const STATUSES_BELOW = {
  active: 'A heading: those below are active',
  suspended: 'A heading: those below are suspended',
  expired: 'A heading: those below are expired',
}

/** Taken for a person, a heading would leave those below it with the status of the section before. */
function askAboutSections(lines: Line[], read: TableReader, ask: Ask): Map<Line, Section> {
  const people = lines.filter(({ kind }) => kind === 'person')
  const [firstRow = 0, lastRow = 0] = [people[0]?.row.number, people.at(-1)?.row.number]
  const isUsual = (is: (line: Line) => unknown): boolean => people.filter(is).length > people.length / 2
  const hasSections = lines.some(({ kind, row }) => kind === 'section' && row.number > firstRow)
  const standsOut = isUsual(({ alone }) => !alone)
  const hasFullNames = isUsual(({ name }) => name.includes(' '))

  const doubtful = lines.filter(({ kind, alone, row }) => {
    if (!alone || kind === 'section' || row.number >= lastRow) return false
    if (kind === 'title') return !read.has('status') && castsDoubt(alone)
    if (kind !== 'person') return !isSummary(alone) && !/^[*#] |@/.test(alone)
    return mayNameGroup(alone) || (standsOut && (hasSections || (hasFullNames && !alone.includes(' '))))
  })
  const answers = ask.each(
    'sections',
    'A line stands by itself above other people, and may be the heading of a section. What is it?',
    {
      // A column of statuses overrules a section.
      ...((read.has('status') ? { active: 'A heading' } : STATUSES_BELOW) as Record<Status, string>),
      skip: 'A heading: leave out those below',
      person: 'Not a heading',
    },
    doubtful.map(({ row, alone = '' }) => ({ row: row.number, describe: () => quoted(alone) })),
  )
  return new Map(
    answers.flatMap((answer, at) => (answer && answer !== 'person' ? [[doubtful[at]!, answer]] : [])),
  )
}

const filled = (cells: string[]): string[] => cells.map((text) => text.trim()).filter(Boolean)

const aloneIn = ([first = '', second]: string[]): string | undefined =>
  !second && /\p{L}/u.test(first) ? first : undefined

const sectionIn = ([first = '', second]: string[]): Status | undefined =>
  second || /:\s*\d/.test(first) ? undefined : statusOfSection(first)

function isFooter(name: string, [first = '', ...rest]: string[]): boolean {
  if (isSummary(name) || (isSummary(first) && !rest.join().includes('@'))) return true
  return rest.length === 0 ? isProse(first) : rest.every(isFigure) && isFigureLabel(first)
}

/** A report that lists someone's memberships may name them only beside the first. */
function continuedName(row: Row, above: Line | undefined, read: TableReader): string {
  const isSame = (field: 'memberId' | 'tag') =>
    above && /[1-9]/.test(read.cell(row, field)) && read.cell(row, field) === read.cell(above.row, field)
  return above && (isSame('memberId') || isSame('tag')) ? above.name : ''
}
