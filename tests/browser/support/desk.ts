import { readFileSync } from 'node:fs'
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer'
import { testGym } from '../../support/gym.ts'
import { keysFor } from '../../support/keyboards.ts'
import { until } from '../../support/until.ts'
import { serve, signedIn } from './site.ts'

const wasm = new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'))
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } })

/** A PNG file to hold up to the camera. */
export async function barcode(text, format = 'QRCode') {
  const { image } = await writeBarcode(text, { format, scale: 4 })
  return Buffer.from(await image.arrayBuffer())
}

export async function gymWithStaff(t) {
  const server = await serve(t)
  const gym = await testGym(server)
  const staff = await gym.join('Sam Staff', 'staff')
  const counts = (count) => until(async () => (await gym.checkIns()) === count)
  return { server, gym, staff, counts }
}

/** A synced browser on the Scanner screen, with a hardware scanner plugged in. */
export async function openDesk(t, server, account, options) {
  const desk = await signedIn(t, server, account, options)
  const { page } = desk
  await desk.syncThenOpen('Scanner')
  // The camera starts together with the listening for keys.
  const isScanning = () =>
    page.locator(options?.camera === false ? 'text=Last scans' : '[role=main] video').waitFor()
  await isScanning()
  await page.evaluate(() => navigator.serviceWorker.ready)
  const input = await page.context().newCDPSession(page)

  /** Real key events, 2 ms apart by their time stamps however busy the machine is. */
  async function type(text, layouts) {
    const start = Date.now() - 2 * text.length
    const events = keysFor(text, layouts).flatMap(({ code, character, shift }, index) => {
      const key = {
        code,
        key: character ?? code,
        modifiers: shift ? 8 : 0,
        timestamp: (start + 2 * index) / 1000,
      }
      if (character) return { ...key, type: 'keyDown', text: character }
      const enter = { ...key, windowsVirtualKeyCode: 13 }
      return [
        { ...enter, type: 'keyDown', text: '\r' },
        { ...enter, type: 'keyUp' },
      ]
    })
    await Promise.all(events.map((event) => input.send('Input.dispatchKeyEvent', event)))
  }

  /** Notes the words of each verdict as it appears, since one is gone after two seconds. */
  const watchVerdicts = () =>
    page.evaluate(() => {
      window.verdicts = []
      new MutationObserver(() => {
        const overlay = document.querySelector('[data-testid^=verdict-]')
        const lines = [...(overlay?.querySelectorAll('[dir]') ?? [])].map((line) => line.textContent)
        const photo = overlay?.querySelector('img') ? ' [photo]' : ''
        const words = overlay && `${overlay.dataset.testid} ${lines.join(' | ')}${photo}`
        if (words && words !== window.verdicts.at(-1)) window.verdicts.push(words)
      }).observe(document.body, { subtree: true, childList: true, characterData: true })
    })
  await watchVerdicts()
  page.on('domcontentloaded', () => watchVerdicts().catch(() => {}))

  return {
    ...desk,
    type,
    isScanning,
    lastScans: page.getByRole('group', { name: 'Last scans' }),
    /** Waits for a verdict such as `accepted Mia | Checked in at 9:00 | Key tag`, and forgets those up to it. */
    async saw(pattern) {
      const seen = () => page.evaluate(() => window.verdicts ?? [])
      await until(async () => (await seen()).some((words) => pattern.test(words)), 60_000).catch(async () => {
        throw new Error(`No verdict like ${pattern} among ${JSON.stringify(await seen())}`)
      })
      await page.evaluate(() => void (window.verdicts = []))
    },
  }
}
