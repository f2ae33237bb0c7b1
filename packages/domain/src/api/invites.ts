import { z } from 'zod'
import { ROLES } from '../person.ts'
import { token } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { id, instant, withReadOnly } from './fields.ts'
import { invite } from './people.ts'
import { gymMark, membership } from './records.ts'

const invitePreview = z.object({
  gym: gymMark.extend({ id }),
  person: z.object({ id, name: z.string(), role: z.enum(ROLES), email: z.string().nullable() }),
  hasAccount: z.boolean().describe('Whether that e-mail address already signs in with a password'),
})
export type InvitePreview = z.output<typeof invitePreview>

export const previewInvite = endpoint({
  method: 'POST',
  path: '/invites/preview',
  summary: 'Whom an invitation is for. It is not used up',
  access: 'public',
  body: withReadOnly(z.object({ token }), invite),
  response: invitePreview,
})

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/accept',
  summary:
    'Join a gym as the person whom the invitation was made for. The account that used it may do so again',
  access: 'account',
  body: withReadOnly(z.object({ token }), invite),
  response: membership,
})

export const listOpenInvites = endpoint({
  method: 'GET',
  path: '/gyms/:id/invites',
  summary: 'Who has an invitation link that still works',
  access: 'manage',
  response: z.object({ personIds: z.array(id) }),
})

export const getLinkedAccount = endpoint({
  method: 'GET',
  path: '/gyms/:id/people/:pid/account',
  summary: 'The account that joined as this person, if one has',
  access: 'manage',
  response: z.object({
    account: z
      .object({
        name: z.string(),
        email: z.string().nullable(),
        joinedAt: instant.nullable().describe('Null for the account that created the gym'),
      })
      .nullable(),
  }),
})

export const unlinkAccount = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/people/:pid/account',
  summary:
    "Take the gym from the account that joined as this person, and reissue their pass and their children's",
  access: 'manage',
})
