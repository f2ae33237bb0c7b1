import { LIMITS } from '@gym/domain/limits'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import { notATable } from './refusals.ts'

export function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    // Names are thin evidence. With more sets in the running, Peña is read as Peńa or Peρa.
    includeEncodings: ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp1254', 'cp932'],
    maxBytes: LIMITS.importBytes,
  })
  if (!encoding) throw notATable()
  return iconv.decode(bytes, encoding)
}
