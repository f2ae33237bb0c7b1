import type { Store } from '../db/engine.ts'
import type { StoredPerson } from '../people/stored-person.ts'

/** The person as joining leaves them. It takes back their own leaving, and never what the gym decided. */
export async function onJoining({ db }: Store, person: StoredPerson): Promise<StoredPerson> {
  if (person.status !== 'expired') return person
  const lastChange = await db
    .selectFrom('audit')
    .select('actorId')
    .where('personId', '=', person.id)
    .where('action', '=', 'status')
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  return lastChange?.actorId === person.id ? { ...person, status: 'active' } : person
}
