import { addDays, addMonths, type Day } from './days.ts'
import { hasEnded, type Standing } from './person.ts'

/**
 * A membership that has run out starts again today. One that never ends is left so, and a suspension stays:
 * only the owner lifts that. Former staff stay out, or extending everyone would hand them the pass key again.
 */
export function extended<Person extends Standing>(
  person: Person,
  { months, days }: { months: number; days: number },
  today: Day,
): Person {
  const hasRunOut = person.status === 'expired' || hasEnded(person, today)
  if (hasRunOut ? person.role !== 'member' : person.membershipEndsOn === null) return person
  const firstNewDay = hasRunOut ? today : addDays(person.membershipEndsOn!, 1)
  return {
    ...person,
    status: person.status === 'expired' ? 'active' : person.status,
    membershipEndsOn: addDays(addMonths(firstNewDay, months), days - 1),
  }
}
