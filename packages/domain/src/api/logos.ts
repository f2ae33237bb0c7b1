import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { endpoint } from './endpoint.ts'
import { gym } from './records.ts'

export const getLogo = endpoint({
  method: 'GET',
  path: '/logos/:logoId',
  summary: "A gym's logo. An invitation shows it before anyone has signed in",
  access: 'public',
  download: 'image/png',
})

export const setLogo = endpoint({
  method: 'PUT',
  path: '/gyms/:id/logo',
  summary: `Give the gym a logo of at most ${LIMITS.logoSide} pixels a side. Only its pixels are kept, trimmed and shrunk`,
  access: 'manage',
  upload: { type: 'image/png', maxBytes: LIMITS.logoBytes },
  response: z.object({ gym }),
})

export const removeLogo = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/logo',
  summary: "Erase the gym's logo",
  access: 'manage',
})
