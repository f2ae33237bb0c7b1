import { relative } from 'node:path'
import { taskArguments } from '../arguments.ts'
import { typeChecks } from '../checks.ts'
import { runSteps } from '../steps.ts'
import { root } from '../workspace.ts'

await runSteps(typeChecks(taskArguments().paths.map((path) => relative(root, path))))
