import { LIMITS } from '@gym/domain/limits'
import { Parser, type Handler } from 'htmlparser2'
import yauzl from 'yauzl'
import { tooManyUnpackedBytes } from './refusals.ts'

/** Streams one part of the archive through the handler. A part that is not there gives no events. */
export type ReadPart = (path: string, handler: Partial<Handler>) => Promise<void>

/** An .xlsx file is a zip archive of XML parts. None is held whole, as a sheet's is ten times the size of its text. */
export async function openParts(bytes: Buffer): Promise<ReadPart> {
  const zip = await yauzl.fromBufferPromise(bytes)
  const entries = new Map<string, yauzl.Entry>()
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry)
  const opened = new Set<yauzl.Entry>()
  let unpacked = 0

  return async (path, { onopentag, onclosetag, ontext }) => {
    const entry = entries.get(path.toLowerCase())
    if (!entry) return
    // The stream fails as soon as a part outgrows the size that it states.
    if (!opened.has(entry)) unpacked += entry.uncompressedSize
    opened.add(entry)
    if (unpacked > LIMITS.importUnpackedBytes) throw tooManyUnpackedBytes()
    const local = (name: string): string => name.slice(name.indexOf(':') + 1)
    const parser = new Parser(
      {
        onopentag: (name, attributes) => onopentag?.(local(name), attributes, false),
        onclosetag: (name) => onclosetag?.(local(name), false),
        ontext,
      },
      { xmlMode: true },
    )
    for await (const text of (await zip.openReadStreamPromise(entry)).setEncoding('utf8')) parser.write(text)
    parser.end()
  }
}
