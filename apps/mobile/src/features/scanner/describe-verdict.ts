import type { ScanResult } from '@gym/client/gym/desk'
import { REASON_MESSAGES } from '@gym/domain/messages'
import type { Format } from '../../state/format'

export interface Shown {
  signal: 'accepted' | 'duplicate' | 'refused'
  headline: string
  line: string
}

const DONE = { entry: 'Checked in', in: 'Clocked in', out: 'Clocked out' }

export function describeVerdict({ verdict, person, at }: ScanResult, format: Format): Shown {
  const headline = person?.name ?? 'Refused'
  if (verdict.result === 'accepted') {
    return {
      signal: 'accepted',
      headline,
      line: `${DONE[verdict.direction ?? 'entry']} at ${format.time(at)}`,
    }
  }
  if (verdict.result === 'duplicate') {
    return { signal: 'duplicate', headline, line: `Already scanned at ${format.time(verdict.earlierAt)}` }
  }
  return { signal: 'refused', headline, line: REASON_MESSAGES[verdict.reason] }
}
