import { stripVTControlCharacters } from 'node:util'
import { ESCAPED_FORMULA } from '../../reports/csv.ts'
import { statusOfSection } from './sections.ts'

/** Without the apostrophe that keeps a spreadsheet from running it. */
export const asWritten = (cell: string): string => cell.replace(ESCAPED_FORMULA, '').trim()

/** Without what copying and pasting leaves in a cell. Joiners stay, as some scripts need them. */
export const tidyLine = (cell: string): string =>
  /^[A-Za-z\d][!-~]*$/.test(cell)
    ? cell
    : stripVTControlCharacters(asWritten(cell))
        .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize()

/** Exports write `="0042"` or `'0042` to save the zeros from Excel, and some turn 4200 into `4200.0` or `4,200`. */
export const tidyNumber = (text: string): string =>
  /^\d*$/.test(text)
    ? text
    : text
        .normalize('NFKC')
        .replace(/^="(.*)"$|^'(.*)$|^(\d+)[.,]00?$/, '$1$2$3')
        .replace(/^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/, (grouped) => grouped.replace(/\D/g, ''))

/** Excel turns a long number into 1.23457E+11 and forgets the rest. */
export const isRounded = (text: string): boolean => /^\d([.,]\d+)?E\+\d+$/i.test(text)

/** From `mailto:a@b.c`, `Ada <a@b.c>` or a list. */
export const firstAddress = (text: string): string =>
  text.split(/[\s<>,;:/()]+/).find((word) => word.includes('@')) ?? text

/** Google Contacts puts several values in one cell. */
export const firstOfSeveral = (text: string): string => text.split(' ::: ')[0] ?? text

const SUMS = `(grand |sub-?)?totals?|totale|totaal|totalt|summe|zwischensumme|gesamt|gesamtsumme|insgesamt|anzahl|sum|count|razem|toplam|итого|всего|合計|合计`
const COUNTED = `records?|rows?|results?|members?|clients?|customers?|people|active|count|general|général|mitglieder|membres|socios`
const NOT_A_NAME = new RegExp(
  [
    `^(${SUMS})( (${COUNTED}|number|of|de|des))*\\s*($|[:=(\\d])`,
    `^\\(?\\d[\\d.,]* (total )?(${COUNTED})`,
    `^(page|seite) \\d`,
    `^(report )?(generated|exported|printed|created|erstellt|gedruckt)( (on|by|at|from|am|von)\\b|:| \\d)`,
    `^(end of (report|list)|number of|powered by|copyright|©|(confidential|summary)$)`,
  ].join('|'),
  'i',
)

/** A total, a page number or a line of small print. */
export const isSummary = (text: string): boolean => NOT_A_NAME.test(text.slice(0, 100))

const SUM_LABEL = /^((grand |sub-?)?totals?|average|summe|gesamt)\b/i

/** "Total fees" or "Active members", which beside nothing but figures is no person. */
export const isFigureLabel = (text: string): boolean => SUM_LABEL.test(text) || Boolean(statusOfSection(text))

export const isFigure = (text: string): boolean => /^[\d\s.,%\p{Sc}]+$/u.test(text)

/** A footnote or a sentence. */
export const isProse = (text: string): boolean =>
  /^[*#] |:/.test(text) ||
  (text.split(' ').length > 2 && /^(This|These|Report) | (for|is|are|by|as of|only)( |$)/.test(text))
