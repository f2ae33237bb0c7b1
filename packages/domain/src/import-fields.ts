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
  leavesOn: 'Leaving date',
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
 * Several columns or rows have commas between them.
 */
export type Answers = Partial<Record<string, string>>
export const NO_COLUMN = 'none'

/** It has an answer from the start, which can be changed. */
export const isOffer = ({ key }: { key: string }): boolean => key === 'sheet' || key === 'charset'

export const hasSeveralColumns = (field: Field): boolean => field === 'stopped' || field === 'leavesOn'

/** The key of the question about a column that would otherwise be passed over. */
export const columnKey = (letter: string): string => `column-${letter}`

/** Under this key are the rows that get `choice`, whatever the answer to the question as a whole. */
export const rowsKey = (question: string, choice: string): string => `${question}:${choice}`

/** Stands for the answer to a question whose rows were given different ones. */
export const BY_ROW = 'by-row'
