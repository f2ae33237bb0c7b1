import { createReadStream } from 'node:fs'
import type { Preview, PreviewLine, Question } from '@gym/domain/api/imports'
import { FIELD_LABELS, isOffer, rowsKey, type Answers } from '@gym/domain/import-fields'
import { LIMITS } from '@gym/domain/limits'
import { count, tooManyBytes, Unreadable } from '../import/file/refusals.ts'
import type { List } from '../import/list/read-list.ts'
import { isOpen } from '../import/questions.ts'
import { readApart } from '../import/read-apart.ts'

export interface ImportOptions {
  dryRun?: boolean
  json?: boolean
  gym?: string
  yes?: boolean
  answer?: Answers
}

export async function importFile(path: string, options: ImportOptions): Promise<void> {
  let list: List | undefined
  let questions: Question[] = []
  const refusals: string[] = []
  try {
    // The server's code loads while the file is being read, which takes about as long.
    const [read, forGym] = await Promise.all([
      readApart(await readLimited(path), options.answer ?? {}),
      options.gym || !options.dryRun ? import('./import-into-gym.ts') : undefined,
    ])
    list = read
    questions = list.questions
    if (!options.json) describe(list)
    if (forGym && !questions.some(isOpen)) questions = await forGym.importIntoGym(list, options)
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error
    refusals.push(error.message)
  }

  refusals.push(...questions.filter(isOpen).map(howToAnswer))
  for (const message of refusals) console.error(message)
  if (refusals.length > 0) process.exitCode = 1
  if (options.json) console.log(JSON.stringify(asJson(refusals, refusals.length > 0 ? undefined : list)))
}

async function readLimited(path: string): Promise<Buffer> {
  const chunks = await createReadStream(path, { end: LIMITS.importBytes })
    .toArray()
    .catch((error: Error) => {
      throw new Unreadable(`The file could not be read: ${error.message}`)
    })
  const bytes = Buffer.concat(chunks)
  if (bytes.length > LIMITS.importBytes) throw tooManyBytes()
  return bytes
}

function howToAnswer({ key, message, options, cases }: Question): string {
  const choices = options.map(({ value }) => value).join(', ')
  const how = `${message} Add --answer ${key}=CHOICE, with one of: ${choices}.`
  if (!cases) return how
  const open = cases.listed.filter(({ answer }) => answer === null)
  const unlisted = cases.count - cases.listed.length
  return [
    `${how} For some rows only, add --answer ${rowsKey(key, 'CHOICE')}=ROW,ROW.`,
    ...open.map(({ row, message }) => describeLine({ row, name: '', message })),
    ...(unlisted > 0 ? [`  And ${count(unlisted)} more.`] : []),
  ].join('\n')
}

const problemsOf = ({ faulty, remarks }: List): PreviewLine[] =>
  [...faulty.map((line) => ({ ...line, message: `Skipped. ${line.message}` })), ...remarks].sort(
    (a, b) => a.row - b.row,
  )

const describeOffer = (offer: Question): string =>
  howToAnswer({ ...offer, message: `${offer.message}: "${offer.answer}" was read.` })

const asJson = (refusals: string[], list?: List) => ({
  people: (list?.people ?? []).map((person) => ({
    name: person.name,
    email: person.email ?? null,
    status: person.status ?? 'active',
    membershipEndsOn: person.membershipEndsOn ?? null,
    tag: person.tag ?? null,
  })),
  problems: [
    ...(list ? list.questions.filter(isOffer).map(describeOffer) : refusals).map((message) => ({
      row: null,
      message,
    })),
    ...(list ? problemsOf(list) : []).map(({ row, message }) => ({ row, message })),
  ],
})

export const describeLine = ({ row, name, message }: PreviewLine): string =>
  `  Row ${row}${name && `, ${name}`}${message ? `: ${message}` : ''}`.replace(/\p{Cc}/gu, ' ')

const describeColumn = ({ letter, heading, field }: Preview['columns'][number]): string =>
  `  ${letter} ${JSON.stringify(heading)}: ${field ? FIELD_LABELS[field] : 'not imported'}`

function describe(list: List): void {
  console.log(
    [
      'Columns:',
      ...list.columns.map(describeColumn),
      ...list.questions.filter(isOffer).map(describeOffer),
    ].join('\n'),
  )
  if (list.questions.some(isOpen)) return
  console.log(
    [`People in the file: ${count(list.people.length)}`, ...problemsOf(list).map(describeLine)].join('\n'),
  )
}
