import * as fc from 'fast-check'

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\r\n',
  "'; --",
  '%',
  '__proto__',
  '=1+1',
  '🏋️'.repeat(40),
  'x'.repeat(5000),
]
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308]

const BY_FORMAT = {
  date: [
    '2027-01-05',
    '2027-01-06',
    '2027-03-28',
    '1900-01-01',
    '9998-12-31',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
  ],
  'date-time': [
    '2027-01-06T06:00:00Z',
    '2027-01-06T08:30:00.123456789+01:00',
    '1969-12-31T23:59:59Z',
    '0000-01-01T00:00:00+23:59',
    '0099-06-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2016-12-31T23:59:60Z',
  ],
  email: ['mia@example.com', 'zoë@example.com', `${'a'.repeat(300)}@example.com`],
}

/** Texts that some field without a format insists on. */
const PLAIN_TEXT = ['Mia Member', '09:00', '02:30', '23:59', 'Europe/Berlin', 'Pacific/Kiritimati']

const anything = fc.oneof(fc.constantFrom(null, ...ODD_TEXT, ...ODD_NUMBERS), fc.jsonValue({ maxDepth: 2 }))

/**
 * Values for a JSON Schema. Most fit it, at its edges, so that they get past the first check and reach the code
 * behind it; now and then a field holds anything at all. `idFor` gives the id that a field of that name may hold.
 */
export function oddInput(schema, { idFor, components }) {
  const resolve = (part) => (part.$ref ? components[part.$ref.split('/').at(-1)] : part)
  const mostlyFitting = (part, name) =>
    fc.oneof({ weight: 24, arbitrary: fitting(resolve(part), name) }, anything)

  function fitting(part, name = '') {
    const choices =
      part.anyOf ?? part.oneOf ?? (Array.isArray(part.type) && part.type.map((type) => ({ ...part, type })))
    if (choices) return fc.oneof(...choices.map((choice) => fitting(resolve(choice), name)))
    if (part.enum || 'const' in part) return fc.constantFrom(...(part.enum ?? [part.const]))
    switch (part.type) {
      case 'object': {
        const fields = Object.entries(part.properties ?? {}).map(([key, field]) => [
          key,
          mostlyFitting(field, key),
        ])
        return fc.record(Object.fromEntries(fields), { requiredKeys: part.required ?? [] })
      }
      case 'array':
        return fc.array(mostlyFitting(part.items ?? {}, name), { maxLength: 4 })
      case 'integer':
      case 'number':
        return fc.constantFrom(part.minimum ?? 0, part.maximum ?? 2 ** 40, 1, 2)
      case 'boolean':
        return fc.boolean()
      case 'string':
        return text(part, name)
      default:
        return part.type === 'null' ? fc.constant(null) : anything
    }
  }

  function text({ format, pattern }, name) {
    if (format === 'uuid')
      return idFor(name) ? fc.oneof({ weight: 9, arbitrary: fc.constant(idFor(name)) }, fc.uuid()) : fc.uuid()
    if (BY_FORMAT[format]) return fc.constantFrom(...BY_FORMAT[format])
    const known = [...PLAIN_TEXT, ...ODD_TEXT, ...Object.values(BY_FORMAT).flat()]
    const matching = known.filter((each) => new RegExp(pattern ?? '').test(each))
    return fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...(matching.length > 0 ? matching : known)) },
      fc.string({ unit: 'binary' }),
    )
  }

  return mostlyFitting(schema)
}
