import { LIMITS } from '@gym/domain/limits'
import { strFromU8, unzipSync, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { notATable, tooManyUnpackedBytes, Unreadable } from './refusals.ts'
import { addRow, type Row, type Sheet } from './sheet.ts'

const STYLES = 'xl/styles.xml'
const ERROR_TYPE = ' t="e">'
const PIECE_BYTES = 64 * 1024
/** Excel keeps 15 digits of a number. */
const FIRST_ROUNDED = 1e15

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(new Blob([asShown(bytes) as Uint8Array<ArrayBuffer>]), {
      trim: false,
    })
    return sheets.map(({ sheet, data }) => {
      const rows: Row[] = []
      data.forEach((cells, index) => addRow(rows, index + 1, cells.map(asText)))
      return { name: sheet, rows }
    })
  } catch (error) {
    throw error instanceof Unreadable
      ? error
      : notATable('This file is damaged, or is not an Excel workbook.')
  }
}

function asText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#DATE'
  return typeof value === 'number' && value >= FIRST_ROUNDED ? value.toExponential() : String(value ?? '')
}

/** Unpacking allocates the sizes that the archive states, so their sum bounds it. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let total = 0
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      total += originalSize
      if (total > LIMITS.importUnpackedBytes) throw tooManyUnpackedBytes()
      return /\.(xml|rels)$/.test(name)
    },
  })
}

/**
 * The reader gives tag 0042, kept as 42 in the format `0000`, without its zeros, and an end date of #REF! as none.
 * So such cells are first made the text that Excel shows.
 */
function asShown(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes)
  const widths = widthsByStyle(strFromU8(parts[STYLES] ?? new Uint8Array()))
  let isChanged = false
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length)
    if (!name.startsWith('xl/worksheets/') || !(widths.some(Boolean) || xml.includes(ERROR_TYPE))) continue
    const pieces: Buffer[] = []
    for (let start = 0, end = 0; start < xml.length; start = end) {
      end = xml.indexOf('</row>', start + PIECE_BYTES) + 1 || xml.length
      pieces.push(Buffer.from(cellsAsShown(xml.toString('latin1', start, end), widths), 'latin1'))
    }
    parts[name] = Buffer.concat(pieces)
    isChanged = true
  }
  return isChanged ? zipSync(parts, { level: 1, mem: 4 }) : bytes
}

const cellsAsShown = (xml: string, widths: (number | undefined)[]): string =>
  xml
    .replaceAll(ERROR_TYPE, ' t="str">')
    .replace(
      /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)(?:\.0)?<\/v>/g,
      (cell, address: string, style: string, digits: string) => {
        const width = widths[Number(style)]
        return width ? `<c ${address} t="str"><v>${digits.padStart(width, '0')}</v>` : cell
      },
    )

function widthsByStyle(styles: string): (number | undefined)[] {
  const formatId = (tag: string): string | undefined => /numFmtId="(\d+)"/.exec(tag)?.[1]
  const formats = styles.match(/<numFmt [^<>]*/g) ?? []
  const widths = new Map(
    formats.map((tag) => [formatId(tag), /formatCode="(0{2,30})"/.exec(tag)?.[1]?.length]),
  )
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*/g) ?? []
  return cellStyles.map((tag) => widths.get(formatId(tag)))
}
