import { browserEnvironment } from '../browser.ts'
import { runSteps } from '../steps.ts'
import { nodeTests } from '../suites.ts'

await runSteps([
  nodeTests('screenshots', ['tests/browser/take-screenshots.ts'], [], await browserEnvironment()),
])
