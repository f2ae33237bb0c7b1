import { availableParallelism } from 'node:os'
import { taskArguments } from '../arguments.ts'
import { eslint, prettier, typeChecks } from '../checks.ts'
import { runSteps } from '../steps.ts'
import { appTests, nodeTests, requireTests, selectTests, SUITES } from '../suites.ts'

const { flags, paths } = taskArguments()
requireTests([...SUITES.node, ...SUITES.app], paths)
const nodeFiles = selectTests(SUITES.node, paths)
const appFiles = selectTests(SUITES.app, paths)

// Unlike the other suites, these drive no browser or database server that needs cores of its own.
const onEveryCore = `--test-concurrency=${availableParallelism()}`

// The slowest go first. Naming files runs those tests alone.
await runSteps([
  ...(nodeFiles.length > 0 ? [nodeTests('node tests', nodeFiles, [onEveryCore, ...flags])] : []),
  ...(appFiles.length > 0 ? [appTests(appFiles, flags)] : []),
  ...(paths.length > 0 ? [] : [eslint(), ...typeChecks(), prettier('--check')]),
])
