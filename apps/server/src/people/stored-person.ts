import type { PersonFields } from '@gym/domain/api/people'
import { normaliseTag, type Standing } from '@gym/domain/person'
import { v7 as uuid } from 'uuid'
import type { Vault } from '../crypto/vault.ts'
import { flag, type PersonRow, type StandingColumns } from '../db/schema.ts'
import type { KeyedGym } from '../gyms/pass-keys.ts'

/** What is sealed, and what deleting a person erases. */
interface Details {
  name: string
  email: string | null
  phone: string | null
  note: string | null
  tag: string | null
  memberId: string | null
}

export const NO_DETAILS: Details = {
  name: '',
  email: null,
  phone: null,
  note: null,
  tag: null,
  memberId: null,
}

type AsStored = 'details' | 'tagDigest' | 'memberIdDigest' | 'passPrinted' | 'holdsKey' | keyof Standing

/** A person as the server works with them. */
export interface StoredPerson extends Omit<PersonRow, AsStored>, Details, Standing {
  /** Their code has left the app as a card or an image, so it cannot be replaced unnoticed. */
  passPrinted: boolean
  holdsKey: boolean
}

export const newPerson = (gym: KeyedGym, fields: PersonFields): StoredPerson =>
  withFields(
    {
      ...NO_DETAILS,
      id: uuid(),
      gymId: gym.id,
      userId: null,
      guardianId: null,
      role: fields.role,
      status: 'active',
      membershipEndsOn: null,
      freezes: [],
      codeVersion: 1,
      keyVersion: gym.keyVersion,
      passPrinted: false,
      holdsKey: false,
      photoVersion: null,
      photoChangedAt: null,
      openSince: null,
      lastClockAt: null,
      updatedAt: 0,
      deletedAt: null,
      seq: 0,
    },
    fields,
  )

/** A field that is left out stays as it is; null clears it. */
export const withFields = (person: StoredPerson, fields: Partial<PersonFields>): StoredPerson => ({
  ...person,
  ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
})

export const withNewPass = (person: StoredPerson, { keyVersion }: KeyedGym): StoredPerson => ({
  ...person,
  codeVersion: person.codeVersion + 1,
  keyVersion,
  passPrinted: false,
})

/** Someone who has left: the gym keeps the record, and neither their account nor their pass works there. */
export const departed = (person: StoredPerson, gym: KeyedGym): StoredPerson => ({
  ...withNewPass(person, gym),
  userId: null,
  status: person.status === 'active' ? 'expired' : person.status,
})

export const standingOf = ({ role, status, membershipEndsOn, freezes }: StandingColumns): Standing => ({
  role,
  status,
  membershipEndsOn,
  freezes: JSON.parse(freezes),
})

export const standingColumns = ({ role, status, membershipEndsOn, freezes }: Standing): StandingColumns => ({
  role,
  status,
  membershipEndsOn,
  freezes: JSON.stringify(freezes),
})

/** For finding a tag or a member id without storing it readable. It differs from gym to gym. */
export const numberDigest = (vault: Vault, gymId: string, number: string | null): string | null =>
  number === null ? null : vault.digest(`number in ${gymId}`, normaliseTag(number))

export function unsealPerson(vault: Vault, row: PersonRow): StoredPerson {
  const { name, email, phone, note, tag, memberId } = vault.unseal<Details>(row.details, row.id)
  // Written out in full: spreading rows is several times slower, and a first pull does this for everyone.
  return {
    id: row.id,
    gymId: row.gymId,
    userId: row.userId,
    guardianId: row.guardianId,
    name,
    email,
    phone,
    note,
    tag,
    memberId,
    role: row.role,
    status: row.status,
    membershipEndsOn: row.membershipEndsOn,
    freezes: JSON.parse(row.freezes),
    codeVersion: row.codeVersion,
    keyVersion: row.keyVersion,
    passPrinted: row.passPrinted === 1,
    holdsKey: row.holdsKey === 1,
    photoVersion: row.photoVersion,
    photoChangedAt: row.photoChangedAt,
    openSince: row.openSince,
    lastClockAt: row.lastClockAt,
    updatedAt: row.updatedAt,
    deletedAt: row.deletedAt,
    seq: row.seq,
  }
}

export function sealPerson(vault: Vault, person: StoredPerson): PersonRow {
  const { name, email, phone, note, tag, memberId, ...plain } = person
  return {
    ...plain,
    freezes: JSON.stringify(person.freezes),
    passPrinted: flag(person.passPrinted),
    holdsKey: flag(person.holdsKey),
    tagDigest: numberDigest(vault, person.gymId, tag),
    memberIdDigest: numberDigest(vault, person.gymId, memberId),
    details: vault.seal({ name, email, phone, note, tag, memberId } satisfies Details, person.id),
  }
}
