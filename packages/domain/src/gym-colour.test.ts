import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { contrast, plateOn, textOn } from './gym-colour.ts'

const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`)
const forAnyColour = (holds) => fc.assert(fc.property(colours, holds), { numRuns: 5000 })

test('contrast is measured as WCAG does', () => {
  const onWhite = ['#000000', '#767676', '#FF0000', '#00FF00', '#0000FF'].map((colour) =>
    contrast(colour, '#FFFFFF').toFixed(2),
  )
  assert.deepEqual(onWhite, ['21.00', '4.54', '4.00', '1.37', '8.59'])
})

test("the gym's name can be read on any colour", () =>
  forAnyColour((colour) => contrast(textOn(colour), colour) >= 4.5))

test("a white logo, a black one, and one in the gym's own colour and white can be seen on any colour", () =>
  forAnyColour(
    (colour) =>
      contrast(plateOn(colour, 'dark'), '#FFFFFF') >= 4.5 &&
      contrast(plateOn(colour, 'light'), '#000000') >= 4.5 &&
      plateOn(colour, 'black') === '#000000',
  ))
