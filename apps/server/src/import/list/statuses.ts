import type { Status } from '@gym/domain/person'
import type { Ask } from '../questions.ts'
import { fold, statusMeant, yesOrNo } from './words.ts'

const OPTIONS = { active: 'Active', suspended: 'Suspended', expired: 'Expired', skip: 'Leave out' }
/** Any more words are asked about once these are answered. */
const MOST_OPEN = 20

/** What a yes stands for under a heading such as "Is active" or "Frozen". */
const flagOf = (heading: string) => statusMeant(fold(heading).replace(/^(member|client)?(is)?/, ''))

/** A second column about status can stop someone whom the first calls active, and never the reverse. */
export function stopIn(heading: string, cell: string): Status | undefined {
  if (!cell) return undefined
  const [flag = 'suspended', said] = [flagOf(heading), yesOrNo(cell)]
  const status = said === 'yes' ? flag : said === 'no' && flag === 'active' ? 'expired' : statusMeant(cell)
  return status === 'active' ? undefined : status
}

/** Asks about each word that it does not know, a blank included. Null is for one that waits for its answer. */
export function statusReader(
  cells: readonly string[],
  heading: string,
  column: string,
  ask: Ask,
): (cell: string) => Status | 'skip' | null {
  const isFlag = flagOf(heading) === 'active'
  const wordOf = (cell: string): string => (fold(cell) || cell).slice(0, 40)
  const meanings = new Map<string, Status | 'skip' | null>()
  let open = 0
  const byCell = Map.groupBy(cells, (cell) => cell)
  for (const [word, spellings] of Map.groupBy(byCell.keys(), wordOf)) {
    const [cell = ''] = spellings
    const count = spellings.reduce((sum, spelling) => sum + (byCell.get(spelling)?.length ?? 0), 0)
    const flag = isFlag ? yesOrNo(cell) : undefined
    let meaning: Status | 'skip' | null =
      statusMeant(cell) ?? (flag ? (flag === 'yes' ? 'active' : 'expired') : null)
    if (!meaning && open < MOST_OPEN) {
      const rows = count === 1 ? '1 row' : `${count} rows`
      const found = cell ? `says "${cell.slice(0, 80)}"` : 'is blank'
      meaning = ask(`status:${word}`, `Column ${column} ${found} in ${rows}. Which status is that?`, OPTIONS)
      if (!meaning) open++
    }
    for (const spelling of spellings) meanings.set(spelling, meaning)
  }
  return (cell) => meanings.get(cell) ?? null
}
