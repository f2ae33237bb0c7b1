import { taskArguments } from '../arguments.ts'
import { eslint, prettier } from '../checks.ts'
import { runSteps } from '../steps.ts'

const { flags, paths } = taskArguments()
await runSteps([eslint(paths, flags), prettier('--check', paths)])
