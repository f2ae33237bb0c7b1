import assert from 'node:assert/strict'
import { test } from 'node:test'
import { extended } from './extend.ts'

const TODAY = '2027-01-06'

for (const [rule, status, endsOn, by, expected] of [
  [
    'a running membership goes on from its end',
    'active',
    '2027-01-15',
    { months: 1 },
    ['active', '2027-02-15'],
  ],
  ['one that ends today loses no day', 'active', TODAY, { days: 7 }, ['active', '2027-01-13']],
  [
    'one that ended yesterday starts again today',
    'active',
    '2027-01-05',
    { months: 1 },
    ['active', '2027-02-05'],
  ],
  [
    'one that ended long ago is not paid for the gap',
    'active',
    '2026-03-01',
    { days: 7 },
    ['active', '2027-01-12'],
  ],
  ['a month’s last day stays a last day', 'active', '2027-02-28', { months: 1 }, ['active', '2027-03-31']],
  ['February is not overrun', 'active', '2027-01-30', { months: 1 }, ['active', '2027-02-28']],
  ['an expired member is active again', 'expired', null, { months: 12 }, ['active', '2028-01-05']],
  [
    'an expired member keeps the days that were paid for',
    'expired',
    '2028-12-31',
    { months: 1 },
    ['active', '2029-01-31'],
  ],
  [
    'a date that stands for no end is kept',
    'active',
    '9998-12-31',
    { months: 120 },
    ['active', '9998-12-31'],
  ],
  ['a suspension stays', 'suspended', '2027-01-15', { days: 1 }, ['suspended', '2027-01-16']],
  ['a membership without an end gets none', 'active', null, { months: 1 }, ['active', null]],
]) {
  test(`extending: ${rule}`, () => {
    const person = { role: 'member', status, membershipEndsOn: endsOn, freezes: [] }
    const after = extended(person, { months: 0, days: 0, ...by }, TODAY)
    assert.deepEqual([after.status, after.membershipEndsOn], expected)
  })
}
