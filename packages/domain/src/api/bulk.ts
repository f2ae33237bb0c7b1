import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { STATUSES } from '../person.ts'
import { endpoint } from './endpoint.ts'
import { csvQuery, id, instant } from './fields.ts'

/** All must be people of the gym, or nothing is done. */
const selection = z.object({
  personIds: z
    .array(id)
    .min(1, 'Select someone')
    .max(
      LIMITS.peoplePerAction,
      `Select at most ${LIMITS.peoplePerAction.toLocaleString('en')} people at a time`,
    ),
})

const changed = z.object({ changed: z.int().describe('How many of them it changed') })

export const setStatuses = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/status',
  summary: 'Give many people one status. Those who are expired are left out',
  access: 'manage',
  body: selection.extend({ status: z.enum(STATUSES) }),
  response: changed,
})

export const findSuspensions = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/suspensions',
  summary: 'Which of them were suspended together, so that one suspension can be lifted. Nothing is written',
  access: 'manage',
  body: selection,
  response: z.object({
    suspensions: z.array(z.object({ since: instant, personIds: z.array(id) })).describe('Newest first'),
  }),
})

export const extendMemberships = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/extend',
  summary: 'Extend memberships: from their end date, or from today if that has passed',
  access: 'manage',
  body: selection
    .extend({ months: z.int().min(0).max(120).default(0), days: z.int().min(0).max(366).default(0) })
    .refine(({ months, days }) => months + days > 0, { path: ['months'], error: 'Give months or days' }),
  response: changed,
})

export const PAPERS = ['a4', 'letter'] as const
export type Paper = (typeof PAPERS)[number]

export const printCards = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/cards',
  summary: "Passes as cards to print, in name order. A member's card then outlasts a change of the gym's key",
  access: 'manage',
  body: selection.extend({
    paper: z.enum(PAPERS).default('a4'),
    renew: z.boolean().default(false).describe('First reissue those of the passes that a replaced key made'),
  }),
  download: 'application/pdf',
})

export const exportInvites = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/invites.csv',
  summary:
    'A new invitation link for each of them who is not expired, and has neither an account nor a guardian',
  access: 'manage',
  body: selection.extend(csvQuery),
  download: 'text/csv',
})

export const mailInvites = endpoint({
  method: 'POST',
  path: '/gyms/:id/bulk/invites',
  summary:
    'E-mail a new invitation to each of them who is not expired, and has an address but neither an account nor a guardian',
  access: 'manage',
  body: z.object({ personIds: z.array(id).min(1).max(LIMITS.lettersPerRequest) }),
  response: z.object({ sentTo: z.array(id).describe('Those whose e-mail the mail server took') }),
})
