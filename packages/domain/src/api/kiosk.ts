import { z } from 'zod'
import { endpoint } from './endpoint.ts'

/** It never leaves the device. */
export const kioskPin = z.string().regex(/^\d{4,8}$/, 'Use 4 to 8 digits')

export const lockToScanning = endpoint({
  method: 'POST',
  path: '/gyms/:id/kiosk',
  summary: 'Hold this sign-in down to scanning in this gym, for good',
  access: 'scan',
  scanOnly: true,
})
