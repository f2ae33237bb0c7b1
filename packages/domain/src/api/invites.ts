import { z } from 'zod'
import { token } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { membership } from './records.ts'

export const acceptInvite = endpoint({
  method: 'POST',
  path: '/invites/accept',
  summary: 'Join a gym as the person whom the invitation was made for',
  access: 'account',
  body: z.object({ token }),
  response: membership,
})
