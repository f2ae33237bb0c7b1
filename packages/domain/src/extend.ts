import { addDays, addMonths, type Day } from './days.ts'
import { hasEnded, type Standing } from './person.ts'

/** Other systems write "no end" as a date like this, which cannot be added to within four digits. */
const AS_GOOD_AS_NEVER = '9900'

/**
 * Adds to the days that are left, or starts again today if none are. One that never ends is left so, and a suspension
 * stays: only the owner lifts that. Former staff stay out, or extending everyone would hand them the pass key again.
 */
export function extended<Person extends Standing>(
  person: Person,
  { months, days }: { months: number; days: number },
  today: Day,
): Person {
  const { status, membershipEndsOn: endsOn } = person
  const hasRunOut = status === 'expired' || hasEnded(person, today)
  if (hasRunOut ? person.role !== 'member' : endsOn === null) return person
  const firstNewDay = endsOn === null || endsOn < today ? today : addDays(endsOn, 1)
  return {
    ...person,
    status: status === 'expired' ? 'active' : status,
    membershipEndsOn:
      firstNewDay >= AS_GOOD_AS_NEVER ? endsOn : addDays(addMonths(firstNewDay, months), days - 1),
  }
}
