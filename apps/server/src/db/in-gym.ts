import { sql, type Expression, type SqlBool } from 'kysely'

/**
 * Keeps a lookup by ids to one gym. The cast hides the column from its indexes, which would tempt SQLite to walk all
 * of the gym's rows.
 */
export const isInGym = (gymId: string): Expression<SqlBool> =>
  sql`cast(${sql.ref('gymId')} as text) = ${gymId}`
