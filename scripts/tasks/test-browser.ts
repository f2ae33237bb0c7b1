import { taskArguments } from '../arguments.ts'
import { browserEnvironment } from '../browser.ts'
import { runSteps } from '../steps.ts'
import { nodeTests, requireTests, SUITES } from '../suites.ts'

const { flags, paths } = taskArguments()
await runSteps([
  nodeTests('browser tests', requireTests(SUITES.browser, paths), flags, await browserEnvironment()),
])
