import { FIELD_LABELS } from '@gym/domain/import-fields'
import type { PersonChange } from '../people/record-changes.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import type { Listed } from './list/listed.ts'

/** What a row does to a person. */
export interface Entry extends PersonChange {
  listed: Listed
}
export type Remark = (entry: Entry, message: string) => void

export const MEMBERSHIP = ['status', 'membershipEndsOn', 'freezes'] as const
export const STANDING = ['role', ...MEMBERSHIP] as const
export const NUMBERS = ['tag', 'memberId'] as const
export const COMPARED = ['name', 'email', 'phone', ...STANDING, ...NUMBERS, 'note', 'guardianId'] as const
export type Compared = (typeof COMPARED)[number]

export const changed = <Name extends Compared>(
  fields: readonly Name[],
  a: Pick<StoredPerson, NoInfer<Name>>,
  b: Pick<StoredPerson, NoInfer<Name>>,
): Name[] =>
  fields.filter((field) => a[field] !== b[field] && JSON.stringify(a[field]) !== JSON.stringify(b[field]))

export const describeChanges = (
  before: StoredPerson,
  after: StoredPerson,
  fields: readonly Compared[] = COMPARED,
): string =>
  changed(fields, before, after)
    .map((field) =>
      field === 'note' || field === 'freezes' || field === 'guardianId'
        ? `${FIELD_LABELS[field]} changed`
        : `${FIELD_LABELS[field]}: ${before[field] ?? 'none'} → ${after[field] ?? 'none'}`,
    )
    .join('; ')

/** Takes back what the row would change in these fields. */
export function keep({ before, after }: Entry, fields: readonly Compared[]): void {
  for (const field of fields) Object.assign(after, { [field]: before?.[field] ?? null })
}
