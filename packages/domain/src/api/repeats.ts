import { checkResetLink } from './account.ts'
import { refresh } from './auth.ts'
import { findSuspensions } from './bulk.ts'
import type { Endpoint } from './endpoint.ts'
import { reportFault } from './faults.ts'
import { previewImport } from './imports.ts'
import { previewInvite } from './invites.ts'
import { startProviderSignIn } from './provider.ts'
import { push } from './sync.ts'

/** The first two are repeatable by their own ids, and the rest store nothing. */
const SAFE_TO_REPEAT: readonly Endpoint[] = [
  push,
  refresh,
  previewImport,
  previewInvite,
  findSuspensions,
  startProviderSignIn,
  checkResetLink,
  reportFault,
]

/** Whether the endpoint is a write that takes an `Idempotency-Key`. A new one does, unless it is listed above. */
export const takesKey = (endpoint: Endpoint): boolean =>
  endpoint.method !== 'GET' && !SAFE_TO_REPEAT.includes(endpoint)

export const answersNothing = ({ response, download }: Endpoint): boolean => !response && !download
