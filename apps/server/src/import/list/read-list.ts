import type { Answers, Preview, Question } from '@gym/domain/api/imports'
import { LIMITS } from '@gym/domain/limits'
import { detectEncoding, ENCODINGS, readText } from '../file/read-text.ts'
import { notATable, tooManyRows, Unreadable } from '../file/refusals.ts'
import type { Row } from '../file/sheet.ts'
import { asker, isOpen, type Ask } from '../questions.ts'
import { findHeadings, findTable, hasNames } from './find-table.ts'
import { noRows, type Rows } from './listed.ts'
import { mergeRows } from './merge-rows.ts'
import { readRows } from './read-rows.ts'

/** What a file says, whichever gym it is for. It lists nobody while a question is open. */
export interface List extends Rows {
  columns: Preview['columns']
  questions: Question[]
}

export async function readList(bytes: Uint8Array, answers: Answers = {}): Promise<List> {
  const questions: Question[] = []
  const ask = asker(answers, questions)
  const rows = await readFile(bytes, ask)
  if (rows.length === 0) throw new Unreadable('The file is empty.')
  const table = findTable(rows, answers, ask)
  const { columns } = table
  if (table.rows.length === 0) throw new Unreadable('The file has only headings, and no people.')

  const nobody = { columns, questions, ...noRows() }
  if (!hasNames(table.mapping)) {
    const options = columns.map(({ letter, heading, sample }) => [letter, heading || sample])
    ask('name', 'No column of names was found. Which one holds them?', Object.fromEntries(options))
    return nobody
  }
  const read = readRows(table, ask)
  if (read.people.length + read.faulty.length > LIMITS.importRows) throw tooManyRows()
  return questions.some(isOpen) ? nobody : { columns, questions, ...mergeRows(read) }
}

async function readFile(bytes: Uint8Array, ask: Ask): Promise<Row[]> {
  const start = Buffer.from(bytes.subarray(0, 4)).toString('latin1')
  if (start === '') return []
  if (start === '%PDF') throw notATable('This file is a PDF, not a table.')
  if (start === '\xd0\xcf\x11\xe0')
    throw notATable('This is an old .xls file, or a workbook with a password.')
  if (start === 'PK\x03\x04') return readSheet(bytes, ask)

  let encoding = detectEncoding(bytes)
  if (!encoding.startsWith('utf'))
    encoding =
      ask('encoding', 'Character set (change it if names look wrong)', ENCODINGS, encoding) ?? encoding
  return readText(bytes, encoding, (top) => findHeadings(top).score)
}

async function readSheet(bytes: Uint8Array, ask: Ask): Promise<Row[]> {
  const { readWorkbook } = await import('../file/read-workbook.ts')
  const sheets = (await readWorkbook(bytes)).filter(({ rows }) => rows.length > 0)
  const [likeliest] = sheets.toSorted(
    (a, b) => Math.floor(findHeadings(b.rows).score) - Math.floor(findHeadings(a.rows).score),
  )
  if (sheets.length < 2) return likeliest?.rows ?? []
  const options = Object.fromEntries(sheets.map(({ name }) => [name, name]))
  const chosen = ask('sheet', 'Sheet (one is imported at a time)', options, likeliest?.name)
  return sheets.find(({ name }) => name === chosen)?.rows ?? []
}
