import { Readable } from 'node:stream'
import { Zip, ZipDeflate } from 'fflate'

export type ZipEntry = [name: string, content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>]

/** An archive that is made as it is read. */
export function zipStream(entries: AsyncIterable<ZipEntry>): Readable {
  async function* bytes(): AsyncGenerator<Uint8Array> {
    const ready: Uint8Array[] = []
    const zip = new Zip((error, chunk) => {
      if (error) throw error
      ready.push(chunk)
    })
    for await (const [name, content] of entries) {
      const file = new ZipDeflate(name, { level: 1 })
      zip.add(file)
      for await (const chunk of content) {
        file.push(chunk)
        yield* ready.splice(0)
      }
      file.push(new Uint8Array(), true)
    }
    zip.end()
    yield* ready
  }
  return Readable.from(bytes(), { objectMode: false })
}
