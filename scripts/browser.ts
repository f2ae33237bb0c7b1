import { existsSync } from 'node:fs'
import { buildWebApp } from './web-app.ts'
import { fail, findProgram } from './workspace.ts'

type Environment = Record<string, string>

interface Program {
  /** The variable that gives its path, from the user and to the tests. */
  setting: string
  names: string[]
  install: string
}

const CHROMIUM: Program = {
  setting: 'CHROMIUM_PATH',
  names: ['chromium', 'chromium-browser', 'google-chrome'],
  install: 'apt-get install chromium',
}

const OTHER_ENGINES: Program[] = [
  { setting: 'FIREFOX_PATH', names: ['firefox-esr', 'firefox'], install: 'apt-get install firefox-esr' },
  { setting: 'GECKODRIVER_PATH', names: ['geckodriver'], install: 'from Mozilla or conda-forge' },
  {
    setting: 'WEBKIT_DRIVER_PATH',
    names: ['WebKitWebDriver'],
    install: 'apt-get install webkit2gtk-driver gir1.2-webkit2-4.1 python3-gi',
  },
  { setting: 'XVFB_PATH', names: ['Xvfb'], install: 'apt-get install xvfb' },
]

function requireProgram({ setting, names, install }: Program): string {
  const path = process.env[setting] || findProgram(names)
  return path && existsSync(path)
    ? path
    : fail(`${names[0]} was not found. Install it (${install}), or set ${setting}.`)
}

async function environmentWith(programs: Program[]): Promise<Environment> {
  const paths = Object.fromEntries(programs.map((program) => [program.setting, requireProgram(program)]))
  return { ...paths, GYM_WEB_DIR: process.env.GYM_WEB_DIR || (await buildWebApp()) }
}

/** What a script needs to drive the built app in Chromium. */
export const browserEnvironment = (): Promise<Environment> => environmentWith([CHROMIUM])

/** What a script needs to drive the built app in Firefox and WebKit. */
export const enginesEnvironment = (): Promise<Environment> => environmentWith(OTHER_ENGINES)
