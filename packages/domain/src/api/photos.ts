import { z } from 'zod'
import { LIMITS } from '../limits.ts'
import { endpoint } from './endpoint.ts'
import { givenInstant } from './fields.ts'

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
  query: z.object({
    takenAt: givenInstant
      .optional()
      .describe('Now, if left out. A photo from before the latest one, or its removal, gets a 409'),
  }),
  upload: { type: 'image/jpeg', maxBytes: LIMITS.photoBytes },
})

export const removePhoto = endpoint({
  method: 'DELETE',
  path,
  summary: "Erase a person's photo",
  access: 'scan',
})
