import { can } from '@gym/domain/permissions'
import { ROLES } from '@gym/domain/person'
import { changed, describeChanges, keep, STANDING, type Entry, type Remark } from './entries.ts'
import { count } from './file/refusals.ts'
import type { Ask } from './questions.ts'

const MOST_NAMED = 30

/** A file never changes what an owner may do, and changes what anyone else may do only after a yes. */
export function guardRoles(entries: readonly Entry[], ask: Ask, remark: Remark): void {
  const affected = entries.filter((entry) => {
    const { before, after } = entry
    if (!before || !can(before.role, 'scan')) return can(after.role, 'scan')
    if (changed(STANDING, before, after).length === 0) return false
    if (!can(before.role, 'manage')) return true
    keep(entry, STANDING)
    remark(entry, "An owner's role, status and end date are never changed by a file.")
    return false
  })
  if (affected.length === 0) return

  const named = affected
    .toSorted((a, b) => ROLES.indexOf(a.after.role) - ROLES.indexOf(b.after.role))
    .slice(0, MOST_NAMED)
    .map(
      ({ listed: { name, row }, before, after }) =>
        `${name} (row ${row}) ${before ? describeChanges(before, after, STANDING) : `as ${after.role}`}`,
    )
  const more = affected.length > MOST_NAMED ? ` and ${count(affected.length - MOST_NAMED)} more` : ''
  const message = `The file changes who works at the gym: ${named.join(', ')}${more}. Apply that?`
  if (ask('roles', message, { apply: 'Apply', ignore: 'Give and take no roles' }) !== 'ignore') return
  for (const entry of affected) {
    if (entry.before && can(entry.before.role, 'scan')) keep(entry, STANDING)
    else entry.after.role = 'member'
  }
}
