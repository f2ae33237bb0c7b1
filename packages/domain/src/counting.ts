import { isRepeatEntry } from './verdict.ts'

export interface Timed {
  id: string
  at: number
}

/** The one order in which scans are counted, so that the order of uploads cannot change a figure. */
export const inScanOrder = (a: Timed, b: Timed): number => a.at - b.at || (a.id < b.id ? -1 : 1)

/** Which of one person's accepted entries count, given the counted entry before them all. */
export function countedEntries(entries: readonly Timed[], lastCountedAt: number | null): Set<string> {
  const counted = new Set<string>()
  for (const { id, at } of [...entries].sort(inScanOrder)) {
    if (lastCountedAt !== null && isRepeatEntry(lastCountedAt, at)) continue
    counted.add(id)
    lastCountedAt = at
  }
  return counted
}

/** Of one person's accepted scans into one session, the first counts. */
export function countedAttendance(scans: readonly Timed[]): Set<string> {
  const [first] = [...scans].sort(inScanOrder)
  return new Set(first && [first.id])
}
