import type { Preview, Question } from '@gym/domain/api/imports'
import type { Answers } from '@gym/domain/import-fields'
import { LIMITS } from '@gym/domain/limits'
import { decode } from '../file/decode.ts'
import { readText } from '../file/read-text.ts'
import type { Sheet } from '../file/read-workbook.ts'
import { notATable, tooManyRows, Unreadable } from '../file/refusals.ts'
import { columnLetter, TOP_ROWS, type Row } from '../file/sheet.ts'
import { asker, isOpen, type Ask } from '../questions.ts'
import { askAboutColumns } from './doubtful-columns.ts'
import { findHeadings, findTable } from './find-table.ts'
import { isName } from './headings.ts'
import { noRows, type Rows } from './listed.ts'
import type { Column } from './map-columns.ts'
import { mergeRows } from './merge-rows.ts'
import { readRows } from './read-rows.ts'
import { statusOfSection } from './sections.ts'
import { quoted } from './table-reader.ts'

/** What a file says, whichever gym it is for. It lists nobody while a question is open. */
export interface List extends Rows {
  columns: Preview['columns']
  questions: Question[]
}

export async function readList(bytes: Buffer, answers: Answers = {}): Promise<List> {
  const questions: Question[] = []
  const ask = asker(answers, questions)
  const { name, rows } = await readFile(bytes, ask)
  if (rows.length === 0) throw new Unreadable('The file is empty.')
  const table = findTable(rows, answers, ask)
  askAboutColumns(table.columns, answers, ask)
  const columns = table.columns.map(shown).filter(({ heading, sample }) => heading || sample)
  if (table.rows.length === 0) throw new Unreadable('The file has only headings, and no people.')

  const nobody = { columns, questions, ...noRows() }
  if (!columns.some(({ field }) => isName(field))) {
    const options = columns.map(({ letter, heading, sample }) => [letter, heading || sample])
    ask('name', 'No column of names was found. Which one holds them?', Object.fromEntries(options))
    return nobody
  }
  // A sheet's name is a title too, and may be "Former members".
  if (name) table.titles.unshift({ number: 0, packed: name })
  const read = readRows({ ...table, canShift: !isWorkbook(bytes) && table.headings.length > 0 }, ask)
  if (read.people.length + read.faulty.length > LIMITS.importRows) throw tooManyRows()
  showLetters(questions, read)
  return questions.some(isOpen) ? nobody : { columns, questions, ...mergeRows(read) }
}

/** The only name that tells a wrong character set may be far down the list. */
function showLetters(questions: Question[], { people }: Rows): void {
  const offer = questions.find(({ key }) => key === 'charset')
  const telling = offer && people.find(({ name }) => /\P{ASCII}/u.test(name))
  if (telling) offer.message += ` (row ${telling.row} reads ${quoted(telling.name)})`
}

const shown = ({ index, heading, values: [sample = ''], field }: Column): Preview['columns'][number] => ({
  letter: columnLetter(index),
  heading: heading.slice(0, 80),
  sample: sample.slice(0, 80),
  field,
})

const isWorkbook = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04'

interface Content {
  /** Of a workbook's sheet. */
  name?: string
  rows: Row[]
}

async function readFile(bytes: Buffer, ask: Ask): Promise<Content> {
  const start = bytes.toString('latin1', 0, 4)
  if (start === '%PDF') throw notATable('This file is a PDF, not a table.')
  if (start === '\xd0\xcf\x11\xe0')
    throw notATable('This is an old .xls file, or a workbook with a password.')
  if (!isWorkbook(bytes)) return { rows: readText(decode(bytes, ask), (top) => findHeadings(top).score) }
  const { readWorkbook } = await import('../file/read-workbook.ts')
  const sheet = await chooseSheet(await readWorkbook(bytes), ask)
  return { name: sheet?.name, rows: (await sheet?.read()) ?? [] }
}

async function chooseSheet(all: Sheet[], ask: Ask): Promise<Sheet | undefined> {
  if (all.length === 1) return all[0]
  const sheets = []
  for (const sheet of all) {
    const top = await sheet.read(TOP_ROWS)
    const fields = Math.floor(findHeadings(top).score)
    const isOfLeavers = (statusOfSection(sheet.name) ?? 'active') !== 'active'
    if (top.length > 0) sheets.push({ ...sheet, score: isOfLeavers ? fields / 100 : fields })
  }
  const [likeliest] = sheets.toSorted((a, b) => b.score - a.score)
  if (sheets.length < 2) return likeliest
  const options = Object.fromEntries(sheets.map(({ name }) => [name, name]))
  const chosen = ask('sheet', 'Sheet (one is imported at a time)', options, likeliest?.name)
  return sheets.find(({ name }) => name === chosen)
}
