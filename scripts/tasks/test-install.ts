import { taskArguments } from '../arguments.ts'
import { runSteps } from '../steps.ts'
import { nodeTests, requireTests, SUITES } from '../suites.ts'

const { flags, paths } = taskArguments()
await runSteps([nodeTests('install tests', requireTests(SUITES.install, paths), flags)])
