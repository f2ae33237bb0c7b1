import { existsSync } from 'node:fs'
import { buildWebApp } from './web-app.ts'
import { fail, findProgram } from './workspace.ts'

/** What a script needs to drive the built app in Chromium. */
export async function browserEnvironment(): Promise<Record<string, string>> {
  const chromium = process.env.CHROMIUM_PATH || findProgram(['chromium', 'chromium-browser', 'google-chrome'])
  if (!chromium || !existsSync(chromium)) {
    fail('Chromium was not found. Install it (apt-get install chromium), or set CHROMIUM_PATH.')
  }
  return { CHROMIUM_PATH: chromium, GYM_WEB_DIR: process.env.GYM_WEB_DIR || (await buildWebApp()) }
}
