import { z } from 'zod'
import { ROLES } from '../person.ts'
import { token } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { id, withReadOnly } from './fields.ts'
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
