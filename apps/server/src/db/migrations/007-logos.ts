import { createTable, type AnyDatabase } from './ddl.ts'

export async function up(db: AnyDatabase): Promise<void> {
  await db.schema.alterTable('gyms').addColumn('colour', 'text').execute()
  await db.schema.alterTable('gyms').addColumn('logo', 'text').execute()
  await createTable(db, 'logos', ['id'], { id: 'text', gymId: 'text', image: 'bytea' })
}
