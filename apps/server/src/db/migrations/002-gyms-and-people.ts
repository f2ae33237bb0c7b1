import { createIndex, createTable, type AnyDatabase } from './ddl.ts'

const standing = { role: 'text', status: 'text', membershipEndsOn: 'text?', freezes: 'text' } as const

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'gyms', ['id'], {
    id: 'text',
    name: 'text',
    timeZone: 'text',
    weekStartsOn: 'integer',
    keyVersion: 'integer',
    peopleCount: 'integer',
    seq: 'bigint',
    epoch: 'text',
    createdAt: 'bigint',
  })
  await createTable(db, 'passKeys', ['gymId', 'version'], { gymId: 'text', version: 'integer', key: 'bytea' })

  await createTable(db, 'people', ['id'], {
    id: 'text',
    gymId: 'text',
    userId: 'text?',
    guardianId: 'text?',
    ...standing,
    codeVersion: 'integer',
    keyVersion: 'integer',
    passPrinted: 'integer',
    holdsKey: 'integer',
    photoVersion: 'integer?',
    tagDigest: 'text?',
    memberIdDigest: 'text?',
    details: 'bytea',
    openSince: 'bigint?',
    lastClockAt: 'bigint?',
    updatedAt: 'bigint',
    deletedAt: 'bigint?',
    seq: 'bigint',
  })
  await createIndex(db, 'people', ['gymId', 'seq'])
  await createIndex(db, 'people', ['userId', 'gymId'], { unique: true, where: '"userId" is not null' })
  for (const column of ['guardianId', 'tagDigest', 'memberIdDigest']) {
    await createIndex(db, 'people', [column], { where: `"${column}" is not null` })
  }

  await createTable(db, 'photos', ['personId'], { personId: 'text', gymId: 'text', image: 'bytea' })

  await createTable(db, 'standings', ['personId', 'seq'], {
    gymId: 'text',
    personId: 'text',
    since: 'bigint',
    ...standing,
    deleted: 'integer',
    seq: 'bigint',
  })
  await createTable(db, 'gymDevices', ['deviceId', 'gymId'], {
    gymId: 'text',
    deviceId: 'text',
    personId: 'text',
    hasKey: 'integer',
    lastSyncAt: 'bigint',
  })
  await createIndex(db, 'gymDevices', ['gymId'])
  await createTable(db, 'formerScanners', ['gymId', 'userId'], {
    gymId: 'text',
    userId: 'text',
    personId: 'text',
    removedAt: 'bigint',
  })

  await createTable(db, 'invites', ['personId'], {
    personId: 'text',
    gymId: 'text',
    tokenDigest: 'text',
    expiresAt: 'bigint',
  })
  await createIndex(db, 'invites', ['tokenDigest'], { unique: true })

  await createTable(db, 'audit', ['id'], {
    gymId: 'text',
    id: 'text',
    at: 'bigint',
    actorId: 'text?',
    personId: 'text?',
    action: 'text',
    details: 'bytea',
  })
  await createIndex(db, 'audit', ['gymId', 'at', 'id'])
  await createIndex(db, 'audit', ['personId'])
}
