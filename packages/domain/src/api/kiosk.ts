import { endpoint } from './endpoint.ts'

export const lockToScanning = endpoint({
  method: 'POST',
  path: '/gyms/:id/kiosk',
  summary: 'Hold this sign-in down to scanning in this gym, for good',
  access: 'scan',
  scanOnly: true,
})
