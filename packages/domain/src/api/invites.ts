import { z } from 'zod'
import { token } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { withReadOnly } from './fields.ts'
import { invite } from './people.ts'
import { membership } from './records.ts'

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/accept',
  summary: 'Join a gym as the person whom the invitation was made for',
  access: 'account',
  body: withReadOnly(z.object({ token }), invite),
  response: membership,
})
