// Stands in for expo-file-system, on real files in a temporary folder.
import * as fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

// The space checks that callers decode URIs.
const root = fs.mkdtempSync(join(tmpdir(), 'gym phone-'))

class Entry {
  readonly path: string
  readonly uri: string
  constructor(parent: string | Entry, ...names: string[]) {
    this.path = join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, ...names)
    this.uri = pathToFileURL(this.path).href
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  delete = () => fs.rmSync(this.path, { recursive: true })
}

export class Directory extends Entry {
  create = ({ idempotent = false } = {}) => void fs.mkdirSync(this.path, { recursive: idempotent })
  list = () => fs.readdirSync(this.path).map((name) => new File(this, name))
}

export class File extends Entry {
  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' })
  bytes = async () => new Uint8Array(fs.readFileSync(this.path))
  writableStream = () => new WritableStream({ write: (chunk) => fs.appendFileSync(this.path, chunk) })
}

export const Paths = {
  document: new Directory(pathToFileURL(root).href, 'documents'),
  cache: new Directory(pathToFileURL(root).href, 'cache'),
}

export const disk = {
  /** Everything the app has stored, as someone who copied the phone's files would see it. */
  contents: (): Buffer =>
    Buffer.concat(
      fs
        .readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => fs.readFileSync(join(entry.parentPath, entry.name))),
    ),
  remove: () => fs.rmSync(root, { recursive: true, force: true }),
  reset(): void {
    disk.remove()
    for (const folder of Object.values(Paths)) folder.create({ idempotent: true })
  },
}
