import { taskArguments } from '../arguments.ts'
import { enginesEnvironment } from '../browser.ts'
import { runSteps } from '../steps.ts'
import { nodeTests, requireTests, SUITES } from '../suites.ts'

const { flags, paths } = taskArguments()
const files = requireTests(SUITES.engines, paths)
await runSteps([nodeTests('Firefox and WebKit tests', files, flags, await enginesEnvironment())])
