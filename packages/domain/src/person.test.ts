import assert from 'node:assert/strict'
import { test } from 'node:test'
import { freezeOn } from './person.ts'

test('freezes that touch or overlap end when the last of them does, and a free day parts them', () => {
  const freezes = [
    { from: '2027-01-21', to: '2027-01-31' },
    { from: '2027-02-02', to: '2027-02-10' },
    { from: '2027-01-01', to: '2027-01-10' },
    { from: '2027-01-08', to: '2027-01-20' },
  ]
  const days = ['2027-01-06', '2027-01-31', '2027-02-01', '2027-02-02']
  assert.deepEqual(
    days.map((day) => freezeOn({ status: 'active', membershipEndsOn: null, freezes }, day)?.to),
    ['2027-01-31', '2027-01-31', undefined, '2027-02-10'],
  )
})
