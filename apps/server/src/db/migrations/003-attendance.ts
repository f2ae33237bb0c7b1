import { createIndex, createTable, type AnyDatabase } from './ddl.ts'

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'sessions', ['id'], {
    id: 'text',
    gymId: 'text',
    trainerId: 'text',
    repeatId: 'text?',
    title: 'bytea',
    type: 'text',
    startsAt: 'bigint',
    endsAt: 'bigint',
    capacity: 'integer',
    invitedIds: 'text',
    attended: 'integer',
    cancelled: 'integer',
    deleted: 'integer',
    seq: 'bigint',
  })
  await createIndex(db, 'sessions', ['gymId', 'seq'])
  await createIndex(db, 'sessions', ['gymId', 'startsAt', 'id', 'attended'])

  // Devices choose a scan's id, so it is unique only within a gym.
  await createTable(db, 'scans', ['id', 'gymId'], {
    gymId: 'text',
    id: 'text',
    personId: 'text?',
    scannerPersonId: 'text',
    deviceId: 'text',
    mode: 'text',
    sessionId: 'text?',
    scannedAt: 'bigint',
    receivedAt: 'bigint',
    method: 'text',
    result: 'text',
    reason: 'text?',
    direction: 'text?',
    clockJumped: 'integer',
    note: 'bytea?',
    outcome: 'text',
    conflict: 'text?',
    review: 'text?',
    seq: 'bigint',
  })
  await createIndex(db, 'scans', ['gymId', 'seq'])
  await createIndex(db, 'scans', ['gymId', 'scannedAt', 'seq'])
  await createIndex(db, 'scans', ['personId', 'scannedAt'])
  await createIndex(db, 'scans', ['sessionId', 'outcome', 'personId'], { where: '"sessionId" is not null' })
  // The rarer kinds of scan, which a report would otherwise have to find among all the check-ins.
  const rare = {
    attendance: `"sessionId" is not null and "outcome" = 'counted'`,
    refused: `"outcome" = 'refused'`,
    overrides: `"method" = 'override'`,
    conflicts: '"conflict" is not null',
  }
  for (const [name, where] of Object.entries(rare)) {
    await createIndex(db, 'scans', ['gymId', 'scannedAt'], { name, where })
  }

  await createTable(db, 'undos', ['gymId', 'scanId'], {
    gymId: 'text',
    scanId: 'text',
    id: 'text',
    undoneAt: 'bigint',
  })
  await createTable(db, 'checkInCounts', ['gymId', 'quarterStart'], {
    gymId: 'text',
    quarterStart: 'bigint',
    count: 'integer',
  })

  await createTable(db, 'shifts', ['personId', 'clockIn'], {
    gymId: 'text',
    id: 'text',
    personId: 'text',
    clockIn: 'bigint',
    clockOut: 'bigint?',
    closesAt: 'bigint',
    source: 'text',
    otherDirection: 'integer',
    clockJumped: 'integer',
  })
  await createIndex(db, 'shifts', ['gymId', 'clockIn'])
  await createTable(db, 'shiftCorrections', ['gymId', 'id'], {
    gymId: 'text',
    id: 'text',
    personId: 'text',
    clockIn: 'bigint',
    clockOut: 'bigint',
    removed: 'integer',
    originalClockIn: 'bigint?',
    originalClockOut: 'bigint?',
    reason: 'bytea',
    madeBy: 'text',
    madeAt: 'bigint',
  })
  await createIndex(db, 'shiftCorrections', ['personId'])
}
