import { previewInvite } from '@gym/domain/api/invites'
import { build, type BuildOptions } from 'esbuild'
import { createHash } from 'node:crypto'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { basename, join, relative, sep } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { leaveScriptsToLaunch } from './app-scripts.ts'

const SOURCES = join(import.meta.dirname, '../browser')
const HASHED_FOLDER = '/_expo/static/browser'
const COMPRESSIBLE = /\.(js|css|html|wasm|svg|webmanifest)$/
/** What a member's browser never downloads: what only staff use, down to the scanner's sounds. */
const FOR_STAFF = /\/(staff-screens|chart|gzip|decoder-worker|zxing_reader)-|\/sounds\//
/** Left to the browser, which fetches them only if a page needs them. */
const ON_DEMAND = /-latin-ext-|\.png$/
/** Brotli's best saves a tenth and takes fifteen times as long, which only a member's first visit repays. */
const BROTLI_QUALITY = { member: 11, staff: 9 }

/** Adds the font, the workers, the launch script and the service worker to an exported page. */
export async function addBrowserFiles(output: string): Promise<void> {
  const [storage, decoder, dates] = await Promise.all([
    bundleHashed('storage-worker', output, { format: 'esm' }),
    bundleHashed('decoder-worker', output, { format: 'esm' }),
    bundleHashed('dates-worker', output, {}),
  ])
  const launch = await bundleHashed('launch', output, {
    define: literals({
      STORAGE_WORKER_URL: storage,
      DECODER_WORKER_URL: decoder,
      DATES_WORKER_URL: dates,
      PREVIEW_PATH: previewInvite.path,
    }),
  })

  await addFont(output)

  const files = await listFiles(output)
  const hash = createHash('sha256')
  for (const file of files) hash.update(file).update(await readFile(join(output, file)))
  const id = hash.digest('hex').slice(0, 16)

  const page = join(output, 'index.html')
  const tags = `<meta name="build" content="${id}" /><script src="${launch}"></script>`
  await writeFile(page, leaveScriptsToLaunch(await readFile(page, 'utf8')).replace('<!-- launch -->', tags))
  const kept = files.filter((file) => !ON_DEMAND.test(file)).map(encodeURI)
  await bundle('service-worker', {
    outdir: output,
    define: literals({
      BUILD_ID: id,
      MEMBER_FILES: kept.filter((file) => !FOR_STAFF.test(file)),
      STAFF_FILES: kept.filter((file) => FOR_STAFF.test(file)),
    }),
  })
}

/** Writes a .br and a .gz file beside each file that gains from it. */
export async function precompress(output: string): Promise<void> {
  const files = (await listFiles(output)).filter((file) => COMPRESSIBLE.test(file))
  await Promise.all(
    files.map(async (file) => {
      const path = join(output, file)
      const content = await readFile(path)
      const quality = BROTLI_QUALITY[FOR_STAFF.test(file) ? 'staff' : 'member']
      const params = { [constants.BROTLI_PARAM_QUALITY]: quality }
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }))
      await writeFile(`${path}.gz`, await promisify(gzip)(content))
    }),
  )
}

/** Its rules go into the page, since a style sheet of their own would hold the first paint for a round trip. */
async function addFont(output: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [join(SOURCES, 'fonts.css')],
    outdir: join(output, HASHED_FOLDER),
    publicPath: HASHED_FOLDER,
    loader: { '.woff': 'file' },
    bundle: true,
    minify: true,
    write: false,
  })
  const page = join(output, 'index.html')
  for (const file of outputFiles) {
    if (!file.path.endsWith('.css')) await writeFile(file.path, file.contents)
    else await writeFile(page, (await readFile(page, 'utf8')).replace('/* fonts */', file.text))
  }
}

/** Returns the script's URL. */
async function bundleHashed(name: string, output: string, options: BuildOptions): Promise<string> {
  const written = await bundle(name, {
    outdir: join(output, HASHED_FOLDER),
    publicPath: HASHED_FOLDER,
    entryNames: '[name]-[hash]',
    loader: { '.wasm': 'file' },
    ...options,
  })
  return `${HASHED_FOLDER}/${basename(written.find((path) => path.endsWith('.js'))!)}`
}

async function bundle(name: string, options: BuildOptions): Promise<string[]> {
  const entryPoints = [join(SOURCES, `${name}.ts`)]
  const { metafile } = await build({
    ...options,
    entryPoints,
    bundle: true,
    minify: true,
    target: 'es2022',
    metafile: true,
  })
  return Object.keys(metafile.outputs)
}

function literals(values: Record<string, unknown>): Record<string, string> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]))
}

/** Every file's URL path, in a stable order. */
async function listFiles(output: string): Promise<string[]> {
  const entries = await readdir(output, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => `/${relative(output, join(entry.parentPath, entry.name)).replaceAll(sep, '/')}`)
    .sort()
}
