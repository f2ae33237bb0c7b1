import { chromium } from 'playwright-core'
import { defer, tempFolder } from '../../support/cleanup.ts'

export const PHONE = { width: 390, height: 780 }
export const DESKTOP = { width: 1280, height: 800 }

/** The camera is a canvas that the test draws on. */
function installCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 })
  const pen = canvas.getContext('2d')
  let held = null
  setInterval(() => {
    pen.fillStyle = '#888'
    pen.fillRect(0, 0, 640, 480)
    if (held) pen.drawImage(held, 140, 60, 360, 360)
  }, 50)
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream()
  window.holdUp = async (bytes) =>
    void (held = bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)]))))
}

function refuseCamera() {
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'))
}

/** One person's browser, with storage of its own. `problems` gathers page errors and requests to other origins. */
export async function openProfile(t, server, { viewport = PHONE, camera = true, path = '/' } = {}) {
  const browser = await chromium.launchPersistentContext(tempFolder(t), {
    executablePath: process.env.CHROMIUM_PATH,
    viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: camera ? ['camera'] : [],
  })
  defer(t, () => browser.close())
  browser.setDefaultTimeout(Number(process.env.BROWSER_TIMEOUT ?? 60_000))
  await browser.addInitScript(camera ? installCamera : refuseCamera)
  const problems = []
  browser.on('weberror', (error) => problems.push(error.error().message))
  browser.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(server.url) && problems.push(request.url()),
  )
  const [page] = browser.pages()
  await page.goto(server.url + path)

  const visible = (locator) => locator.filter({ visible: true }).last()
  const profile = {
    page,
    problems,
    setOffline: (offline) => browser.setOffline(offline),
    press: (name) => visible(page.getByRole('button', { name })).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    fill: (label, text) => visible(page.getByLabel(label, { exact: true })).fill(text),
    sees: (text) => visible(page.getByText(text)).waitFor(),
    seesVerdict: (signal, text) => page.getByTestId(`verdict-${signal}`).getByText(text).waitFor(),
    seesToday: (count) =>
      page.getByRole('group', { name: 'Today' }).getByText(String(count), { exact: true }).waitFor(),
    /** Waits until the pass is stored: the early one that follows Join does not count. */
    passPicture: () => page.locator('[data-testid=pass-code]:not([data-testid=early-pass] *)').screenshot(),
    holdUp: (picture) => page.evaluate((bytes) => window.holdUp(bytes), picture && [...picture]),
    async signIn({ email, password }) {
      await profile.fill('E-mail', email)
      await profile.fill('Password', password)
      await profile.press('Sign in')
      await page.getByRole('tab').first().waitFor()
    },
    async signUp(name, email) {
      await profile.press('Create account')
      await profile.fill('Name', name)
      await profile.fill('E-mail', email)
      await profile.fill('Password', 'correct horse battery')
      await profile.press('Create account')
    },
    /** Pulls what the server has, and returns to a tab. */
    async syncThenOpen(tab) {
      await profile.openTab('Settings')
      const pulled = page.waitForResponse(/sync\/pull.*wait=0/)
      await profile.press('Sync now')
      await pulled
      await page.getByRole('progressbar').filter({ visible: true }).waitFor({ state: 'detached' })
      await profile.openTab(tab)
    },
    /** Holds a pass up until its verdict shows, and takes it away for long enough to be read again. */
    async scan(picture, signal, text) {
      await profile.holdUp(picture)
      await profile.seesVerdict(signal, text)
      await profile.holdUp(null)
      await page.getByTestId(`verdict-${signal}`).waitFor({ state: 'detached' })
      await page.waitForTimeout(1500)
    },
  }
  return profile
}
