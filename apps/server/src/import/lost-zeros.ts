import type { PersonChange } from '../people/record-changes.ts'
import { NUMBERS } from './entries.ts'
import { count } from './file/refusals.ts'
import type { Ask } from './questions.ts'

/** A spreadsheet that opens and saves a CSV file turns 0042 into 42, and that tag would no longer scan. */
export function keepZeros(changes: readonly PersonChange[], ask: Ask): void {
  const losses = changes.flatMap(({ before, after }) =>
    NUMBERS.flatMap((field) => {
      const [whole, short] = [before?.[field], after[field]]
      const hasLost = whole && short && whole !== short && whole === short.padStart(whole.length, '0')
      return hasLost ? { after, field, whole, short } : []
    }),
  )
  const [first] = losses
  if (!first) return
  const message = `The file has ${first.short} where ${first.after.name} has ${first.whole}${losses.length > 1 ? `, and ${count(losses.length - 1)} more like it` : ''}. Keep the leading zeros?`
  if (ask('zeros', message, { keep: 'Keep them', drop: 'Drop them' }) === 'drop') return
  for (const { after, field, whole } of losses) after[field] = whole
}
