import type { Preview } from '@gym/domain/api/imports'
import { FIELDS, NO_COLUMN, type Answers, type Field } from '@gym/domain/import-fields'
import { Unreadable } from '../file/refusals.ts'
import { cellsOf, columnLetter, TOP_ROWS, type Row } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { isAboutSomethingElse, matchHeading } from './headings.ts'
import { stopIn } from './statuses.ts'
import { fold, roleMeant, statusMeant, yesOrNo } from './words.ts'

/** The index of the column that each field is read from. */
export type Mapping = Partial<Record<Field, number>>

export interface Table {
  headings: string[]
  rows: Row[]
  mapping: Mapping
  columns: Preview['columns']
  /** A separator in unquoted text pushes cells past the last heading. In a workbook, such cells are jottings. */
  canShift?: boolean
}

const NAMES: Field[] = ['name', 'firstName', 'lastName']
export const hasNames = (mapping: Mapping): boolean => NAMES.some((field) => field in mapping)

function byHeadings(headings: readonly string[]): Mapping {
  const matches = headings.flatMap((heading, index) => {
    const match = heading ? matchHeading(heading) : undefined
    return match ? { ...match, index } : []
  })
  const mapping: Mapping = {}
  for (const { field, index } of matches.sort((a, b) => a.rank - b.rank)) mapping[field] ??= index
  return mapping
}

/** The row that reads most like headings. A score of 0 means that none does. */
export function findHeadings(rows: readonly Row[]): { index: number; score: number } {
  let best = { index: 0, score: 0 }
  rows
    .slice(0, TOP_ROWS)
    .map(cellsOf)
    .forEach((cells, index) => {
      const mapping = byHeadings(cells)
      // A person may be "Active" and a "Member", but headings hold no address or date.
      if (cells.some((cell) => /\w@\w|\d[-/.]\d\d?[-/.]\d/.test(cell.slice(0, 100)))) return
      const [fields, filled] = [Object.keys(mapping).length, cells.filter(Boolean).length]
      const score = hasNames(mapping) || fields > 1 ? fields + Math.min(filled, 99) / 100 : 0
      if (score > best.score) best = { index, score }
    })
  return best
}

export function findTable(all: Row[], answers: Answers, ask: Ask): Table {
  let { index } = findHeadings(all)
  if (findHeadings(all).score === 0) {
    const widths = all.slice(0, TOP_ROWS).map((row) => cellsOf(row).filter(Boolean).length)
    const first = widths.findIndex((width) => width > Math.max(...widths) / 2)
    const message = `No column headings were recognised. What is in row ${all[first]?.number}?`
    const kind = ask('headings', message, { headings: 'Headings', person: 'The first person' })
    if (kind === 'person') return mapped([], all.slice(first), answers)
    index = first
  }
  return mapped(all.slice(index, index + 1).flatMap(cellsOf), all.slice(index + 1), answers)
}

function mapped(headings: string[], rows: Row[], answers: Answers): Table {
  const top = rows.slice(0, 500).map(cellsOf)
  const width = Math.max(headings.length, ...top.map((cells) => cells.length))
  const values = Array.from({ length: width }, (_, index) =>
    top.flatMap((cells) => cells[index]?.trim() || []),
  )
  const mapping = byHeadings(headings)
  refineByValues(mapping, headings, values)
  applyAnswers(mapping, headings, width, answers)

  const columns = values.map(([sample = ''], index) => ({
    letter: columnLetter(index),
    heading: (headings[index] ?? '').trim().slice(0, 80),
    sample: sample.slice(0, 80),
    field: FIELDS.find((field) => mapping[field] === index) ?? null,
  }))
  return { headings, rows, mapping, columns: columns.filter(({ heading, sample }) => heading || sample) }
}

function refineByValues(mapping: Mapping, headings: string[], values: string[][]): void {
  const mostly = (index: number, fits: (value: string) => unknown): boolean =>
    (values[index] ?? []).filter(fits).length > (values[index]?.length ?? 0) / 2
  function adopt(field: Field, fits: (value: string) => unknown, heading: RegExp): void {
    const taken = Object.values(mapping)
    const index = values.findIndex(
      (_, at) => !taken.includes(at) && heading.test(fold(headings[at] ?? '')) && mostly(at, fits),
    )
    if (index >= 0) mapping[field] ??= index
  }

  // "Cancelled" may hold dates, and "Tag" or "Card" may hold labels such as VIP or Visa.
  if (mapping.stopped !== undefined && !mostly(mapping.stopped, yesOrNo)) delete mapping.stopped
  const { tag } = mapping
  const isLabels = (list: string[] = []): boolean =>
    new Set(list).size < list.length && !list.some((value) => /\d/.test(value))
  if (tag !== undefined && isLabels(values[tag])) delete mapping.tag
  findStatuses(mapping, headings, values)
  adopt('role', roleMeant, /type|typ$|position|category|group/)
  adopt('email', (value) => /^[^@\s]+@\S+$/.test(value), /^(?!.*(emergency|trainer|coach|staff|refer))/)

  // Beside "Vorname", "Name" is the last name; beside "Apellidos", "Nombre" is the first.
  const { name, firstName, lastName } = mapping
  if (name === undefined || (firstName === undefined) === (lastName === undefined)) return
  const [wholes = [], parts = []] = [values[name], values[firstName ?? lastName ?? name]]
  const words = new Set(wholes.flatMap((whole) => (whole.includes(' ') ? whole.split(/[ ,]+/) : [])))
  const isWhole = parts.filter((part) => words.has(part.split(' ')[0] ?? '')).length >= parts.length / 2
  if (isWhole) return void delete mapping[firstName === undefined ? 'lastName' : 'firstName']
  mapping[firstName === undefined ? 'firstName' : 'lastName'] = name
  delete mapping.name
}

/** To overlook a column of statuses would make people active, so its words give it away when its heading does not. */
function findStatuses(mapping: Mapping, headings: string[], values: string[][]): void {
  values.forEach((cells, index) => {
    const heading = headings[index] ?? ''
    if (Object.values(mapping).includes(index) || isAboutSomethingElse(heading)) return
    const meanings = cells.map(statusMeant).filter(Boolean)
    const isSecond = matchHeading(heading)?.field === 'status'
    if (isSecond && cells.some((cell) => stopIn(heading, cell))) mapping.stopped ??= index
    else if (meanings.length > (meanings.includes('active') ? cells.length / 5 : cells.length / 2))
      mapping.status ??= index
  })
}

function applyAnswers(mapping: Mapping, headings: string[], width: number, answers: Answers): void {
  const letters = Array.from({ length: width }, (_, index) => columnLetter(index))
  for (const field of FIELDS) {
    const column = answers[field]
    if (column === undefined) continue
    delete mapping[field]
    if (column === NO_COLUMN) continue
    const index = letters.includes(column)
      ? letters.indexOf(column)
      : headings.findIndex((heading) => fold(heading) === fold(column))
    if (index < 0) throw new Unreadable(`The file has no column "${column}".`)
    for (const other of FIELDS) if (mapping[other] === index && !(other in answers)) delete mapping[other]
    mapping[field] = index
  }
}
