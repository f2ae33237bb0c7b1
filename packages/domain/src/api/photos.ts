import { LIMITS } from '../limits.ts'
import { endpoint } from './endpoint.ts'

const path = '/gyms/:id/people/:pid/photo'

export const getPhoto = endpoint({
  method: 'GET',
  path,
  summary: "A person's photo",
  access: 'scan',
  scanOnly: true,
  download: 'image/jpeg',
})

export const setPhoto = endpoint({
  method: 'PUT',
  path,
  summary: `Give a person a photo of at most ${LIMITS.photoSide} pixels a side. Only its pixels are kept`,
  access: 'scan',
  upload: { type: 'image/jpeg', maxBytes: LIMITS.photoBytes },
})

export const removePhoto = endpoint({
  method: 'DELETE',
  path,
  summary: "Erase a person's photo",
  access: 'scan',
})
