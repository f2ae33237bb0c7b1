import type { Database, Statement } from '../ports.ts'

// Only their ids are kept, to tell a deleted person's card from that of someone who joined since the last sync.

export const noteDeleted = (ids: readonly string[]): Statement => ({
  sql: 'insert or ignore into deleted_people values (?)',
  rows: ids.map((id) => [id]),
})

export const wasDeleted = async (database: Database, id: string): Promise<boolean> =>
  (await database.read('select 1 from deleted_people where id = ?', [id])).length > 0
