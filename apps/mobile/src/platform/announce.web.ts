/** Screen readers only follow a live region that was in the page before its text changed. */
const SETTLE_MILLISECONDS = 100
const SPOKEN_MILLISECONDS = 2000

export function announce(message: string): void {
  const region = document.createElement('div')
  region.ariaLive = 'assertive'
  region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)'
  document.body.append(region)
  setTimeout(() => (region.textContent = message), SETTLE_MILLISECONDS)
  setTimeout(() => region.remove(), SPOKEN_MILLISECONDS)
}
