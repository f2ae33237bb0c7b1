import { ROLES, STATUSES, type Role, type Status } from '@gym/domain/person'

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  staff: 'Staff',
  trainer: 'Trainer',
  member: 'Member',
}
export const STATUS_LABELS: Record<Status, string> = {
  active: 'Active',
  suspended: 'Suspended',
  expired: 'Expired',
}

export const ROLE_OPTIONS = [...ROLES].reverse().map((value) => ({ value, label: ROLE_LABELS[value] }))
export const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }))

export const countPeople = (count: number): string =>
  count === 1 ? '1 person' : `${count.toLocaleString()} people`
