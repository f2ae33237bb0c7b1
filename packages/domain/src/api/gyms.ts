import { z } from 'zod'
import { isTimeZone } from '../calendar.ts'
import { password } from './auth.ts'
import { endpoint } from './endpoint.ts'
import { name, orBlank, storedName, withReadOnly } from './fields.ts'
import { gym, membership, passKeys } from './records.ts'

export const gymSettings = z.object({
  name,
  timeZone: z
    .string('Choose a time zone')
    .max(64)
    .refine(isTimeZone, 'Choose a time zone such as Europe/Berlin'),
  weekStartsOn: z.int().min(1).max(7).optional().describe('1 is Monday, the default; 7 is Sunday'),
})

export const gymColour = z.object({
  colour: orBlank(
    z
      .string()
      .regex(/^#?[\da-f]{6}$/i, 'Use six letters or digits, such as #1F6F8B')
      .overwrite((colour) => `#${colour.slice(-6).toUpperCase()}`),
  ).describe('As #RRGGBB, for its passes, cards, invitations and kiosk. Null for none'),
})

export const createGym = endpoint({
  method: 'POST',
  path: '/gyms',
  summary: 'Create a gym and become its owner',
  access: 'account',
  body: withReadOnly(gymSettings, gym),
  response: membership,
})

export const updateGym = endpoint({
  method: 'PATCH',
  path: '/gyms/:id',
  summary: "Change the gym's settings",
  access: 'manage',
  body: withReadOnly(gymSettings.extend(gymColour.shape).partial(), gym),
  response: z.object({ gym }),
})

export const deleteGym = endpoint({
  method: 'POST',
  path: '/gyms/:id/delete',
  summary: 'Erase the gym and everything in it, for everyone. Accounts stay',
  access: 'manage',
  body: z.object({
    name: storedName.describe("The gym's name, as a confirmation"),
    password: password.optional().describe('Needed if the account has one'),
  }),
})

export const leaveGym = endpoint({
  method: 'POST',
  path: '/gyms/:id/leave',
  summary: 'Leave the gym. It keeps your record, as expired',
  access: 'belong',
})

export const getPassKey = endpoint({
  method: 'GET',
  path: '/gyms/:id/pass-key',
  summary: 'The keys that verify passes',
  access: 'scan',
  scanOnly: true,
  response: z.object({ keys: passKeys }),
})
