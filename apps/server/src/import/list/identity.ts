import { normaliseTag } from '@gym/domain/person'
import { searchText } from '@gym/domain/search-text'
import type { Listed } from './listed.ts'

/** What a person can be told by, beside their name. */
export const IDENTIFIERS = ['personId', 'tag', 'email', 'phone', 'memberId'] as const
export type Identifier = (typeof IDENTIFIERS)[number]

/** Each in the form in which it is compared, and empty when it is not known. */
export type Identity = Record<'name' | Identifier, string>

/** "Stone, Ada" in one report is "Ada Stone" in the next, and "Anne-Marie" is "Anne Marie". */
export const nameKey = (name: string): string =>
  searchText(name)
    .replace(/^([^,]+),\s*([^,]+)$/, '$2 $1')
    .replace(/[\s.-]+/g, ' ')
    .trim()

/** Without the leading zeros that a spreadsheet drops. */
const numberKey = (number?: string | null): string => normaliseTag(number ?? '').replace(/^0+(?=.)/, '')

export const identityOf = (
  { name, tag, email, phone, memberId }: Pick<Listed, 'name' | Exclude<Identifier, 'personId'>>,
  personId = '',
): Identity => ({
  name: nameKey(name),
  personId,
  tag: numberKey(tag),
  email: email ?? '',
  phone: numberKey(phone?.replace(/\D/g, '')),
  memberId: numberKey(memberId),
})

/** Alone, an identifier proves nothing: families share them, and gyms hand them on. */
export const withName = (identity: Identity, key: Identifier): string =>
  identity[key] && `${identity[key]} ${identity.name}`

/** Both have one, and it is not the same. */
export const differ = (key: Identifier, a: Identity, b: Identity): boolean =>
  Boolean(a[key] && b[key]) && a[key] !== b[key]
