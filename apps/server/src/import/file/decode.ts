import { LIMITS } from '@gym/domain/limits'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import { notATable } from './refusals.ts'

/** Each further set would claim some short Western lists: Peña would pass for Peńa or Peρa. */
const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp1254', 'cp932']

export function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: LIMITS.importBytes })
  if (!encoding) throw notATable()
  return iconv.decode(bytes, encoding)
}
