import { isAscii } from 'node:buffer'
import { LIMITS } from '@gym/domain/limits'
import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import type { Ask } from '../questions.ts'
import { notATable } from './refusals.ts'

const CHARSETS = {
  'windows-1252': 'Western European (Windows)',
  'windows-1250': 'Central European (Windows)',
  'windows-1251': 'Cyrillic (Windows)',
  'windows-1253': 'Greek (Windows)',
  'windows-1254': 'Turkish (Windows)',
  'windows-1255': 'Hebrew (Windows)',
  'windows-1256': 'Arabic (Windows)',
  'windows-1257': 'Baltic (Windows)',
  'windows-1258': 'Vietnamese (Windows)',
  'windows-874': 'Thai (Windows)',
  'iso-8859-2': 'Central European (ISO)',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
  cp932: 'Japanese',
  cp949: 'Korean',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'utf-8': 'Unicode (UTF-8)',
}

/** Each further set would claim some short Western lists: Peña would pass for Peńa or Peρa. */
const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252', 'cp1251', 'cp1254', 'cp932']

/** A file that is not Unicode does not say which character set it has, so the owner has the last word. */
export function decode(bytes: Buffer, ask: Ask): string {
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: LIMITS.importBytes })
  if (!encoding) throw notATable()
  const guess = encoding.toLowerCase()
  const isUnicode = guess.startsWith('utf') || isAscii(bytes)
  return iconv.decode(bytes, isUnicode ? guess : ask<string>('charset', 'Character set', CHARSETS, guess)!)
}
