import { posix } from 'node:path'
import { LIMITS } from '@gym/domain/limits'
import type { Handler } from 'htmlparser2'
import { format, isDateFormat } from 'numfmt'
import { notATable, tooManyColumns, Unreadable } from './refusals.ts'
import { addRow, dayOfSerial, spreadDate, type Row } from './sheet.ts'
import { openParts, type ReadPart } from './xml-parts.ts'

// No workbook library fits. With 100,000 rows SheetJS takes 620 MB; read-excel-file takes 400 MB and drops the formats
// that hold a tag's zeros; ExcelJS streams, but by way of temporary files, which would put names on disk unencrypted.

export interface Sheet {
  name: string
  /** Stops at about `most` rows. */
  read(most?: number): Promise<Row[]>
}

type Attributes = Partial<Record<string, string>>
type ShowNumber = (value: number) => string

const notAWorkbook = (): Unreadable => notATable('This file is damaged, or is not an Excel workbook.')
function refuse(error: unknown): never {
  throw error instanceof Unreadable ? error : notAWorkbook()
}

/** The visible sheets, whose cells read as Excel shows them: tag 0042 is often the number 42 in the format `0000`. */
export const readWorkbook = (bytes: Buffer): Promise<Sheet[]> => openParts(bytes).then(sheetsIn).catch(refuse)

async function sheetsIn(readPart: ReadPart): Promise<Sheet[]> {
  const workbook = await tagsIn(readPart, 'xl/workbook.xml')
  const relations = (await tagsIn(readPart, 'xl/_rels/workbook.xml.rels')).get('Relationship') ?? []
  const pathOf = (fits: (relation: Attributes) => unknown): string =>
    posix.resolve('/xl', relations.find(fits)?.Target ?? '').slice(1)

  const strings: string[] = []
  await readPart(
    pathOf(({ Type }) => Type?.endsWith('/sharedStrings')),
    textsOf('si', (text) => strings.push(text)),
  )
  const isFrom1904 = /^(1|true)$/.test(workbook.get('workbookPr')?.[0]?.date1904 ?? '')
  const styles = await tagsIn(
    readPart,
    pathOf(({ Type }) => Type?.endsWith('/styles')),
    'cellStyleXfs',
  )
  const patterns = new Map(styles.get('numFmt')?.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]))
  const shows = (styles.get('xf') ?? []).map(({ numFmtId }) =>
    numberShower(Number(numFmtId), patterns.get(numFmtId), isFrom1904),
  )

  function cellText(text: string, { t: type = 'n', s: style }: Attributes): string {
    if (type === 's') return text && (strings[Number(text)] ?? '')
    if (type === 'b') return text && (text === '1' ? 'TRUE' : 'FALSE')
    return type === 'n' && text ? (shows[Number(style ?? 0)] ?? plainNumber)(Number(text)) : text
  }

  const visible = workbook.get('sheet')?.filter(({ state = 'visible' }) => state === 'visible')
  if (!visible?.length) throw notAWorkbook()
  return visible.map((sheet) => {
    const id = Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1]
    const read = (most = Infinity) =>
      readRows(
        readPart,
        pathOf(({ Id }) => Id === id),
        cellText,
        most,
      ).catch(refuse)
    return { name: sheet.name ?? '', read }
  })
}

/** The attributes of a small part's tags, by tag. */
async function tagsIn(
  readPart: ReadPart,
  path: string,
  exceptIn?: string,
): Promise<Map<string, Attributes[]>> {
  const tags = new Map<string, Attributes[]>()
  let isLeftOut = false
  await readPart(path, {
    onopentag(name, attributes) {
      isLeftOut ||= name === exceptIn
      if (!isLeftOut && !tags.get(name)?.push(attributes)) tags.set(name, [attributes])
    },
    onclosetag: (name) => void (isLeftOut &&= name !== exceptIn),
  })
  return tags
}

/** Gives the text of each such element, without its formula and its hints of pronunciation. */
function textsOf(element: string, onText: (text: string, attributes: Attributes) => void): Partial<Handler> {
  let [text, attributes, isText, isHint] = ['', {} as Attributes, false, false]
  return {
    onopentag(name, ofTag) {
      if (name === element) [text, attributes] = ['', ofTag]
      isHint ||= name === 'rPh'
      isText = !isHint && (name === 't' || name === 'v')
    },
    ontext: (more) => void (isText && (text += more)),
    onclosetag(name) {
      isText = false
      isHint &&= name !== 'rPh'
      if (name === element)
        onText(
          text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16))),
          attributes,
        )
    },
  }
}

const ENOUGH = new Error('Enough rows')

async function readRows(
  readPart: ReadPart,
  path: string,
  cellText: (text: string, attributes: Attributes) => string,
  most: number,
): Promise<Row[]> {
  const rows: Row[] = []
  const merged: string[] = []
  let [number, column, cells] = [0, 0, [] as string[]]
  const inCell = textsOf('c', (text, attributes) => {
    column = attributes.r ? columnNumber(attributes.r) : column + 1
    if (!text) return
    if (column > LIMITS.importColumns) throw tooManyColumns()
    cells[column - 1] = cellText(text, attributes)
  })
  await readPart(path, {
    ontext: inCell.ontext,
    onopentag(name, attributes) {
      if (name === 'row') [number, column, cells] = [Number(attributes.r) || number + 1, 0, []]
      else if (name === 'mergeCell') merged.push(attributes.ref ?? '')
      else inCell.onopentag?.(name, attributes, false)
    },
    onclosetag(name) {
      if (name !== 'row') return inCell.onclosetag?.(name, false)
      addRow(
        rows,
        number,
        Array.from(cells, (cell) => cell ?? ''),
      )
      if (rows.length >= most) throw ENOUGH
    },
  }).catch((error: unknown) => {
    if (error !== ENOUGH) throw error
  })
  if (merged.length > 0) spreadMerged(rows, merged)
  return rows
}

function spreadMerged(rows: Row[], ranges: string[]): void {
  const indexes = new Map(rows.map(({ number }, index) => [number, index]))
  for (const range of ranges) {
    const [from = 0, to = 0] = range.match(/\d+/g)?.map(Number) ?? []
    const start = indexes.get(from) ?? rows.length
    const spanned = rows.slice(start, start + to - from + 1).filter(({ number }) => number <= to)
    spreadDate(spanned, columnNumber(range) - 1)
  }
}

function columnNumber(address: string): number {
  let number = 0
  for (let at = 0; address.charCodeAt(at) >= 65; at++) number = number * 26 + address.charCodeAt(at) - 64
  return number
}

/** Excel keeps 15 digits, so a longer number is shown as the rounded one that it is. */
const plainNumber: ShowNumber = (value) => (value >= 1e15 ? value.toExponential() : String(value))

const BUILT_IN_DATES = [
  14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58,
]
const DAYS_FROM_1900_TO_1904 = 1462

function numberShower(id: number, pattern: string | undefined, isFrom1904: boolean): ShowNumber {
  if (pattern ? isDateFormat(pattern) : BUILT_IN_DATES.includes(id))
    return (value) => dayOfSerial(value + (isFrom1904 ? DAYS_FROM_1900_TO_1904 : 0)) ?? '#NUM!'
  if (!pattern?.includes('00') || /[.,%]|E\+/.test(pattern)) return plainNumber
  return (value) => (value >= 1e15 ? plainNumber(value) : format(pattern, value, { throws: false }))
}
