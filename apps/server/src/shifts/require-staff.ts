import { can } from '@gym/domain/permissions'
import type { GymWrite } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { requirePerson } from '../people/read-people.ts'
import { readHistories } from '../scans/recheck.ts'

/** Hours are for staff, trainers and owners, and for someone who was one at the time. */
export async function requireStaff(write: GymWrite, personId: string, at: number): Promise<void> {
  const { role, name } = await requirePerson(write, write.gym.id, personId)
  const roleThen = (await readHistories(write, [personId])).get(personId)?.standingAt(at).role ?? role
  if (!can(role, 'scan') && !can(roleThen, 'scan')) {
    throw conflict('not_staff', `${name} is a member, and members have no shifts.`)
  }
}
