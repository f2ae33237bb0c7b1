import { build, type BuildOptions } from 'esbuild'
import { createHash } from 'node:crypto'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { basename, join, relative, sep } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const SOURCES = join(import.meta.dirname, '../browser')
const HASHED_FOLDER = '/_expo/static/browser'
const COMPRESSIBLE = /\.(js|css|html|wasm|svg|ttf|webmanifest)$/
/** Brotli's best, 11, takes many times as long for about a tenth less. */
const BROTLI_QUALITY = 9

/** Adds the workers, the launch script and the service worker to an exported page. */
export async function addBrowserFiles(output: string): Promise<void> {
  const [storage, decoder, dates] = await Promise.all([
    bundleHashed('storage-worker', output, { format: 'esm' }),
    bundleHashed('decoder-worker', output, { format: 'esm' }),
    bundleHashed('dates-worker', output, {}),
  ])
  const launch = await bundleHashed('launch', output, {
    define: literals({ STORAGE_WORKER_URL: storage, DECODER_WORKER_URL: decoder, DATES_WORKER_URL: dates }),
  })

  const files = await listFiles(output)
  const hash = createHash('sha256')
  for (const file of files) hash.update(file).update(await readFile(join(output, file)))
  const id = hash.digest('hex').slice(0, 16)

  const page = join(output, 'index.html')
  const tags = `<meta name="build" content="${id}" /><script src="${launch}"></script>`
  await writeFile(page, (await readFile(page, 'utf8')).replace('<!-- launch -->', tags))
  await bundle('service-worker', {
    outdir: output,
    define: literals({ BUILD_ID: id, BUILD_FILES: files.map(encodeURI) }),
  })
}

/** Writes a .br and a .gz file beside each file that gains from it. */
export async function precompress(output: string): Promise<void> {
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY }
  const paths = (await listFiles(output))
    .filter((file) => COMPRESSIBLE.test(file))
    .map((file) => join(output, file))
  await Promise.all(
    paths.map(async (path) => {
      const content = await readFile(path)
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }))
      await writeFile(`${path}.gz`, await promisify(gzip)(content))
    }),
  )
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
