// npm runs `prepare` after every install in a checkout, where nothing needs building. It is also the only
// script that npm runs before it packs a clone for an install from a git URL.
import { mkdirSync, realpathSync, unlinkSync } from 'node:fs'
import { join } from 'node:path'
import { root } from './launcher.js'

const { env } = process
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global'
const isForAnotherProject = realpathSync(env.npm_config_local_prefix ?? root) !== realpathSync(root)
/** Set for the second npm, which the user's npm starts in the clone to install its development tools. */
const isInnerInstall = Boolean(env._PACOTE_NO_PREPARE_)

/**
 * The second npm inherits `--global`, so it replaces the folder being installed with a link to the clone, which
 * is about to be deleted. This puts the folder back. Nothing was in it yet, because npm unpacks a package that
 * has `bundleDependencies` before any of its dependencies: that is why package.json names one.
 */
function restoreInstallFolder() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules'
  const folder = join(env.npm_config_global_prefix, modules, env.npm_package_name)
  unlinkSync(folder)
  mkdirSync(folder)
}

if (isInnerInstall) {
  if (isGlobal) restoreInstallFolder()
} else if (isGlobal || isForAnotherProject) {
  process.argv.push('build')
  await import('./task.js')
}
