import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { ROLES } from '../person.ts'
import { DIRECTIONS, METHODS, MODES, OUTCOMES, REASONS, RESULTS } from '../scan.ts'
import { endpoint } from './endpoint.ts'
import { givenInstant, id, instant, reason, requiredLine, withReadOnly } from './fields.ts'
import { gym, passKeys, person, scan, session } from './records.ts'

export const scanUpload = withReadOnly(
  z.strictObject({
    id,
    personId: id.nullish(),
    deviceId: requiredLine(64, 'Name the device'),
    mode: z.enum(MODES),
    sessionId: id.nullish(),
    scannedAt: givenInstant,
    result: z.enum(RESULTS),
    reason: z.enum(REASONS).nullish(),
    method: z.enum(METHODS).nullish().describe('`pass` if left out'),
    note: reason.nullish().describe('Why the person was let in anyway'),
    direction: z.enum(DIRECTIONS).nullish().describe('What a shift scan showed'),
    startsShift: z
      .boolean()
      .nullish()
      .describe(
        '"I am starting now": a clock-in whatever came before. It replaces a punch of the last minute',
      ),
    clockJumped: z
      .boolean()
      .nullish()
      .describe(
        "The device's clock jumped while it was offline. It flags a shift, and makes a conflict of a visit that is not dated today",
      ),
  }),
  scan,
).meta({ id: 'ScanUpload' })
export type ScanUpload = z.output<typeof scanUpload>

/** Takes back one of the uploader's own scans, which comes in the same push or an earlier one. */
export const undoUpload = z
  .strictObject({ id, scanId: id, undoneAt: givenInstant })
  .meta({ id: 'UndoUpload' })
export type UndoUpload = z.output<typeof undoUpload>

const receipt = z.object({
  id: z.string().nullable(),
  status: z.enum(['stored', 'rejected']),
  outcome: z.enum(OUTCOMES).optional().describe('Of a stored scan, so far'),
  problem: z.string().optional().describe('Why it was rejected'),
})
export type Receipt = z.output<typeof receipt>

const lastMark = z
  .string()
  .max(100)
  .optional()
  .describe('The `mark` of the last push that was answered. By it the server notices that it has lost writes')

const tooMany = `A push holds at most ${LIMITS.recordsPerPush} records`

const pushOf = (scanSchema: z.ZodType, undoSchema: z.ZodType) =>
  z
    .object({
      gymId: id,
      scans: z.array(scanSchema).max(LIMITS.recordsPerPush, tooMany),
      undos: z.array(undoSchema).optional(),
      mark: lastMark,
    })
    .refine(({ scans, undos = [] }) => scans.length + undos.length <= LIMITS.recordsPerPush, {
      path: ['scans'],
      error: tooMany,
    })

export const push = endpoint({
  method: 'POST',
  path: '/sync/push',
  summary: 'Upload scans. Safe to repeat; each record is answered by itself',
  access: 'hand-in',
  scanOnly: true,
  body: pushOf(z.unknown(), z.unknown()),
  documentedBody: pushOf(scanUpload, undoUpload),
  response: z.object({ outcomes: z.array(receipt), mark: z.string(), serverTime: instant }),
})

export const changes = z.object({
  cursor: z.string(),
  more: z.boolean().describe('Another page is ready'),
  reset: z.boolean().describe('Drop everything pulled before this page'),
  epoch: z.string().describe('Changes when the server is restored from a backup, or has lost writes'),
  serverTime: instant,
  gym,
  personId: id,
  role: z.enum(ROLES).describe('The role whose permissions the caller has now'),
  scanOnly: z.boolean().optional().describe('Whether this sign-in is locked to scanning, as a kiosk is'),
  keys: passKeys.optional().describe('For scanners, when they changed'),
  people: z.array(person),
  sessions: z.array(session),
  scans: z.array(scan),
  deletedPersonIds: z.array(id),
  deletedSessionIds: z.array(id),
})
export type Changes = z.output<typeof changes>

export const pull = endpoint({
  method: 'GET',
  path: '/sync/pull',
  summary: 'What changed since the cursor, as far as the caller may see it',
  access: 'belong',
  scanOnly: true,
  query: z.object({
    gymId: id,
    cursor: z.string().max(200).optional(),
    mark: lastMark,
    limit: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(LIMITS.recordsPerPull)
      .optional()
      .describe('The most people, sessions or scans in a page'),
    wait: z.coerce
      .number<number>()
      .min(0)
      .optional()
      .describe(
        `With a cursor, seconds to wait for a change; the server waits ${LIMITS.longPollSeconds} at most`,
      ),
  }),
  response: changes,
})
