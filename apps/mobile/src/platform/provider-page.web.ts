import type { ProviderReturn } from './provider-page'

const KEY = 'provider sign-in'

export const app = 'browser'

export async function visitProvider<Kept>(url: string, kept: Kept): Promise<ProviderReturn<Kept> | null> {
  sessionStorage.setItem(KEY, JSON.stringify(kept))
  location.assign(url)
  return null
}

export function takeProviderReturn<Kept>(): ProviderReturn<Kept> | null {
  const kept = sessionStorage.getItem(KEY)
  sessionStorage.removeItem(KEY)
  return kept ? { answer: location.search.slice(1), kept: JSON.parse(kept) as Kept } : null
}
