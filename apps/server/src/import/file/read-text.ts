import Papa from 'papaparse'
import { notATable, tooManyColumns, Unreadable } from './refusals.ts'
import { addRow, cellsOf, TOP_ROWS, type Row } from './sheet.ts'

const SEPARATORS = [',', ';', '\t', '|']
const COLUMNS_IN_EXCEL = 16_384
const MARKUP = /^\s*(<[!?a-z]|\{\s*["\\]|\[\s*[[{])/i

/** `score` rates the top rows as each separator splits them, since titles mislead a guess from counts alone. */
export function readText(text: string, score: (top: Row[]) => number): Row[] {
  if (MARKUP.test(text)) throw notATable('This file is a web page, XML or JSON, whatever its name says.')

  const [best] = SEPARATORS.map((separator) => {
    const { rows } = split(text.slice(0, 100_000), separator, TOP_ROWS)
    return { separator, score: score(rows), cells: rows.flatMap(cellsOf).length }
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
  // The parser builds a whole row before it can be refused.
  if (text.includes(delimiter.repeat(COLUMNS_IN_EXCEL + 1))) throw tooManyColumns()
  const rows: Row[] = []
  let number = 0
  let badQuoteAt: number | undefined
  Papa.parse<string[]>(tightened(text, delimiter), {
    delimiter,
    newline: '\n',
    // The fast mode first makes a list of all lines, which may be millions of blank ones.
    fastMode: false,
    step({ data, errors }, parser) {
      number++
      if (errors.length > 0) badQuoteAt ??= number
      addRow(rows, number, data)
      if (rows.length >= most) parser.abort()
    },
  })
  return { rows, badQuoteAt }
}

/** Outside quotes, the parser knows only one kind of line end, and no space before an opening quote. */
function tightened(text: string, delimiter: string): string {
  const slack = `\\r(?!\\n)|(?<=[${delimiter}]) +(?=")`
  if (!new RegExp(slack).test(text)) return text
  return text.replace(new RegExp(`"[^"]*"|${slack}`, 'g'), (found) => (found === '\r' ? '\n' : found.trim()))
}
