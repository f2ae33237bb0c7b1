import { readFileSync, writeFileSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { build, type Metafile, type Plugin } from 'esbuild'
import manifest from '../package.json' with { type: 'json' }
import { filesMatching, root, serverEntry } from './workspace.ts'

/** Every output file lands in one folder, so a worker's address becomes that of its bundle next door. */
const workerAddresses: Plugin = {
  name: 'worker-addresses',
  setup(bundler) {
    bundler.onLoad({ filter: /apps.server.src.*\.ts$/ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replaceAll(
        /(?<=new URL\(\s*')[^']*\/([\w-]+\.worker)\.ts'/g,
        "./$1.js'",
      ),
      loader: 'ts',
    }))
  },
}

/**
 * Node strips no types under node_modules, so the installed server is a bundle. It holds the server's
 * dependencies too. Those that load binaries, fonts or other files of their own cannot be bundled: they are
 * the root package's `dependencies`, and npm installs them.
 */
export async function bundleServer(folder: string): Promise<void> {
  const workers = filesMatching(['apps/server/src/**/*.worker.ts'])
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: [serverEntry, ...workers].map((file) => ({ in: file, out: basename(file, '.ts') })),
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS packages call require() for Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    plugins: [workerAddresses],
    metafile: true,
    logLevel: 'warning',
  })
  writeFileSync(join(folder, 'THIRD-PARTY-LICENSES.txt'), licencesOf(metafile))
}

function licencesOf({ inputs }: Metafile): string {
  const packages = new Set(
    Object.keys(inputs).flatMap((file) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  )
  return filesMatching(
    [...packages].map((folder) => `${folder}/[Ll][Ii][Cc][Ee][Nn]*`),
    [],
  )
    .map((file) => `${file}\n\n${readFileSync(join(root, file), 'utf8')}`)
    .join('\n\n')
}
