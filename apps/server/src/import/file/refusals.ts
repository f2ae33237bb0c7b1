import { LIMITS } from '@gym/domain/limits'

/** A file that cannot be imported at all. Its message says why, and what to do. */
export class Unreadable extends Error {}

export const count = (number: number): string => number.toLocaleString('en')
const megabytes = (bytes: number): string => `${bytes / 1024 / 1024} MB`

const SAVE_AS = 'Save the member list as CSV or as an Excel workbook (.xlsx).'
const SPLIT = 'Split it, or remove the columns and sheets that are not needed.'

export const notATable = (what = 'This file is not a table.'): Unreadable =>
  new Unreadable(`${what} ${SAVE_AS}`)

export const tooManyBytes = (): Unreadable =>
  new Unreadable(`The file is larger than the limit of ${megabytes(LIMITS.importBytes)}. ${SPLIT}`)

export const tooManyUnpackedBytes = (): Unreadable =>
  new Unreadable(
    `The workbook unpacks to more than the limit of ${megabytes(LIMITS.importUnpackedBytes)}. Save it as CSV.`,
  )

export const tooManyRows = (): Unreadable =>
  new Unreadable(`The file has more than the limit of ${count(LIMITS.importRows)} rows. Split it.`)

export const tooManyColumns = (): Unreadable =>
  new Unreadable(`The file has more than the limit of ${LIMITS.importColumns} columns. Remove some.`)

export const tooMuchWork = (): Unreadable => new Unreadable(`The file is too large to read. ${SPLIT}`)
