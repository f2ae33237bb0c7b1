import { taskArguments } from '../arguments.ts'
import { prettier } from '../checks.ts'
import { runSteps } from '../steps.ts'

await runSteps([prettier('--write', taskArguments().paths)])
