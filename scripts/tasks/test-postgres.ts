import { taskArguments } from '../arguments.ts'
import { startThrowAwayCluster } from '../postgres-cluster.ts'
import { runSteps } from '../steps.ts'
import { nodeTests, requireTests, SUITES } from '../suites.ts'

const { flags, paths } = taskArguments()
const files = requireTests(SUITES.postgres, paths)
const env = { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL || (await startThrowAwayCluster()) }
await runSteps([nodeTests('PostgreSQL tests', files, flags, env)])
