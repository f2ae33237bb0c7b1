import type { Tables } from '../db/schema.ts'
import { eraseAnswersAbout } from '../repeats/kept-writes.ts'
import type { GymWrite } from './write-gym.ts'

type GymTable = {
  [Name in keyof Tables]: Tables[Name] extends { gymId: string } ? Name : never
}[keyof Tables]

/** A record, so that a new table does not compile until it is listed. */
const GYM_TABLES: Record<GymTable, true> = {
  audit: true,
  checkInCounts: true,
  endedRuns: true,
  formerScanners: true,
  gymDevices: true,
  invites: true,
  logos: true,
  losses: true,
  passKeys: true,
  people: true,
  photos: true,
  punches: true,
  scans: true,
  sessions: true,
  shiftChecks: true,
  shiftCorrections: true,
  standings: true,
  undos: true,
}

export async function eraseGym(write: GymWrite): Promise<void> {
  const { db, gym } = write
  await write.engine.allowLongWork(db)
  await eraseAnswersAbout(write, gym.id)
  for (const table of Object.keys(GYM_TABLES) as GymTable[]) {
    await db.deleteFrom(table).where('gymId', '=', gym.id).execute()
  }
  await db.deleteFrom('gyms').where('id', '=', gym.id).execute()
}
