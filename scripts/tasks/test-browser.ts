import { existsSync } from 'node:fs'
import { taskArguments } from '../arguments.ts'
import { runSteps } from '../steps.ts'
import { nodeTests, requireTests, SUITES } from '../suites.ts'
import { buildWebApp } from '../web-app.ts'
import { fail, findProgram } from '../workspace.ts'

const chromium = process.env.CHROMIUM_PATH || findProgram(['chromium', 'chromium-browser', 'google-chrome'])
if (!chromium || !existsSync(chromium)) {
  fail('Chromium was not found. Install it (apt-get install chromium), or set CHROMIUM_PATH.')
}

const { flags, paths } = taskArguments()
const files = requireTests(SUITES.browser, paths)
const env = { CHROMIUM_PATH: chromium, GYM_WEB_DIR: process.env.GYM_WEB_DIR || (await buildWebApp()) }
await runSteps([nodeTests('browser tests', files, flags, env)])
