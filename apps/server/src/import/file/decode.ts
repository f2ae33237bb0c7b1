import { LIMITS } from '@gym/domain/limits'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import { notATable } from './refusals.ts'

const COMMON = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp1254', 'cp932']
const ALL = [...COMMON, 'cp1250', 'cp1253', 'cp1255', 'cp1256', 'cp874', 'cp949', 'gb18030']
/** A handful of names is too little to choose from them all: Peña would pass for Peńa or Peρa. */
const HANDFUL_BYTES = 1000

export function decode(bytes: Buffer): string {
  const includeEncodings = bytes.length < HANDFUL_BYTES ? COMMON : ALL
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: LIMITS.importBytes })
  if (!encoding) throw notATable()
  return iconv.decode(bytes, encoding)
}
