import { ROLES, STATUSES, type DayStatus, type Role } from '@gym/domain/person'

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  staff: 'Staff',
  trainer: 'Trainer',
  member: 'Member',
}
export const STATUS_LABELS: Record<DayStatus, string> = {
  active: 'Active',
  suspended: 'Suspended',
  expired: 'Expired',
  frozen: 'Frozen',
}

export const ROLE_OPTIONS = [...ROLES].reverse().map((value) => ({ value, label: ROLE_LABELS[value] }))
export const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }))

export const countPeople = (count: number): string =>
  count === 1 ? '1 person' : `${count.toLocaleString()} people`

const MOST_NAMED = 3

export function nameSome(people: readonly { name: string }[]): string {
  const names = people
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .join(', ')
  const others = people.length - MOST_NAMED
  return others > 0 ? `${names} and ${others.toLocaleString()} more` : names
}
