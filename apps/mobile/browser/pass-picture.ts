// The app takes a second to start on a slow phone. Until it has, the page shows a copy of what the app last drew
// for My pass: the same elements and styles, so that nothing moves when the real ones take their place.
import { readSecret } from './vault.ts'

export const PICTURE = 'pass-picture'

/** The pass measures its room and then draws again, and its household arrives later still. */
const QUIET_MILLISECONDS = 250

interface Picture {
  html: string
  conditions: string
  /** By the device's clock. From then on the membership's standing may be another. */
  validUntil: number
}

const conditions = (): string =>
  JSON.stringify([
    document.querySelector<HTMLMetaElement>('meta[name=build]')?.content,
    innerWidth,
    innerHeight,
    matchMedia('(prefers-color-scheme: dark)').matches,
    navigator.language,
  ])

/** Null unless the member's own pass is in view. */
export function copyScreen(): string | null {
  const pass = document.getElementById('own-pass')
  const screen = pass?.offsetParent && pass.closest('#gym-window')
  if (!screen) return null
  const style = document.createElement('style')
  const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])
  style.textContent = rules.map(({ cssText }) => cssText).join('')
  return style.outerHTML + screen.outerHTML
}

export function takePicture(validUntil: number): string | null {
  const html = copyScreen()
  return html && JSON.stringify({ html, conditions: conditions(), validUntil } satisfies Picture)
}

export function coverWith(html: string): void {
  // Taps and screen readers go to the app beneath, and the shadow keeps the two sets of styles apart.
  const frame = Object.assign(document.createElement('div'), { id: PICTURE, inert: true })
  frame.style.cssText = 'position: fixed; inset: 0; z-index: 1; display: flex'
  frame.attachShadow({ mode: 'closed' }).innerHTML = html
  document.documentElement.append(frame)
}

/** Resolves once the picture is painted, or at once if there is none that the app would draw the same. */
export async function showPicture(): Promise<void> {
  if (document.hidden || !['/', '/pass'].includes(location.pathname)) return
  const picture = JSON.parse((await readSecret(PICTURE)) ?? 'null') as Picture | null
  if (picture?.conditions !== conditions() || Date.now() >= picture.validUntil) return
  coverWith(picture.html)
  await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)))
}

export const removePicture = (): void => document.getElementById(PICTURE)?.remove()

/** Tells the listener each time that the app has finished drawing, beginning with what it draws now. */
export function onDrawn(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  function wait(): void {
    clearTimeout(timer)
    timer = setTimeout(listener, QUIET_MILLISECONDS)
  }
  const observer = new MutationObserver(wait)
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true })
  wait()
  return () => {
    observer.disconnect()
    clearTimeout(timer)
  }
}
