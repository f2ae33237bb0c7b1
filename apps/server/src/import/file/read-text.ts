import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import Papa from 'papaparse'
import { notATable, Unreadable } from './refusals.ts'
import { addRow, TOP_ROWS, type Row } from './sheet.ts'

/** Those that spreadsheets save, by names that the detector and the decoder both know. */
export const ENCODINGS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1251: 'Cyrillic',
  cp1253: 'Greek',
  cp1254: 'Turkish',
  cp1255: 'Hebrew',
  cp1256: 'Arabic',
  cp1257: 'Baltic',
  cp874: 'Thai',
  cp932: 'Japanese',
  cp949: 'Korean',
  gb18030: 'Simplified Chinese',
  big5hkscs: 'Traditional Chinese',
  'mac-roman': 'Western European (Mac)',
  cp850: 'Western European (MS-DOS)',
}
const UNICODE = ['ascii', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32']

/** A short list is thin evidence, and Peña can pass for Peńa, so the commonest set wins when it comes this close. */
const CLOSE = 0.8

export function detectEncoding(bytes: Uint8Array): string {
  const [best, ...others] = chardet.detectAll(bytes, {
    includeEncodings: [...Object.keys(ENCODINGS), ...UNICODE],
    compatNames: false,
    ignoreThreshold: true,
    maxBytes: bytes.length,
  })
  if (!best?.encoding) throw notATable()
  if (/^(ascii|utf-8)/.test(best.encoding)) return 'utf-8'
  const isClose = others.some(
    ({ encoding, confidence }) => encoding === 'cp1252' && confidence >= CLOSE * best.confidence,
  )
  return isClose ? 'cp1252' : best.encoding
}

const SEPARATORS = [',', ';', '\t', '|']
const MARKUP = /^\s*(<[!?a-z]|\{\s*["\\]|\[\s*[[{])/i

/** `score` rates the top rows as each separator splits them, since titles mislead a guess from counts alone. */
export function readText(bytes: Uint8Array, encoding: string, score: (top: Row[]) => number): Row[] {
  const text = iconv.decode(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), encoding)
  if (MARKUP.test(text)) throw notATable('This file is a web page, XML or JSON, whatever its name says.')

  const [best] = SEPARATORS.map((separator) => {
    const { rows } = split(text.slice(0, 100_000), separator, TOP_ROWS)
    return { separator, score: score(rows), cells: rows.flatMap(({ cells }) => cells).length }
  }).sort((a, b) => b.score - a.score || b.cells - a.cells)

  const { rows, badQuoteAt } = split(text, best?.separator ?? ',')
  if (badQuoteAt) {
    throw new Unreadable(
      `Row ${badQuoteAt} has a quotation mark that is not closed at the end of its cell. Remove it.`,
    )
  }
  return rows
}

function split(text: string, delimiter: string, most = Infinity): { rows: Row[]; badQuoteAt?: number } {
  const rows: Row[] = []
  let number = 0
  let badQuoteAt: number | undefined
  // Outside quotes, the parser knows only one kind of line end, and no space before an opening quote.
  const tight = text.replace(new RegExp(`"[^"]*"|\\r(?!\\n)|(?<=[${delimiter}]) +(?=")`, 'g'), (found) =>
    found === '\r' ? '\n' : found.trim(),
  )
  Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      number++
      if (errors.length > 0) badQuoteAt ??= number
      addRow(rows, number, data)
      if (rows.length >= most) parser.abort()
    },
  })
  return { rows, badQuoteAt }
}
