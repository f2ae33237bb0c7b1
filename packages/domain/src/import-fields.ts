/** What a column of a member list can hold. */
export const FIELD_LABELS = {
  name: 'Full name',
  firstName: 'First name',
  namePrefix: 'Before the last name (van, de)',
  lastName: 'Last name',
  secondLastName: 'Second last name',
  email: 'E-mail',
  phone: 'Phone',
  role: 'Role',
  status: 'Status',
  stopped: 'Further status',
  membershipEndsOn: 'Membership ends',
  tag: 'Key tag',
  memberId: 'Member id',
  note: 'Note',
  freezes: 'Freezes',
  personId: 'Person id',
  guardianId: 'Guardian id',
} as const
export type Field = keyof typeof FIELD_LABELS
export const FIELDS = Object.keys(FIELD_LABELS) as Field[]

/**
 * By a question's `key`. Under a field's name is the column to read it from, by letter or heading, or `none`.
 * Only `stopped` may have several, with commas between them.
 */
export type Answers = Partial<Record<string, string>>
export const NO_COLUMN = 'none'

/** It has an answer from the start, which can be changed. */
export const isOffer = ({ key }: { key: string }): boolean => key === 'sheet'
