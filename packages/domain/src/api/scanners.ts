import { z } from 'zod'
import { endpoint } from './endpoint.ts'
import { id, instant } from './fields.ts'

const scanner = z.object({
  id,
  name: z.string(),
  personId: id,
  personName: z.string(),
  lastSyncAt: instant.describe('To within a minute'),
  scanOnly: z.boolean(),
  isCaller: z.boolean(),
})
export type Scanner = z.output<typeof scanner>

export const listScanners = endpoint({
  method: 'GET',
  path: '/gyms/:id/devices',
  summary: 'The devices that hold the pass key, the latest to sync first',
  access: 'manage',
  response: z.object({ devices: z.array(scanner) }),
})

export const revokeScanner = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/devices/:deviceId',
  summary: 'Shut a device out of the gym, and replace the pass key',
  access: 'manage',
})

export const replacePassKey = endpoint({
  method: 'POST',
  path: '/gyms/:id/pass-key',
  summary: 'Replace the pass key, as after losing a device that is no longer listed',
  access: 'manage',
})
