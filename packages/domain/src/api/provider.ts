import { z } from 'zod'
import { deviceName, invitation, tokens } from './auth.ts'
import { endpoint } from './endpoint.ts'

/** Where the server sends the browser on to, with the provider's answer as the query. */
export const RETURN_ADDRESSES = { browser: '/signing-in', phone: 'gymattendance://signed-in' } as const

export const startProviderSignIn = endpoint({
  method: 'POST',
  path: '/auth/provider/start',
  summary: 'Begin signing in through the OpenID Connect provider',
  access: 'public',
  body: z.object({ app: z.enum(['browser', 'phone']) }),
  response: z.object({
    url: z.url().describe('Open it in a browser'),
    ticket: z.string().describe('Keep it secret, to finish with. Good for 15 minutes'),
  }),
})

export const providerCallback = endpoint({
  method: 'GET',
  path: '/auth/provider/callback',
  summary:
    "The redirect URI to register with the provider. It redirects to the app with the provider's answer",
  access: 'public',
})

export const finishProviderSignIn = endpoint({
  method: 'POST',
  path: '/auth/provider/finish',
  summary: "Trade the provider's answer for tokens. The first time, this creates the account",
  access: 'public',
  body: z.object({
    ticket: z.string().max(2048),
    answer: z.string().max(8192).describe('The query that the app was redirected with'),
    deviceName,
    invitation,
  }),
  response: tokens.extend({ isNew: z.boolean().describe('If not, the invitation was left unused') }),
})
