import { LIMITS } from '@gym/domain/limits'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'
import { notATable, tooManyUnpackedBytes, Unreadable } from './refusals.ts'
import { addRow, type Row, type Sheet } from './sheet.ts'

const STYLES = 'xl/styles.xml'
/** Excel keeps 15 digits of a number. */
const FIRST_ROUNDED = 1e15

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(new Blob([withLeadingZeros(bytes) as Uint8Array<ArrayBuffer>]), {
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
function unpack(bytes: Uint8Array, wanted: (name: string) => boolean): Record<string, Uint8Array> {
  let total = 0
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      total += originalSize
      if (total > LIMITS.importUnpackedBytes) throw tooManyUnpackedBytes()
      return wanted(name)
    },
  })
}

/** Tag 0042 is often the number 42 in the format `0000`. The reader drops formats, so such cells become text first. */
function withLeadingZeros(bytes: Uint8Array): Uint8Array {
  const styles = unpack(bytes, (name) => name === STYLES)[STYLES]
  const widths = styles ? widthsByStyle(strFromU8(styles)) : []
  if (!widths.some(Boolean)) return bytes

  const parts = unpack(bytes, (name) => /\.(xml|rels)$/.test(name))
  for (const [name, xml] of Object.entries(parts)) {
    if (!name.startsWith('xl/worksheets/')) continue
    const padded = strFromU8(xml).replace(
      /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)(?:\.0)?<\/v>/g,
      (cell, address: string, style: string, digits: string) => {
        const width = widths[Number(style)]
        return width ? `<c ${address} t="str"><v>${digits.padStart(width, '0')}</v>` : cell
      },
    )
    parts[name] = strToU8(padded)
  }
  return zipSync(parts, { level: 1 })
}

function widthsByStyle(styles: string): (number | undefined)[] {
  const formatId = (tag: string): string | undefined => /numFmtId="(\d+)"/.exec(tag)?.[1]
  const formats = styles.match(/<numFmt [^<>]*/g) ?? []
  const widths = new Map(
    formats.map((tag) => [formatId(tag), /formatCode="(0{2,30})"/.exec(tag)?.[1]?.length]),
  )
  const cellStyles = styles.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*/g) ?? []
  return cellStyles.map((tag) => widths.get(formatId(tag)))
}
