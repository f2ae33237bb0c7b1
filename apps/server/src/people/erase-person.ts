import type { GymWrite } from '../gyms/write-gym.ts'
import { eraseAnswersAbout } from '../repeats/kept-writes.ts'
import { readPeople } from './read-people.ts'
import { savePeople } from './save-people.ts'
import { NO_DETAILS, type StoredPerson } from './stored-person.ts'

/** Erases who someone was. Their scans and hours keep the outcomes they have, and stay in every total. */
export async function erasePerson(write: GymWrite, person: StoredPerson): Promise<void> {
  const { db, gym, vault, now } = write
  const { id } = person
  const wardRows = await db.selectFrom('people').select('id').where('guardianId', '=', id).execute()
  const wards = await readPeople(
    write,
    gym.id,
    wardRows.map((row) => row.id),
  )
  const erased: StoredPerson = {
    ...person,
    ...NO_DETAILS,
    userId: null,
    guardianId: null,
    status: 'expired',
    photoVersion: null,
    openSince: null,
    deletedAt: now,
  }
  await savePeople(write, [
    { before: person, after: erased },
    ...[...wards.values()].map((ward) => ({ before: ward, after: { ...ward, guardianId: null } })),
  ])

  // Devices null their own copies when they pull the deletion, so these rows keep their place in the feed.
  await db.updateTable('scans').set({ personId: null, note: null }).where('personId', '=', id).execute()
  await eraseAnswersAbout(write, id)
  await db.deleteFrom('photos').where('personId', '=', id).execute()
  await db.deleteFrom('invites').where('personId', '=', id).execute()
  await db.deleteFrom('gymDevices').where('gymId', '=', gym.id).where('personId', '=', id).execute()

  // Reasons are free text, which may name them.
  await db.updateTable('punches').set({ reason: null }).where('personId', '=', id).execute()
  for (const row of await db
    .selectFrom('shiftCorrections')
    .select('id')
    .where('personId', '=', id)
    .execute()) {
    const correction = db.updateTable('shiftCorrections').where('personId', '=', id).where('id', '=', row.id)
    await correction.set({ reason: vault.seal('', row.id) }).execute()
  }
  for (const row of await db.selectFrom('audit').select('id').where('personId', '=', id).execute()) {
    await db
      .updateTable('audit')
      .set({ details: vault.seal({}, row.id) })
      .where('id', '=', row.id)
      .execute()
  }
  await removeFromGuestLists(write, id)
}

async function removeFromGuestLists({ db, gym, now, nextSeq }: GymWrite, personId: string): Promise<void> {
  // Finished sessions keep the id, which names nobody now: it is the denominator of their attendance rate.
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'invitedIds'])
    .where('gymId', '=', gym.id)
    .where('startsAt', '>', now)
    .where('invitedIds', 'like', `%${personId}%`)
    .execute()
  for (const session of sessions) {
    const invitedIds = JSON.stringify(
      (JSON.parse(session.invitedIds) as string[]).filter((id) => id !== personId),
    )
    await db
      .updateTable('sessions')
      .set({ invitedIds, seq: nextSeq() })
      .where('id', '=', session.id)
      .execute()
  }
}
