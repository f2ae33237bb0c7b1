import type { Day } from './days.ts'
import { hasEnded, ROLES, type Role, type Standing } from './person.ts'

const GRANTS = {
  /** One's own pass and history. */
  belong: ROLES,
  /** Hold the pass key, look people up, record scans and clock one's own hours. */
  scan: ['owner', 'staff', 'trainer'],
  /** Sessions, rosters and trends. */
  train: ['owner', 'trainer'],
  /** People, reports and the gym's settings. */
  manage: ['owner'],
} as const satisfies Record<string, readonly Role[]>

export type Permission = keyof typeof GRANTS

export const rolesThatCan = (permission: Permission): readonly Role[] => GRANTS[permission]

export const can = (role: Role, permission: Permission): boolean => rolesThatCan(permission).includes(role)

/**
 * The role whose permissions a person has today. Anyone suspended, expired or past their end date keeps only
 * a member's. An end date never locks an owner out, or a gym could be left with nobody to run it.
 */
export function actingRole(standing: Standing, today: Day): Role {
  if (standing.status !== 'active') return 'member'
  return standing.role !== 'owner' && hasEnded(standing, today) ? 'member' : standing.role
}
