import type { Ports } from '@gym/client/ports'
import { DATABASE_FOLDER } from '../src/platform/worker-contracts.ts'
import { readSecret } from './vault.ts'

export const DATABASE_KEY = 'database key'

/** How IndexedDB fails where it is missing or forbidden. Any other failure may pass, and may hide an outbox. */
const REFUSALS = ['ReferenceError', 'TypeError', 'SecurityError', 'InvalidStateError']

/** Looks at what this window can store, and has stored. It needs no lock and writes nothing. */
export async function surveyStorage(): Promise<Ports['storage']> {
  // Safari refuses files to a private window with the error of a passing fault, so only the key tells the two apart.
  const files = await findFiles().catch(() => 'refused' as const)
  try {
    if (await readSecret(DATABASE_KEY)) return 'kept'
  } catch (error) {
    if (files !== 'some' && REFUSALS.includes((error as Error).name)) return 'temporary'
    throw error
  }
  if (files === 'some') {
    throw new Error(
      'The key to the data in this browser is missing. Clear this site’s data and sign in again.',
    )
  }
  return files === 'none' ? 'blank' : 'temporary'
}

async function findFiles(): Promise<'some' | 'none'> {
  const root = await navigator.storage.getDirectory()
  try {
    await root.getDirectoryHandle(DATABASE_FOLDER)
    return 'some'
  } catch (error) {
    if ((error as Error).name === 'NotFoundError') return 'none'
    throw error
  }
}
