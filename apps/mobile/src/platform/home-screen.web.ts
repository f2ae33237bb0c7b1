import { useQuery } from '@tanstack/react-query'
import type { HomeScreenRoute } from './home-screen'

/** A tab's storage may be erased unless it is persistent: by Safari, after seven days of use without a visit. */
async function findRoute(): Promise<HomeScreenRoute | null> {
  const isTabOnPhone = matchMedia('(display-mode: browser) and (pointer: coarse)').matches
  if (!isTabOnPhone || (await navigator.storage.persisted())) return null
  // Only Apple's browsers have this property.
  return 'standalone' in navigator ? 'share' : 'menu'
}

export const useHomeScreenRoute = (): HomeScreenRoute | null =>
  useQuery({ queryKey: ['home screen'], queryFn: findRoute }).data ?? null
