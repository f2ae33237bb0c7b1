/** Where the browser keeps Add to Home Screen: under Share on an iPhone or iPad, and in its menu elsewhere. */
export type HomeScreenRoute = 'share' | 'menu'

/** Null unless the app would be safer on the Home Screen. A phone's own app is there already. */
export const useHomeScreenRoute = (): HomeScreenRoute | null => null
