import { z } from 'zod'
import { LOGO_GROUNDS } from '../gym-colour.ts'
import { ROLES, STATUSES } from '../person.ts'
import { METHODS, MODES, OUTCOMES, REASONS, RESULTS } from '../scan.ts'
import { SESSION_STATUSES, SESSION_TYPES } from '../session.ts'
import { day, id, instant } from './fields.ts'

// The records that the server gives out. An optional field is one that not every role may see.

const logo = z.object({
  id: id.describe('Its PNG file is at `/logos/{logoId}`. Each new logo has a new id'),
  width: z.int(),
  height: z.int(),
  ground: z.enum(LOGO_GROUNDS).describe('What it can be seen on'),
})
export type Logo = z.output<typeof logo>

/** How a gym shows itself, on a pass or an invitation. */
export const gymMark = z.object({
  name: z.string(),
  colour: z.string().optional().describe('As #RRGGBB. Left out unless the gym has one'),
  logo: logo.optional().describe('Left out unless the gym has one'),
})
export type GymMark = z.output<typeof gymMark>

export const gym = z
  .object({
    id,
    ...gymMark.shape,
    timeZone: z.string(),
    weekStartsOn: z.int().describe('1 is Monday, 7 is Sunday'),
    codeSecretVersion: z.int(),
    createdAt: instant,
  })
  .meta({ id: 'Gym' })
export type Gym = z.output<typeof gym>

const text = z.string().nullable().optional()

export const person = z
  .object({
    id,
    gymId: id,
    name: z.string(),
    role: z.enum(ROLES),
    status: z.enum(STATUSES),
    membershipEndsOn: day.nullable(),
    freezes: z
      .array(z.object({ from: day, to: day }))
      .describe('Days on which they are refused, both ends included'),
    codeVersion: z.int(),
    keyVersion: z.int().describe('The version of the pass key that signs their pass'),
    updatedAt: instant,
    code: z.string().optional().describe('The pass, for its holder or their guardian'),
    tag: text,
    photoVersion: z.int().nullable().optional(),
    clock: z.object({ openSince: instant.nullable(), lastEventAt: instant.nullable() }).optional(),
    authUid: id.nullable().optional(),
    guardianId: id.nullable().optional(),
    passPrinted: z.boolean().optional(),
    email: text,
    phone: text,
    memberId: text,
    note: text,
  })
  .meta({ id: 'Person' })
export type Person = z.output<typeof person>

export const session = z
  .object({
    id,
    gymId: id,
    trainerId: id,
    title: z.string(),
    type: z.enum(SESSION_TYPES),
    startsAt: instant,
    endsAt: instant,
    capacity: z.int(),
    invitedIds: z.array(id),
    status: z.enum(SESSION_STATUSES).describe('At the time of the answer'),
    repeatId: id.nullable().describe('Shared by the sessions of one weekly repeat'),
  })
  .meta({ id: 'Session' })
export type Session = z.output<typeof session>

export const scan = z
  .object({
    id,
    gymId: id,
    personId: id.nullable(),
    mode: z.enum(MODES),
    sessionId: id.nullable(),
    scannedAt: instant,
    method: z.enum(METHODS),
    result: z.enum(RESULTS).describe('What the device showed'),
    reason: z.enum(REASONS).nullable(),
    outcome: z.enum(OUTCOMES).describe('What the server made of it'),
    syncState: z.enum(['synced', 'conflict']).optional().describe('`conflict` while that is the outcome'),
    sessionTitle: z.string().optional(),
    scannerPersonId: id.optional(),
    deviceId: z.string().optional(),
  })
  .meta({ id: 'Scan' })
export type Scan = z.output<typeof scan>

/** An account's place in one gym. */
export const membership = z.object({ gym, person })
export type Membership = z.output<typeof membership>

export const passKeys = z
  .array(z.object({ version: z.int(), key: z.string().describe('Its bytes in hex') }))
  .describe('Newest first')
