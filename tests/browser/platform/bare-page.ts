// The browser's storage and service worker on a page with no screens.
import { build } from 'esbuild'
import { once } from 'node:events'
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { extname, join } from 'node:path'
import { chromium } from 'playwright-core'
import { addBrowserFiles } from '../../../apps/mobile/scripts/browser-files.ts'

const mobile = join(import.meta.dirname, '../../../apps/mobile')
const TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.wasm': 'application/wasm' }

/** Each label makes a different build, with a lazy chunk of that name. */
async function buildPage(folder, label) {
  const contents = `
    export { keepOffline } from './offline.web.ts'
    export { openStorage } from './storage.web.ts'
    export { turn } from '../../browser/tabs.ts'`
  const outdir = join(folder, '_expo/static')
  await build({
    stdin: { contents, resolveDir: join(mobile, 'src/platform') },
    outfile: join(folder, 'platform.js'),
    bundle: true,
    format: 'esm',
  })
  await build({ stdin: { contents: `export default '${label}'` }, outfile: join(outdir, `${label}.js`) })
  await copyFile(join(mobile, 'public/index.html'), join(folder, 'index.html'))
  await addBrowserFiles(folder)
}

export async function startSite(t) {
  const root = await mkdtemp(join(tmpdir(), 'gym-page-'))
  const profile = join(root, 'profile')
  let served
  let browser

  const server = createServer(async (request, response) => {
    const [asked] = request.url.split('?')
    const path = extname(asked) ? asked : '/index.html'
    const content = await readFile(join(served, path)).catch(() => null)
    response
      .writeHead(content ? 200 : 404, { 'content-type': TYPES[extname(path)] ?? 'text/plain' })
      .end(content)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`

  const site = {
    profile,
    async release(label) {
      await buildPage(join(root, label), label)
      served = join(root, label)
    },
    async openTab(path = '/') {
      browser ??= await chromium.launchPersistentContext(profile, {
        executablePath: process.env.CHROMIUM_PATH,
      })
      browser.setDefaultTimeout(120_000)
      const page = await browser.newPage()
      await page.goto(origin + path)
      return page
    },
    async quitBrowser() {
      await browser?.close()
      browser = undefined
    },
    stopServer() {
      server.close()
      server.closeAllConnections()
    },
  }
  t.after(async () => {
    await site.quitBrowser()
    site.stopServer()
    await rm(root, { recursive: true, force: true })
  })
  await site.release('first')
  return site
}

/** Leaves `storage` and `db` on the page. */
export const openRoster = (page) =>
  page.evaluate(async () => {
    globalThis.storage = await (await import('/platform.js')).openStorage()
    globalThis.db = await storage.openDatabase('gym')
    await db.write([{ sql: 'CREATE TABLE IF NOT EXISTS people (name TEXT)' }])
  })

export const addPerson = (page, name) =>
  page.evaluate((name) => db.write([{ sql: 'INSERT INTO people VALUES (?)', rows: [[name]] }]), name)

export const names = (page) =>
  page.evaluate(async () => (await db.read('SELECT name FROM people')).map((row) => row.name))
