// npm runs `prepare` after every install in a checkout, where nothing needs building. It is also the only
// script that npm runs before packing a git dependency, and then npm's project is the user's and not this one.
import { realpathSync } from 'node:fs'
import { root } from './launcher.js'

const project = process.env.npm_config_local_prefix ?? root
if (realpathSync(project) !== realpathSync(root)) {
  process.argv.push('build')
  await import('./task.js')
}
