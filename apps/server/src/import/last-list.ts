import { hash } from 'node:crypto'
import type { Answers } from '@gym/domain/import-fields'
import { MINUTE } from '@gym/domain/time'
import { LRUCache } from 'lru-cache'
import type { List } from './list/read-list.ts'
import { readApart } from './read-apart.ts'

/** A confirmation brings the file of its preview again. A second reading would take the time and the memory twice. */
export interface LastList {
  readOrRecall(gymId: string, bytes: Buffer, answers: Answers, unwanted: AbortSignal): Promise<List>
  forget(): void
}

export function createLastList(): LastList {
  const last = new LRUCache<string, List>({ max: 1, ttl: 10 * MINUTE, ttlAutopurge: true })
  return {
    async readOrRecall(gymId, bytes, answers, unwanted) {
      const key = JSON.stringify([gymId, hash('sha256', bytes), answers])
      if (!last.has(key)) last.clear()
      const list = last.get(key) ?? (await readApart(bytes, answers, unwanted))
      last.set(key, list)
      return list
    },
    forget: () => last.clear(),
  }
}
