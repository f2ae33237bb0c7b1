/**
 * What a scanner may send ahead of a code: an AIM identifier of the kind of barcode, such as `]Q1` (ISO/IEC 15424),
 * and an ECI escape for its character set, such as `\000026`.
 */
const PREFIX = String.raw`(?:\][a-z][a-z\d]|\\\d{6})`
const ANYWHERE = new RegExp(PREFIX, 'gi')
const AT_THE_END = new RegExp(`${PREFIX}+$`, 'i')

/** Those in the middle too, where scans have run together. */
export const withoutPrefixes = (text: string): string => text.replace(ANYWHERE, '')

/** How many of the last characters belong to the code that comes next. */
export const trailingPrefixLength = (text: string): number => AT_THE_END.exec(text)?.[0].length ?? 0
