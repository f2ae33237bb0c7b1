import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { WebDriver } from 'selenium-webdriver'
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js'
import { waitForServer } from 'selenium-webdriver/http/util.js'
import { freePort } from '../../../scripts/free-port.ts'
import { defer, tempFolder } from '../../support/cleanup.ts'

export const PATIENCE = Number(process.env.BROWSER_TIMEOUT ?? 60_000)

/** Runs a program until the test ends, in a process group that takes its children with it. */
async function runDuring(t, program, args, options) {
  const child = spawn(program, args, { stdio: 'ignore', detached: true, ...options })
  await once(child, 'spawn')
  const exited = once(child, 'exit')
  const end = () => child.exitCode ?? child.signalCode ?? process.kill(-child.pid, 'SIGKILL')
  process.once('exit', end)
  defer(t, async () => {
    process.off('exit', end)
    end()
    await exited
  })
  return child
}

// A group of its own does not hear Ctrl-C, and Node skips 'exit' listeners when a signal ends it.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1))

/** Selenium is handed a driver that already runs, so it never looks for one to download. */
async function startSession(t, { driver, args = [], env, capabilities }) {
  const home = tempFolder(t)
  const port = await freePort()
  await runDuring(t, driver, [`--port=${port}`, ...args], {
    env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, TZ: 'Europe/Berlin', ...env },
  })
  const url = `http://127.0.0.1:${port}`
  await waitForServer(url, PATIENCE)
  const session = WebDriver.createSession(new Executor(new HttpClient(url)), capabilities)
  await session.getSession()
  return session
}

export const firefox = {
  webApp: () => process.env.GYM_WEB_DIR,
  start: (t, { isPrivate }) =>
    startSession(t, {
      driver: process.env.GECKODRIVER_PATH,
      args: ['--websocket-port=0'],
      capabilities: {
        'moz:firefoxOptions': {
          binary: process.env.FIREFOX_PATH,
          args: ['-headless'],
          // The server's address is a number, and without names Firefox cannot call home.
          prefs: { 'browser.privatebrowsing.autostart': isPrivate, 'network.dns.disabled': true },
        },
      },
    }),
}

/** WebKitGTK has no headless mode. Xvfb picks a free display, and names it once it is ready. */
async function startDisplay(t) {
  const args = ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '1280x1024x24']
  const xvfb = await runDuring(t, process.env.XVFB_PATH, args, { stdio: ['ignore', 'pipe', 'ignore'] })
  const [number] = await once(xvfb.stdout, 'data', { signal: AbortSignal.timeout(PATIENCE) })
  return `:${parseInt(number)}`
}

export const webkit = {
  webApp(t) {
    const folder = tempFolder(t)
    cpSync(process.env.GYM_WEB_DIR, folder, { recursive: true })
    const [worker] = globSync(join(folder, '**/storage-worker-*.js'))
    const parts = [join(import.meta.dirname, 'file-handles.js'), worker]
    writeFileSync(worker, parts.map((part) => readFileSync(part, 'utf8')).join('\n'))
    for (const compressed of globSync(`${worker}.{br,gz}`)) rmSync(compressed)
    return folder
  },
  start: async (t, { isPrivate }) =>
    startSession(t, {
      driver: process.env.WEBKIT_DRIVER_PATH,
      // There is no desktop to talk to.
      env: { DISPLAY: await startDisplay(t), NO_AT_BRIDGE: '1', DBUS_SESSION_BUS_ADDRESS: 'disabled:' },
      capabilities: {
        'webkitgtk:browserOptions': {
          binary: join(import.meta.dirname, 'webkit-window.py'),
          args: isPrivate ? ['--private'] : [],
        },
      },
    }),
}
