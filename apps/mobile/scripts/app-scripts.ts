/** The page still fetches the app's scripts at once, but leaves running them to browser/launch.ts. */
export const leaveScriptsToLaunch = (page: string): string =>
  page.replaceAll(
    /<script src="([^"]+)" defer><\/script>/g,
    '<link rel="preload" as="script" fetchpriority="high" href="$1" data-app />',
  )
