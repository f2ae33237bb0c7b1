import { sql, type Kysely } from 'kysely'
import { v7 as uuid } from 'uuid'
import { createIndex, createTable, type AnyDatabase } from './ddl.ts'

/** Shifts are no longer stored, but worked out from punches, which outlast the deletion of their person. */
export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'punches', ['id', 'gymId'], {
    gymId: 'text',
    id: 'text',
    personId: 'text',
    at: 'bigint',
    source: 'text',
    state: 'text',
    shown: 'text?',
    startsShift: 'integer',
    clockJumped: 'integer',
    receivedAt: 'bigint',
    arrival: 'text',
    madeBy: 'text?',
    reason: 'bytea?',
  })
  await punchesFromScans(db)
  await punchesOfDeletedPeople(db as never)
  await createIndex(db, 'punches', ['personId', 'at'])
  await createIndex(db, 'punches', ['gymId', 'at'])
  await db.schema.dropTable('shifts').execute()

  await createTable(db, 'shiftChecks', ['gymId', 'shiftId'], {
    gymId: 'text',
    shiftId: 'text',
    personId: 'text',
    clockIn: 'bigint',
    basis: 'text',
    night: 'integer',
  })
  await createIndex(db, 'shiftChecks', ['personId'])

  // SQLite cannot let a column that exists be null.
  const corrections = db.schema.alterTable('shiftCorrections')
  await corrections.renameColumn('clockOut', 'requiredClockOut').execute()
  await corrections.addColumn('clockOut', 'bigint').execute()
  await sql`update "shiftCorrections" set "clockOut" = "requiredClockOut"`.execute(db)
  await corrections.dropColumn('requiredClockOut').execute()

  await db.schema.alterTable('gymDevices').addColumn('earlierSyncAt', 'bigint').execute()
}

async function punchesFromScans(db: AnyDatabase): Promise<void> {
  await sql`
    insert into punches ("gymId", id, "personId", at, source, state, shown, "startsShift", "clockJumped",
      "receivedAt", arrival, "madeBy")
    select scans."gymId", scans.id, "personId", "scannedAt",
      case when method = 'button' then 'button' else 'scan' end,
      case when outcome in ('counted', 'duplicate') then 'live'
        when conflict is null and "undoneAt" - "scannedAt" > 10 * 60000 then 'undone_late'
        else 'barred' end,
      direction, 0, "clockJumped", "receivedAt",
      case when "receivedAt" - "scannedAt" > 3 * 3600000 then 'late' else 'prompt' end,
      "scannerPersonId"
    from scans left join undos on undos."gymId" = scans."gymId" and undos."scanId" = scans.id
    where mode = 'shift' and result = 'accepted' and "personId" is not null`.execute(db)
}

interface FormerTables {
  people: { id: string; deletedAt: number | null }
  shifts: Record<'gymId' | 'id' | 'personId' | 'source', string> &
    Record<'clockIn' | 'otherDirection' | 'clockJumped', number> & { clockOut: number | null }
  punches: Record<string, string | number | null>
}

/** Their scans name nobody any more, so their stored shifts are all that is left to go by. */
async function punchesOfDeletedPeople(db: Kysely<FormerTables>): Promise<void> {
  const shifts = await db
    .selectFrom('shifts')
    .innerJoin('people', 'people.id', 'shifts.personId')
    .where('deletedAt', 'is not', null)
    .selectAll('shifts')
    .execute()
  for (const { gymId, id, personId, source, clockIn, clockOut, otherDirection, clockJumped } of shifts) {
    const both = { gymId, personId, source, state: 'live', startsShift: 0, clockJumped, arrival: 'prompt' }
    const punches = [{ ...both, id, at: clockIn, receivedAt: clockIn, shown: otherDirection ? 'out' : null }]
    if (clockOut !== null)
      punches.push({ ...both, id: uuid(), at: clockOut, receivedAt: clockOut, shown: null })
    await db.insertInto('punches').values(punches).execute()
  }
}
