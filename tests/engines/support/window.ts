import { setTimeout as sleep } from 'node:timers/promises'
import { PATIENCE } from './engines.ts'

/** Runs in the page: the last element in view that a user would know by these words. */
function locate(selector, words) {
  const isOffered = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [aria-disabled=true]')
  const isNamed = (element) => new RegExp(words).test(element.getAttribute('aria-label') ?? element.innerText)
  return [...document.querySelectorAll(selector)].findLast((each) => isOffered(each) && isNamed(each))
}

/**
 * Runs in the page: every frame of the camera is this picture, until the next load. No video plays, since
 * WebKitGTK's media player is not Safari's.
 */
function pointCameraAt(png) {
  const picture = new Blob([new Uint8Array(png)])
  const readBitmap = createImageBitmap
  MediaDevices.prototype.getUserMedia = async () => new MediaStream()
  Object.defineProperty(HTMLVideoElement.prototype, 'srcObject', { set() {} })
  window.createImageBitmap = (source) => readBitmap(source instanceof HTMLVideoElement ? picture : source)
}

/** Runs in the page. A verdict is gone after two seconds, which a slow machine can miss. */
function noteVerdicts() {
  window.verdicts = []
  new MutationObserver(() => {
    for (const { dataset, textContent } of document.querySelectorAll('[data-testid^=verdict-]'))
      window.verdicts.push(`${dataset.testid} ${textContent}`)
  }).observe(document.body, { childList: true, subtree: true })
}

/** One person's browser, with storage of its own. Words are regular expressions. */
export async function openWindow(t, engine, url, { isPrivate = false } = {}) {
  const driver = await engine.start(t, { isPrivate })
  await driver.manage().window().setRect({ width: 500, height: 900 })
  await driver.get(url)

  /** Errors are tried again too: a page may be loading, or an element replaced under the click. */
  async function eventually(what, attempt) {
    let cause
    for (const deadline = Date.now() + PATIENCE; Date.now() < deadline; await sleep(100)) {
      const result = await attempt().catch((error) => void (cause = error))
      if (result) return result
    }
    const shown = await driver.executeScript(() => document.body.innerText).catch(String)
    throw new Error(`Waited in vain for ${what}. The page shows:\n${shown}`, { cause })
  }
  const waitFor = (what, script, ...args) => eventually(what, () => driver.executeScript(script, ...args))
  const find = (selector, words = '') => waitFor(`${selector} ${words}`, locate, selector, words)
  const click = (selector, words) =>
    eventually(`${selector} ${words}`, async () => {
      const element = await driver.executeScript(locate, selector, words)
      await element?.click()
      return element
    })

  const browser = {
    goTo: (address) => driver.get(address),
    press: (name) => click('[role=button]', name),
    openTab: (name) => click('[role=tab]', name),
    fill: async (label, text) => (await click('input', `^${label}$`)).sendKeys(text),
    sees: (words) => find('body', words),
    seesToday: (count) =>
      waitFor(
        `${count} today`,
        (lines) =>
          document.querySelector('[role=group][aria-label=Today]').innerText.split('\n').includes(lines),
        String(count),
      ),
    async seesPassOf(name) {
      await find('[role=img]', '^Your pass$')
      await browser.sees(name)
    },
    screenshot: () => driver.takeScreenshot(),
    async holdUp(picture) {
      await driver.executeScript(noteVerdicts)
      await driver.executeScript(pointCameraAt, [...Buffer.from(picture, 'base64')])
    },
    sawVerdict: (words) =>
      waitFor(words, (wanted) => window.verdicts.some((each) => new RegExp(wanted).test(each)), words),
    isReadyForOffline: () => waitFor('the service worker', () => navigator.serviceWorker.controller !== null),
    /** From within the page, since WebDriver's reload passes Firefox's service worker by. */
    async reload() {
      const before = await driver.executeScript(
        () => (setTimeout(() => location.reload()), performance.timeOrigin),
      )
      await waitFor('a new page', (old) => Math.abs(performance.timeOrigin - old) > 10, before)
    },
    /** Returns the way back to the tab that was in front. */
    async openBrowserTab(address) {
      const first = await driver.getWindowHandle()
      await driver.switchTo().newWindow('tab')
      await driver.get(address)
      return () => driver.switchTo().window(first)
    },
  }
  return browser
}
