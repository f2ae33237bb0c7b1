import { createIndex, createTable, type AnyDatabase } from './ddl.ts'

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'serverFacts', ['name'], { name: 'text', value: 'text' })
  await createTable(db, 'rateLimits', ['key'], { key: 'text', points: 'integer', expire: 'bigint?' })

  await createTable(db, 'users', ['id'], {
    id: 'text',
    emailDigest: 'text?',
    passwordHash: 'text?',
    identityDigest: 'text?',
    resetDigest: 'text?',
    resetExpiresAt: 'bigint?',
    details: 'bytea',
    createdAt: 'bigint',
  })
  for (const column of ['emailDigest', 'identityDigest', 'resetDigest']) {
    await createIndex(db, 'users', [column], { unique: true })
  }

  await createTable(db, 'devices', ['id'], {
    id: 'text',
    userId: 'text',
    name: 'bytea',
    salt: 'text',
    generation: 'integer',
    scanOnlyGymId: 'text?',
    shutOutOf: 'text',
    createdAt: 'bigint',
    endedAt: 'bigint?',
  })
  await createIndex(db, 'devices', ['userId'])
}
