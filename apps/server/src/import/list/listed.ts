import type { PreviewLine } from '@gym/domain/api/imports'
import type { PersonFields } from '@gym/domain/api/people'
import type { Row } from '../file/sheet.ts'

/** A person as a file gives them. What it does not say is undefined. */
export interface Listed extends Partial<PersonFields> {
  row: number
  name: string
  /** Their id in the gym that exported the file, which `guardianId` refers to as well. */
  personId?: string
}

export interface Rows {
  people: Listed[]
  /** Rows that should have been people. */
  faulty: PreviewLine[]
  /** Totals, repeated headings and the like. */
  passedOver: PreviewLine[]
  /** About people who are imported all the same. */
  remarks: PreviewLine[]
}

export const noRows = (): Rows => ({ people: [], faulty: [], passedOver: [], remarks: [] })

export type Report = (list: Exclude<keyof Rows, 'people'>, row: Row, message: string) => void
