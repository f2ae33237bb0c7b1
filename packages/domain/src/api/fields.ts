import { z } from 'zod'
import { daysBetween } from '../days.ts'
import { LIMITS } from '../limits.ts'

export const id = z.guid('Must be a UUID').toLowerCase()

/** Leaves room for an offset or a day to be added without leaving the four digits of a year. */
const isInOurEra = (value: string): boolean => value >= '1900' && value < '9999'
const OUR_ERA = 'Must be between the years 1900 and 9998'

const AN_INSTANT = 'Must be an ISO 8601 time with its offset, such as 2027-01-06T09:00:00+01:00'

export const instant = z.iso.datetime({ offset: true, error: AN_INSTANT })

/** ISO 8601 lets a time leave out its seconds, and `strftime` writes an offset without its colon. */
const inFull = (time: string): string =>
  time
    .replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`)

/** A time that a caller gives, which the server must be able to write out again. */
export const givenInstant = z.string(AN_INSTANT).overwrite(inFull).check(instant).refine(isInOurEra, OUR_ERA)

export const day = z.iso.date('Must be a date, as YYYY-MM-DD').refine(isInOurEra, OUR_ERA)

const tooLong = (max: number): string => `Use at most ${max} characters`

/** Free text, which may run over several lines. */
export const paragraph = (max: number) =>
  z
    .string()
    .trim()
    .max(max, tooLong(max))
    .regex(/^[^\0]*$/, 'Remove the control characters')

/** One line that may be empty. */
export const line = (max: number, whenMissing?: string) =>
  z
    .string(whenMissing)
    .trim()
    .max(max, tooLong(max))
    // eslint-disable-next-line no-control-regex
    .regex(/^[^\0-\x1f\x7f]*$/, 'Use one line, without control characters')

export const requiredLine = (max: number, whenEmpty: string) => line(max, whenEmpty).min(1, whenEmpty)

/** Any name that may be on record. A new one must be a `name`. */
export const storedName = requiredLine(LIMITS.nameLength, 'Enter a name')

/** U+2800 is the blank of Braille. */
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u

export const name = storedName.refine((text) => VISIBLE.test(text), 'Enter a name')

export const reason = requiredLine(LIMITS.reasonLength, 'Give a reason')

/** Any address that may be on record, and so may sign in. A new one must be an `email`. */
export const storedEmail = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, tooLong(LIMITS.emailLength))
  .check(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an e-mail address' }))

/** The unquoted mailbox of RFC 5321, in any script as RFC 6531 allows. */
const ATOM = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u
const LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]{0,62}[\p{L}\p{M}\p{N}]$/u

function takesMail(address: string): boolean {
  const [mailbox = '', domain = ''] = address.split('@')
  return (
    mailbox.split('.').every((atom) => ATOM.test(atom)) &&
    domain.split('.').every((label) => LABEL.test(label)) &&
    /\.\p{L}[^.]+$/u.test(domain)
  )
}

export const email = storedEmail.refine(takesMail, 'Mail cannot be sent to this address. Check it for typos')

/** Forms send an empty string where programs send null. */
export const orBlank = <Schema extends z.ZodType<string, string>>(schema: Schema) =>
  z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable())

const readOnly = z.unknown().optional().meta({ readOnly: true, description: 'Ignored if sent back' })

/** Lets a program send back a whole record that it has read: whatever is not among `fields` is dropped. */
export function withReadOnly<Fields extends z.ZodObject>(fields: Fields, record: z.ZodObject): Fields {
  const names = Object.keys(record.shape).filter((name) => !(name in fields.shape))
  const whole: z.ZodObject = fields.safeExtend(Object.fromEntries(names.map((name) => [name, readOnly])))
  return whole.overwrite((parsed) => {
    for (const name of names) delete parsed[name]
    return parsed
  }) as Fields
}

export const dayRange = z
  .strictObject({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before the first day' })

/** The query of a report. Add filters with `safeExtend`. */
export const reportRange = dayRange.refine(({ from, to }) => !(daysBetween(from, to) >= LIMITS.reportDays), {
  path: ['to'],
  error: `A report covers at most ${LIMITS.reportDays} days`,
})

export const csvQuery = {
  decimal: z
    .enum(['point', 'comma'])
    .default('point')
    .describe('With `comma`, semicolons part the cells, as Excel expects where 1.5 is written 1,5'),
}
