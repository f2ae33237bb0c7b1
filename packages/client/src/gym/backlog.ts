import type { Database } from '../ports.ts'

/** What was made on this device and is not on the server. */
export interface Backlog {
  /** Scans and undos. */
  pending: number
  unsentPhotos: number
  /** Scans and undos that the server would not take. They are sent again only on request. */
  rejected: number
}

export const NO_BACKLOG: Backlog = { pending: 0, unsentPhotos: 0, rejected: 0 }

/** The N of "N pending". */
export const countPending = ({ pending, unsentPhotos }: Backlog): number => pending + unsentPhotos

export const isEmpty = (backlog: Backlog): boolean => countPending(backlog) + backlog.rejected === 0

export const sumBacklogs = (backlogs: readonly Backlog[]): Backlog =>
  backlogs.reduce(
    (sum, { pending, unsentPhotos, rejected }) => ({
      pending: sum.pending + pending,
      unsentPhotos: sum.unsentPhotos + unsentPhotos,
      rejected: sum.rejected + rejected,
    }),
    NO_BACKLOG,
  )

export async function countBacklog(database: Database): Promise<Backlog> {
  const [backlog] = await database.read<Backlog>(
    `select (select count(*) from outbox where state = 'pending') as pending,
      (select count(*) from unsent_photos) as unsentPhotos,
      (select count(*) from outbox where state = 'rejected') as rejected`,
  )
  return backlog!
}
