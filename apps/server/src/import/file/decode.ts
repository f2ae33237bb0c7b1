import iconv from 'iconv-lite'
import { chardet } from 'jschardet'
import type { Ask } from '../questions.ts'
import { notATable } from './refusals.ts'

/** Those that spreadsheets save, by names that the detector and the decoder both know. */
const ENCODINGS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  cp1252: 'Western European',
  cp1250: 'Central European',
  cp1251: 'Cyrillic',
  cp1253: 'Greek',
  cp1254: 'Turkish',
  cp1255: 'Hebrew',
  cp1256: 'Arabic',
  cp1257: 'Baltic',
  cp874: 'Thai',
  cp932: 'Japanese',
  cp949: 'Korean',
  gb18030: 'Simplified Chinese',
  big5hkscs: 'Traditional Chinese',
  'mac-roman': 'Western European (Mac)',
  cp850: 'Western European (MS-DOS)',
}
const UNICODE = ['utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32']

/** A short list is thin evidence, and Peña can pass for Peńa, so the commonest set wins when it comes this close. */
const CLOSE = 0.8

function detectEncoding(bytes: Buffer): string {
  const [best, ...others] = chardet.detectAll(bytes, {
    includeEncodings: [...Object.keys(ENCODINGS), ...UNICODE],
    compatNames: false,
    ignoreThreshold: true,
    maxBytes: bytes.length,
  })
  if (!best?.encoding) throw notATable()
  if (best.encoding === 'utf-8-sig') return 'utf-8'
  const isClose = others.some(
    ({ encoding, confidence }) => encoding === 'cp1252' && confidence >= CLOSE * best.confidence,
  )
  return isClose ? 'cp1252' : best.encoding
}

/** For text that is not UTF-8. Where the character set is a guess, the owner may choose another. */
export function decode(bytes: Buffer, ask: Ask): string {
  const detected = detectEncoding(bytes)
  const chosen =
    detected in ENCODINGS &&
    ask('encoding', 'Character set (change it if names look wrong)', ENCODINGS, detected)
  return iconv.decode(bytes, chosen || detected)
}
