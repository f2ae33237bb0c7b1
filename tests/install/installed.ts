import { execFile, spawn } from 'node:child_process'
import { delimiter, dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { root } from '../../scripts/workspace.ts'

/** The Node that ran npm, however old, and the one that runs these tests. */
export const hostNode = process.env.npm_node_execpath ?? process.execPath
export const currentNode = process.execPath

/** A user's shell, with this Node first on its PATH and nothing of the checkout. */
export function shellWith(node, cwd, settings = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(npm_|GYM_|NODE_TEST_|INIT_CWD|DATABASE_URL)/.test(name),
  )
  const folders = process.env.PATH.split(delimiter).filter((path) => !path.startsWith(root))
  const env = {
    ...Object.fromEntries(inherited),
    PATH: [dirname(node), ...folders].join(delimiter),
    ...settings,
  }
  return {
    cwd,
    run: async (program, ...args) => (await promisify(execFile)(program, args, { cwd, env })).stdout.trim(),
    start: (program, ...args) => spawn(program, args, { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] }),
  }
}

export async function tarball({ run, cwd }) {
  return join(cwd, await run('npm', 'pack', '--silent', root))
}

/** A repository of the files as they stand, committed or not. */
export async function gitUrl({ run, cwd }) {
  const repository = join(cwd, 'source.git')
  const git = (...args) => run('git', '-C', root, '--git-dir', repository, '--work-tree', root, ...args)
  await run('git', 'init', '--bare', repository)
  await git('add', '--all')
  await git(
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.com',
    'commit',
    '--no-gpg-sign',
    '-m',
    'All',
  )
  return `git+${pathToFileURL(repository)}`
}
