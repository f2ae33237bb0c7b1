import type { Status } from '@gym/domain/person'
import { columnLetter } from '../file/sheet.ts'
import type { Ask } from '../questions.ts'
import { tenseReader } from './dates.ts'
import type { Report } from './listed.ts'
import type { Column } from './map-columns.ts'
import type { PersonRow } from './pick-rows.ts'
import { columnName, quoted, type TableReader } from './table-reader.ts'
import { fold, meansNothing, roleMeant, statusMeant, yesOrNo } from './words.ts'

const OPTIONS = { active: 'Active', suspended: 'Suspended', expired: 'Expired', skip: 'Leave out' }
/** Any more words are asked about once these are answered. */
const MOST_OPEN = 20

/** Null is for a word that waits for its answer. */
type Meaning = keyof typeof OPTIONS | null

/**
 * Each person's status: undefined where the file gives none, and null for someone who is not to be imported.
 * A further column about status can stop someone whom the first calls active, and never the reverse.
 */
export function readStatuses(
  people: readonly PersonRow[],
  read: TableReader,
  ask: Ask,
  report: Report,
): (Status | null | undefined)[] {
  const statuses: (Status | null | undefined)[] = people.map(({ section }) => section)
  for (const column of [...read.columns('status'), ...read.columns('stopped')]) {
    const isFirst = column.field === 'status'
    const cells = people.map(({ row }, index) =>
      isFirst || statuses[index] === undefined || statuses[index] === 'active'
        ? read.cellIn(row, column)
        : null,
    )
    const meanings = meaningsOf(
      cells.filter((cell) => cell !== null),
      column,
      ask,
    )
    cells.forEach((cell, index) => {
      if (cell === null) return
      const meaning = meanings.get(cell) ?? null
      if (meaning === 'skip')
        report('passedOver', people[index]!.row, `Left out for its status ${quoted(cell)}.`)
      if (isFirst || meaning !== 'active') statuses[index] = meaning === 'skip' ? null : meaning
    })
  }
  return statuses
}

/** In a further status, these are one question each, whatever the date or the number. */
const KINDS = new Map([
  ['date', 'has a date that is past'],
  ['later', 'has a date that is still to come'],
  ['number', 'has a number above 0'],
])

function wordReader({ field }: Column): (cell: string) => string {
  const tenseOf = tenseReader()
  return (cell) => {
    const tense = field === 'stopped' && tenseOf(cell)
    if (tense) return tense === 'past' ? 'date' : 'later'
    if (field === 'stopped' && /^[1-9][\d.,]*$/.test(cell)) return 'number'
    return (fold(cell) || cell).slice(0, 40)
  }
}

/** Asks about each word that it does not know, a blank included. */
function meaningsOf(cells: string[], column: Column, ask: Ask): Map<string, Meaning> {
  const meanings = new Map<string, Meaning>([...new Set(cells)].map((cell) => [cell, known(cell, column)]))
  const isFirst = column.field === 'status'
  const unknown = cells.filter((cell) => !meanings.get(cell))
  let open = 0
  for (const [word, found] of Map.groupBy(unknown, wordReader(column))) {
    const [cell = ''] = found
    const what = KINDS.get(word) ?? (cell ? `says "${cell.slice(0, 80)}"` : 'is blank')
    const meaning = ask(
      `status${isFirst ? '' : `-${columnLetter(column.index)}`}:${word}`,
      `Column ${columnName(column)} ${what} in ${found.length === 1 ? '1 row' : `${found.length} rows`}. Which status is that?`,
      OPTIONS,
    )
    for (const spelling of found) meanings.set(spelling, meaning)
    if (!meaning && ++open === MOST_OPEN) break
  }
  return meanings
}

function known(cell: string, { field, match }: Column): Status | null {
  const status = statusMeant(cell) ?? stopWithReason(cell)
  if (status) return status
  const [flag, said] = [match && statusMeant(match.known), yesOrNo(cell)]
  if (flag && said) return said === 'yes' ? flag : flag === 'active' ? 'expired' : 'active'
  return field === 'stopped' && (meansNothing(cell) || roleMeant(cell)) ? 'active' : null
}

/** "Cancelled (moved away)" or "Frozen until March", but not "Cancelled - active until June". */
function stopWithReason(cell: string): Status | undefined {
  const [, word = '', reason = ''] = /^(.{1,20}?)\s*((?:[(:,]| [-–] | until | since ).*)/i.exec(cell) ?? []
  const status = statusMeant(word)
  const isToCome = /activ|pending|notice|request|schedul|from|start/i.test(reason)
  const runsOn = status === 'expired' && /until|till|end|\d/i.test(reason)
  return status === 'active' || isToCome || runsOn ? undefined : status
}
