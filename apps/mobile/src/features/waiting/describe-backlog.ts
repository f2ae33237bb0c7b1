import type { Backlog } from '@gym/client/gym/backlog'

const counted = (count: number, noun: string): string[] =>
  count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`]

/** Such as "3 scans, 1 photo". */
export const describeBacklog = ({ pending, unsentPhotos, rejected }: Backlog): string =>
  [
    ...counted(pending, 'scan'),
    ...counted(unsentPhotos, 'photo'),
    ...counted(rejected, 'rejected scan'),
  ].join(', ')
