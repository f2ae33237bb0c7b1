import { RETURN_ADDRESSES } from '@gym/domain/api/provider'
import { openAuthSessionAsync } from 'expo-web-browser'

export const app: keyof typeof RETURN_ADDRESSES = 'phone'

/** The query that the provider answered with, and what the app wanted to have again by then. */
export interface ProviderReturn<Kept> {
  answer: string
  kept: Kept
}

/** Shows the provider's page in the system browser. Null if it was closed, or if this page is being left for it. */
export async function visitProvider<Kept>(url: string, kept: Kept): Promise<ProviderReturn<Kept> | null> {
  // Then iOS keeps no cookie, with which the next person at a shared desk could sign in as this one.
  const result = await openAuthSessionAsync(url, RETURN_ADDRESSES.phone, { preferEphemeralSession: true })
  return result.type === 'success' ? { answer: result.url.split(/[?#]/)[1] ?? '', kept } : null
}

/** For a browser, which comes back as a new page. */
export const takeProviderReturn = <Kept>(): ProviderReturn<Kept> | null => null
