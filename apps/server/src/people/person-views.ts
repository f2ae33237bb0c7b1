import type { Person } from '@gym/domain/api/records'
import { can } from '@gym/domain/permissions'
import { firstName } from '@gym/domain/person'
import { toIso, toIsoOrNull } from '@gym/domain/time'
import type { StoredPerson } from './stored-person.ts'

// Allow-lists: a field reaches a role only by being named here.

export const personForMember = (person: StoredPerson): Person => ({
  id: person.id,
  gymId: person.gymId,
  name: person.name,
  role: person.role,
  status: person.status,
  membershipEndsOn: person.membershipEndsOn,
  freezes: person.freezes,
  codeVersion: person.codeVersion,
  keyVersion: person.keyVersion,
  updatedAt: toIso(person.updatedAt),
})

export function personForScanner(person: StoredPerson): Person {
  const view = personForMember(person)
  view.tag = person.tag
  view.photoVersion = person.photoVersion
  if (can(person.role, 'scan')) {
    view.clock = { openSince: toIsoOrNull(person.openSince), lastEventAt: toIsoOrNull(person.lastClockAt) }
  }
  return view
}

export const personForKiosk = (person: StoredPerson): Person =>
  Object.assign(personForScanner(person), { name: firstName(person.name) })

export const personForOwner = (person: StoredPerson): Person =>
  Object.assign(personForScanner(person), {
    authUid: person.userId,
    guardianId: person.guardianId,
    passPrinted: person.passPrinted,
    email: person.email,
    phone: person.phone,
    memberId: person.memberId,
    note: person.note,
  })
