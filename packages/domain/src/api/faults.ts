import { z } from 'zod'
import { ROLES } from '../person.ts'
import { MODES } from '../scan.ts'
import { endpoint } from './endpoint.ts'

export const MOST_FRAMES = 50

export const frame = z.strictObject({
  file: z.string().regex(/^[\w.-]{1,120}\.(m?js|tsx?|(js)?bundle)$/),
  function: z
    .string()
    .regex(/^[\w$.<>]{1,80}$/)
    .optional()
    .catch(undefined),
  line: z.int().min(0),
  column: z.int().min(0),
})

/** All that monitoring may learn. No message is among it, since a message can quote a name or a pass. */
export const fault = z.object({
  type: z
    .string()
    .regex(/^\w{0,40}(Error|Exception)$/)
    .catch('Error'),
  code: z
    .string()
    .regex(/^([A-Z][A-Z_]{2,40}|\d[\dA-Z]{4})$/)
    .optional()
    .catch(undefined),
  frames: z.array(frame).max(MOST_FRAMES),
  handled: z.boolean(),
  role: z.enum(ROLES).optional().catch(undefined),
  mode: z.enum(MODES).optional().catch(undefined),
})
export type Fault = z.output<typeof fault>

export const reportFault = endpoint({
  method: 'POST',
  path: '/faults',
  summary: "Pass a fault of the browser app on to the server's Sentry project, if it has one",
  access: 'public',
  body: fault,
})
