import { createIndex, createTable, type AnyDatabase } from './ddl.ts'

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'keptWrites', ['id'], {
    id: 'text',
    deviceDigest: 'text?',
    requestDigest: 'text',
    answer: 'bytea?',
    expiresAt: 'bigint',
  })
  await createIndex(db, 'keptWrites', ['deviceDigest'])
  await createIndex(db, 'keptWrites', ['expiresAt'])

  await createTable(db, 'keptMentions', ['mentionedId', 'writeId'], {
    mentionedId: 'text',
    writeId: 'text',
    expiresAt: 'bigint',
  })
  await createIndex(db, 'keptMentions', ['expiresAt'])
}
