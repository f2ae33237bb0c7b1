import { z } from 'zod'
import { FIELDS } from '../import-fields.ts'
import { LIMITS } from '../limits.ts'
import { ROLES, STATUSES } from '../person.ts'
import { endpoint } from './endpoint.ts'
import { csvQuery, day } from './fields.ts'

export const LINES_LISTED = 1000

const rowNumber = z.int().describe('As a spreadsheet numbers it')

const question = z.object({
  key: z.string(),
  message: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().nullable().describe('Null while the import waits for it, `by-row` if its rows differ'),
  cases: z
    .object({
      count: z.int(),
      listed: z
        .array(z.object({ row: rowNumber, message: z.string(), answer: z.string().nullable() }))
        .describe(`The first ${LINES_LISTED}`),
    })
    .optional()
    .describe(
      'The rows that it is about. `{"KEY": "CHOICE"}` answers for all, `{"KEY:CHOICE": "4,7"}` for some',
    ),
})
export type Question = z.output<typeof question>

export const OUTCOMES = ['added', 'updated', 'unchanged', 'skipped', 'remarks'] as const
export type Outcome = (typeof OUTCOMES)[number]

const line = z.object({
  row: rowNumber,
  name: z.string(),
  message: z.string().optional(),
  person: z
    .object({ role: z.enum(ROLES), status: z.enum(STATUSES), membershipEndsOn: day.nullable() })
    .optional(),
})
export type PreviewLine = z.output<typeof line>

const preview = z.object({
  columns: z.array(
    z.object({
      letter: z.string(),
      heading: z.string(),
      sample: z.string(),
      field: z.enum(FIELDS).nullable(),
    }),
  ),
  questions: z.array(question),
  counts: z.record(z.enum(OUTCOMES), z.int()),
  faulty: z.int().describe('How many of the skipped rows should have been people. They are listed first'),
  lines: z.record(z.enum(OUTCOMES), z.array(line)).describe(`The first ${LINES_LISTED} of each`),
  plan: z.string().nullable().describe('Confirms exactly these changes. Null while a question is open'),
})
export type Preview = z.output<typeof preview>

const answers = z
  .string()
  .default('{}')
  .transform((text): unknown => {
    try {
      return JSON.parse(text)
    } catch {
      return null
    }
  })
  .pipe(z.record(z.string(), z.string(), 'Must be a JSON object of strings'))
  .describe("A JSON object: answers by their question's key, and column letters or `none` by field")

const upload = { type: 'application/octet-stream', maxBytes: LIMITS.importBytes }

export const previewImport = endpoint({
  method: 'POST',
  path: '/gyms/:id/import/preview',
  summary: 'What importing a CSV, TSV or .xlsx list of people would change. Nothing is written',
  access: 'manage',
  query: z.object({ answers }),
  upload,
  response: preview,
})

export const confirmImport = endpoint({
  method: 'POST',
  path: '/gyms/:id/import',
  summary: 'Make all the changes of a preview, or none if they would now be different',
  access: 'manage',
  query: z.object({ answers, plan: z.string('Give the `plan` of the preview') }),
  upload,
  response: preview.pick({ counts: true }),
})

export const exportGym = endpoint({
  method: 'GET',
  path: '/gyms/:id/export.zip',
  summary: "All the gym's data as CSV files. Its people.csv imports back unchanged",
  access: 'manage',
  query: z.object(csvQuery),
  download: 'application/zip',
})
