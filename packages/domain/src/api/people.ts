import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { INACTIVE_REASONS, ROLES, STATUSES } from '../person.ts'
import { endpoint } from './endpoint.ts'
import {
  day,
  dayRange,
  email,
  id,
  instant,
  line,
  name,
  orBlank,
  paragraph,
  storedEmail,
  storedName,
  withReadOnly,
} from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person, scan } from './records.ts'

/** An edit may give back the name and address that are on record, whatever they are. */
export const personFields = z.object({
  name: storedName,
  role: z.enum(ROLES),
  status: z.enum(STATUSES).optional(),
  membershipEndsOn: orBlank(day).optional().describe('The last day, as YYYY-MM-DD; null for no end'),
  freezes: z.array(dayRange).max(LIMITS.freezesPerPerson).optional(),
  note: orBlank(paragraph(LIMITS.noteLength)).optional(),
  email: orBlank(storedEmail).optional(),
  phone: orBlank(line(LIMITS.phoneLength)).optional(),
  tag: orBlank(line(LIMITS.tagLength)).optional().describe('The number on an existing key tag'),
  memberId: orBlank(line(LIMITS.tagLength)).optional().describe("The gym's own number for them"),
  guardianId: orBlank(id).optional().describe('The person whose account also shows this pass'),
})
export type PersonFields = z.output<typeof personFields>

export const newPersonFields = personFields.extend({ name, email: orBlank(email).optional() })

export const createPerson = endpoint({
  method: 'POST',
  path: '/gyms/:id/people',
  summary: 'Add a person',
  access: 'manage',
  body: withReadOnly(newPersonFields, person),
  response: z.object({ person, code: z.string() }),
})

export const updatePerson = endpoint({
  method: 'PATCH',
  path: '/gyms/:id/people/:pid',
  summary: 'Change a person',
  access: 'manage',
  body: withReadOnly(personFields.partial(), person),
  response: z.object({ person }),
})

export const deletePerson = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/people/:pid',
  summary: 'Erase a person. Their scans and hours stay in the totals, without a name',
  access: 'manage',
})

export const reissuePass = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/reissue',
  summary: 'Replace a pass. The old code stops working, and so does any key tag unless a phone was lost',
  access: 'manage',
  body: z.object({
    lostPhone: z
      .boolean()
      .optional()
      .describe('First sign out every device that would receive the new pass. The key tag stays'),
  }),
  response: z.object({ person, code: z.string() }),
})

export const getPersonHistory = endpoint({
  method: 'GET',
  path: '/gyms/:id/people/:pid/scans',
  summary: "A person's scans, newest first",
  access: 'manage',
  query: z.object(pageQuery),
  response: pageOf(scan),
})

export const invite = z.object({
  personId: id,
  token: z.string(),
  url: z.string(),
  expiresAt: instant,
  inactive: z
    .enum(INACTIVE_REASONS)
    .nullable()
    .describe('Why their pass would be refused if they joined today'),
})

export const invitePerson = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/invite',
  summary: 'Make a single-use link that joins an account to this person, in place of any earlier link',
  access: 'manage',
  response: invite,
})

export const sendPassImage = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/pass.png',
  summary: "A person's pass as an image to send them. Like a card, it outlasts a change of the gym's key",
  access: 'manage',
  body: z.object({}),
  download: 'image/png',
})
