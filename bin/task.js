// Behind every npm script of a checkout: `node bin/task.js NAME` runs scripts/tasks/NAME.ts.
import { forgetOuterNpmFlags, installDependencies } from './dependencies.js'
import { launch } from './launcher.js'

await launch(async () => {
  const [task] = process.argv.splice(2, 1)
  forgetOuterNpmFlags()
  installDependencies()
  // npm moves to the package's folder, but paths in the arguments are relative to where the user stands.
  if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD)
  await import(`../scripts/tasks/${task}.ts`)
})
