import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { endpoint } from './endpoint.ts'
import { email, id, instant, line, name, storedEmail, withReadOnly } from './fields.ts'
import { membership } from './records.ts'

export const password = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordLength)

export const newPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters`)

export const deviceName = line(LIMITS.nameLength).optional()

export const token = z.string().min(1).max(512)

export const invitation = token
  .optional()
  .describe(
    "The token of an invitation, whose gym the new account joins at once, or of the first account's link",
  )

export const tokens = z.object({
  userId: id,
  deviceId: id,
  accessToken: z.string().describe('A bearer token, good for 15 minutes'),
  refreshToken: z.string(),
})
export type Tokens = z.output<typeof tokens>

const account = z.object({
  userId: id,
  name: z.string(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  gyms: z.array(membership),
  revokedBy: z.array(z.string()).describe('The names of the gyms left out because they revoked this device'),
})
export type Account = z.output<typeof account>

export const health = endpoint({
  method: 'GET',
  path: '/health',
  summary:
    'Check that the server and its database answer, and can store more. If not, the status is 500 or 503',
  access: 'public',
  response: z.object({ status: z.literal('ok'), serverTime: instant }),
})

const serverOffers = z.object({
  signUp: z
    .enum(['open', 'invited', 'first'])
    .describe(
      'What a new account needs: nothing, an invitation, or the link that a server with no account prints',
    ),
  mail: z.boolean().describe('Whether the server can send e-mail'),
  provider: z.string().nullable().describe('The name of the OpenID Connect provider, if there is one'),
  sentryDsn: z.string().nullable().describe('Set if the app should report its faults'),
})
export type ServerOffers = z.output<typeof serverOffers>

export const getOffers = endpoint({
  method: 'GET',
  path: '/auth/options',
  summary: 'The ways to sign in and up that this server offers',
  access: 'public',
  response: serverOffers,
})

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/sign-up',
  summary: 'Create an account',
  access: 'public',
  body: z.object({ name, email, password: newPassword, deviceName, invitation }),
  response: tokens,
})

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign in with an e-mail address and a password',
  access: 'public',
  body: withReadOnly(z.object({ email: storedEmail, password, deviceName }), account),
  response: tokens,
})

export const refresh = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  access: 'public',
  body: withReadOnly(z.object({ refreshToken: token }), tokens),
  response: tokens,
})

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Sign this device out',
  access: 'account',
  scanOnly: true,
})

export const getAccount = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in account and the gyms it belongs to',
  access: 'account',
  scanOnly: true,
  response: account,
})
