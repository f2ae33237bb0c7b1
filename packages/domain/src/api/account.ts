import { z } from 'zod'
import { newPassword, password, token } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { email, storedEmail } from './fields.ts'

export const changePassword = endpoint({
  method: 'POST',
  path: '/me/password',
  summary: 'Change the password, and sign out every other device',
  access: 'account',
  body: z.object({ password, newPassword }),
})

export const changeEmail = endpoint({
  method: 'POST',
  path: '/me/email',
  summary: 'Change the address that the account signs in with, and end any link for a new password',
  access: 'account',
  body: z.object({ email, password }),
})

export const forgotPassword = endpoint({
  method: 'POST',
  path: '/auth/forgot-password',
  summary: 'E-mail a link for a new password. The answer is the same for an address with no account',
  access: 'public',
  body: z.object({ email: storedEmail }),
})

export const checkResetLink = endpoint({
  method: 'POST',
  path: '/auth/reset-password/check',
  summary: 'Whose password a link would set. It does not use the link up',
  access: 'public',
  body: z.object({ token }),
  response: z.object({ email: z.string().nullable() }),
})

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a new password with the token of a link, and sign out every device',
  access: 'public',
  body: z.object({ token, newPassword }),
})

export const signOutEverywhere = endpoint({
  method: 'POST',
  path: '/auth/sign-out-everywhere',
  summary: 'Sign out every device, and replace the passes that only they showed',
  access: 'account',
})

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/me/delete',
  summary: 'Leave every gym, erase any gym that holds nobody else, and erase the account',
  access: 'account',
  body: z.object({ password: password.optional().describe('Needed if the account has one') }),
})
