import { actingRole, can } from '@gym/domain/permissions'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import { createPassKey } from '../gyms/pass-keys.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { closeInvites, voidStaffInvites } from '../invites/invites.ts'
import { checkPeople, countPeople, losesTheGym } from './check-people.ts'
import { requirePerson } from './read-people.ts'
import { recordChanges, type PersonChange } from './record-changes.ts'
import { sealPerson, unsealPerson, withNewPass, type StoredPerson } from './stored-person.ts'

/** A link is for the role that it was made for, and may have gone to an address that was wrong. */
const outdatesInvite = ({ before, after }: PersonChange): boolean =>
  before !== null && (before.role !== after.role || (before.email !== null && before.email !== after.email))

/**
 * The one way that people are added or changed, singly or by the thousand. It keeps the gym's rules, the history
 * of standings and the audit trail, and replaces the pass key when someone who held it no longer may.
 */
export async function savePeople(write: GymWrite, wanted: readonly PersonChange[]): Promise<void> {
  const changes = wanted.map(({ before, after }) => ({ before, after: completed(write, after) }))
  await countPeople(write, changes)
  await putPeople(
    write,
    changes.map(({ after }) => after),
  )
  await checkPeople(write, changes)
  await recordChanges(write, changes)
  await closeInvites(
    write,
    changes.filter(outdatesInvite).map(({ after }) => after.id),
  )
  if (changes.some(losesTheGym)) await voidStaffInvites(write)

  const formerHolders = changes.flatMap(({ before, after }) =>
    before?.holdsKey && before.userId && !after.holdsKey
      ? { gymId: write.gym.id, userId: before.userId, personId: before.id, removedAt: write.now }
      : [],
  )
  if (formerHolders.length === 0) return
  await putRows(write, 'formerScanners', formerHolders, ['gymId', 'userId'])
  await write.db
    .deleteFrom('gymDevices')
    .where('gymId', '=', write.gym.id)
    .where(
      write.engine.among(
        'personId',
        formerHolders.map(({ personId }) => personId),
      ),
    )
    .execute()
  await rotatePassKey(write)
}

/** Resolves with the person as stored, whose pass a new key may just have replaced. */
export async function savePerson(
  write: GymWrite,
  before: StoredPerson | null,
  after: StoredPerson,
): Promise<StoredPerson> {
  await savePeople(write, [{ before, after }])
  return requirePerson(write, write.gym.id, after.id)
}

/** Whoever had the old key can forge its passes, so every pass that can be replaced unnoticed is. */
export async function rotatePassKey(write: GymWrite): Promise<void> {
  const { db, gym, vault } = write
  await write.updateGym({ keyVersion: gym.keyVersion + 1 })
  await createPassKey(write, gym)
  const inAnApp = await db
    .selectFrom('people')
    .selectAll()
    .where('gymId', '=', gym.id)
    .where(({ or, eb }) => or([eb('userId', 'is not', null), eb('guardianId', 'is not', null)]))
    .execute()
  const due = inAnApp.map((row) => unsealPerson(vault, row)).filter(followsNewestKey)
  await putPeople(
    write,
    // Only `savePeople` takes the key from someone, since it also lets them hand in their queue.
    due.map((person) => ({ ...completed(write, person), holdsKey: person.holdsKey })),
  )
  await audit(write, [{ action: 'key_replaced', personId: null, to: String(gym.keyVersion) }])
}

const followsNewestKey = ({ userId, guardianId, role, passPrinted }: StoredPerson): boolean =>
  (userId !== null && can(role, 'scan')) || ((userId ?? guardianId) !== null && !passPrinted)

function completed({ gym, calendar, now, nextSeq }: GymWrite, person: StoredPerson): StoredPerson {
  const isBehind = person.keyVersion < gym.keyVersion && followsNewestKey(person)
  return {
    ...(isBehind ? withNewPass(person, gym) : person),
    holdsKey: person.userId !== null && can(actingRole(person, calendar.dayOf(now)), 'scan'),
    updatedAt: now,
    seq: nextSeq(),
  }
}

const SEALED_AT_ONCE = 1000

async function putPeople(write: GymWrite, people: readonly StoredPerson[]): Promise<void> {
  for (let start = 0; start < people.length; start += SEALED_AT_ONCE) {
    const rows = people.slice(start, start + SEALED_AT_ONCE).map((person) => sealPerson(write.vault, person))
    await putRows(write, 'people', rows, ['id'])
  }
}
