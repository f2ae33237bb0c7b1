import { normaliseTag } from './person.ts'

/**
 * The ways a key tag that was read as `text` may be on file, the exact one first. Readers disagree on whether UPC-A
 * has the leading zero of EAN-13, and on whether Codabar's start and stop letters are part of the number.
 */
export function tagForms(text: string): string[] {
  const tag = normaliseTag(text)
  if (/^\d{12}$/.test(tag)) return [tag, `0${tag}`]
  if (/^0\d{12}$/.test(tag)) return [tag, tag.slice(1)]
  return /^[A-D]\d{5,}[A-D]$/.test(tag) ? [tag, tag.slice(1, -1)] : [tag]
}
