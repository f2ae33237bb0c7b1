import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { objectionTo } from '../session-plan.ts'
import { SESSION_TYPES } from '../session.ts'
import { endpoint } from './endpoint.ts'
import { day, id, requiredLine, withReadOnly } from './fields.ts'
import { session } from './records.ts'

const time = z.iso.time({ precision: -1, error: 'Choose a time' })
const capacityRule = `Enter a number from 1 to ${LIMITS.sessionCapacity}`

/** Times are the gym's wall clock, which a weekly repeat keeps over a clock change. */
const plan = z.object({
  title: requiredLine(LIMITS.nameLength, 'Enter a title'),
  type: z.enum(SESSION_TYPES),
  day,
  start: time,
  end: time.describe('Before the start means the next day'),
  capacity: z.coerce
    .number<number | string>(capacityRule)
    .int(capacityRule)
    .min(1, capacityRule)
    .max(LIMITS.sessionCapacity, capacityRule),
  invitedIds: z.array(id).max(LIMITS.sessionCapacity),
})

const following = z
  .boolean()
  .default(false)
  .describe('For a change, whether the later repeats get what differs from this session as it is stored')

export const sessionFields = plan
  .extend({
    invitedIds: plan.shape.invitedIds.default([]),
    weeks: z.int().min(1).max(52).default(1).describe('For a new session, how many weeks it runs'),
    following,
  })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'Must differ from the start' })
  .superRefine((fields, context) => {
    const objection = objectionTo(fields)
    if (objection) context.addIssue({ code: 'custom', path: [objection.field], message: objection.message })
  })
export type SessionFields = z.output<typeof sessionFields>

const sessionChanges = plan.partial().extend({ following })
export type SessionChanges = z.output<typeof sessionChanges>

const saved = z.object({ sessions: z.array(session) })

export const createSession = endpoint({
  method: 'POST',
  path: '/gyms/:id/sessions',
  summary: 'Create a session, or a weekly repeat',
  access: 'train',
  body: withReadOnly(sessionFields, session),
  response: saved,
})

export const updateSession = endpoint({
  method: 'PATCH',
  path: '/gyms/:id/sessions/:sid',
  summary:
    'Change some fields of a session, or of it and the repeats that follow. A start alone keeps the length',
  access: 'train',
  body: withReadOnly(sessionChanges, session),
  response: saved,
})

export const replaceSession = endpoint({
  method: 'PUT',
  path: '/gyms/:id/sessions/:sid',
  summary: 'Change a session, or it and the repeats that follow, by giving all of its fields',
  access: 'train',
  body: withReadOnly(sessionFields, session),
  response: saved,
})

export const cancelSession = endpoint({
  method: 'POST',
  path: '/gyms/:id/sessions/:sid/cancel',
  summary: 'Cancel a session, or it and the repeats that follow, but for those that were held',
  access: 'train',
  body: z.object({ following: z.boolean().default(false) }),
})

export const deleteSession = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/sessions/:sid',
  summary: 'Delete a session that has no accepted scans',
  access: 'train',
})

export const getRegulars = endpoint({
  method: 'GET',
  path: '/gyms/:id/sessions/:sid/regulars',
  summary: "Those who came to at least half of the series' sessions in the four weeks before this one",
  access: 'train',
  response: z.object({ personIds: z.array(id) }),
})
