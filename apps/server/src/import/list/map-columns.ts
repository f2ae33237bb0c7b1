import { FIELDS, hasSeveralColumns, NO_COLUMN, type Answers, type Field } from '@gym/domain/import-fields'
import { Unreadable } from '../file/refusals.ts'
import { cellsOf, columnLetter, type Row } from '../file/sheet.ts'
import { isAboutSomethingElse, matchHeading, RANKS, type Match } from './headings.ts'
import { fold, roleMeant, statusMeant, yesOrNo } from './words.ts'

export interface Column {
  index: number
  heading: string
  /** The first of its cells that are not blank. */
  values: string[]
  /** What its heading says that it holds. */
  match?: Match
  /** What is read from it. */
  field: Field | null
}

const VALUES_SAMPLED = 200

/** Goes by the headings, then by what stands under them, and last by the owner's choices. */
export function mapColumns(headings: string[], rows: Row[], answers: Answers): Column[] {
  const columns = sampleValues(headings, rows).map((values, index): Column => {
    const heading = headings[index]?.trim() ?? ''
    const match = matchHeading(heading)
    // "Expired" may say when, not whether.
    const isExpiry = match?.known === 'expired' && values.some((value) => /\d\d/.test(value))
    return { index, heading, values, match: isExpiry ? matchHeading('expiry') : match, field: null }
  })
  chooseAmongRivals(columns)
  findStatuses(columns)
  adopt(columns, 'role', roleMeant, /type|typ$|position|category|group/)
  adopt(
    columns,
    'email',
    (value) => /^[^@\s]+@\S+$/.test(value),
    /^(?!.*(emergency|trainer|coach|staff|refer))/,
  )
  settleNames(columns)
  applyAnswers(columns, answers)
  return columns
}

function sampleValues(headings: string[], rows: Row[]): string[][] {
  const values = headings.map((): string[] => [])
  for (const row of rows) {
    cellsOf(row).forEach((cell, index) => {
      const sampled = (values[index] ??= [])
      if (sampled.length < VALUES_SAMPLED && cell.trim()) sampled.push(cell.trim())
    })
  }
  return values
}

type Fits = (value: string) => unknown
export const mostly = ({ values }: Column, fits: Fits): boolean =>
  values.filter(fits).length > values.length / 2
const holds = ({ values }: Column, sign: RegExp): boolean => values.some((value) => sign.test(value))
export const holding = (columns: Column[], field: Field) => columns.find((column) => column.field === field)

const SIGNS: Partial<Record<Field, Fits>> = {
  name: (value) => /\p{L}/u.test(value),
  email: (value) => value.includes('@'),
  status: (value) => statusMeant(value) ?? yesOrNo(value),
  tag: (value) => /\d/.test(value),
}

function chooseAmongRivals(columns: Column[]): void {
  const isOwnExport = columns.some(({ match }) => match?.field === 'personId')
  const claims = columns.flatMap((column) => {
    const { match, values } = column
    if (!match || match.field === 'stopped' || (!isOwnExport && isLookAlike(column, match))) return []
    const isBorneOut = values.some(SIGNS[match.field] ?? Boolean)
    return { column, field: match.field, rank: match.rank + (isBorneOut ? 0 : RANKS.notBorneOut) }
  })
  for (const { column, field } of claims.sort((a, b) => a.rank - b.rank))
    if (!holding(columns, field)) column.field = field
}

/** "Tag" may hold labels such as VIP, "Card" a payment card, and "Renewal" how often. */
function isLookAlike(column: Column, { field, rank }: Match): boolean {
  if (field === 'membershipEndsOn') return rank >= RANKS.loose && !holds(column, /\d/)
  if (field !== 'tag') return false
  const isLabels = new Set(column.values).size < column.values.length && !holds(column, /\d/)
  return isLabels || mostly(column, isPaymentCard)
}

export const isPaymentCard = (value: string): boolean =>
  /^(visa|master ?card|amex)\b|[*•x]{4}\W?\d{4}$/i.test(value)

/** To overlook a column of statuses would make people active, so its words give it away when its heading does not. */
function findStatuses(columns: Column[]): void {
  const free = columns.filter(({ field, values }) => !field && values.length > 0)
  for (const column of free.filter(({ match, heading }) => !match && !isAboutSomethingElse(heading))) {
    const meanings = column.values.map(statusMeant).filter(Boolean)
    const isTelling = meanings.length > column.values.length / (meanings.includes('active') ? 5 : 2)
    const isAmongPlans = meanings.length > 0 && /^(membership|plan)(type)?$/.test(fold(column.heading))
    if ((isTelling || isAmongPlans) && !holding(columns, 'status')) column.field = 'status'
  }
  for (const column of free) {
    const { match, heading, values } = column
    const isFlag = match?.field === 'stopped' && !holds(column, /[2-9]/)
    const isSecond =
      match?.field === 'status' &&
      (values.some(SIGNS.status!) || (match.rank < RANKS.loose && /status/i.test(heading)))
    if (isFlag || isSecond) column.field = 'stopped'
  }
}

function adopt(columns: Column[], field: Field, fits: Fits, heading: RegExp): void {
  if (holding(columns, field)) return
  const found = columns.find((one) => !one.field && heading.test(fold(one.heading)) && mostly(one, fits))
  if (found) found.field = field
}

/** Beside "Vorname", "Name" is the last name; beside "Apellidos", "Nombre" is the first. "Member" may be neither. */
function settleNames(columns: Column[]): void {
  const [name, first, last] = (['name', 'firstName', 'lastName'] as const).map((one) => holding(columns, one))
  const part = first ?? last
  if (!name || !part) return
  const isOfAnother = name.match!.rank >= RANKS.ofAnother
  if (isOfAnother || mostly(name, (value) => !SIGNS.name!(value) || /^(yes|no|true|false)$/i.test(value)))
    return void (name.field = null)
  if (first && last) return
  const words = new Set(name.values.flatMap((whole) => (whole.includes(' ') ? whole.split(/[ ,]+/) : [])))
  const inWhole = part.values.filter((value) => words.has(value.split(' ')[0] ?? ''))
  if (inWhole.length >= part.values.length / 2) part.field = null
  else name.field = first ? 'lastName' : 'firstName'
}

function applyAnswers(columns: Column[], answers: Answers): void {
  function named(text: string): Column {
    const column =
      columns.find(({ index }) => columnLetter(index) === text) ??
      columns.find(({ heading }) => fold(heading) === fold(text))
    if (!column) throw new Unreadable(`The file has no column "${text}".`)
    return column
  }
  for (const column of columns) if (column.field && answers[column.field]) column.field = null
  for (const field of FIELDS) {
    const answer = answers[field]
    if (!answer || answer === NO_COLUMN) continue
    for (const text of hasSeveralColumns(field) ? answer.split(',') : [answer]) named(text).field = field
  }
}
