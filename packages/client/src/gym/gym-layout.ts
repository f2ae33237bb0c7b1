import type { Layout } from '../mend.ts'
import { CLEAR_CACHE, GYM_MIGRATIONS } from './gym-tables.ts'

/** A mended gym has its outbox, the scans that it stands for, and no cache. */
export const GYM_LAYOUT: Layout = {
  migrations: GYM_MIGRATIONS,
  originals: ['outbox', 'unsent_photos'],
  copies: ['scans'],
  facts: ['epoch', 'pushMark', 'clockOffset', 'kiosk'],
  finish: CLEAR_CACHE.filter(({ sql }) => sql.startsWith('delete from scans')),
}
