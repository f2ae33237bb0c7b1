import { z } from 'zod'

/** Pass `next` back as `after` for the page that follows. */
export const pageQuery = { after: z.string().max(100).optional() }

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  z.object({ rows: z.array(row), next: z.string().nullable() })
