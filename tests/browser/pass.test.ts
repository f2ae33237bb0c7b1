import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { logoOf, pixelsOf } from '../support/pictures.ts'
import { codesIn } from '../support/read-codes.ts'
import { until } from '../support/until.ts'
import { serve, signedIn } from './support/site.ts'

const SIDEWAYS = { width: 844, height: 390 }
const SMALL = { width: 360, height: 560 }

/** As a camera sees a screen in the sun: a fifth of the contrast, under a veil of light. */
function inGlare({ data, ...size }) {
  return { ...size, data: data.map((level, at) => (at % 4 === 3 ? level : 195 + level / 5)) }
}

/** As a phone's setting does: the words grow and the window does not. */
function enlargeText() {
  for (const words of document.querySelectorAll('[role=main] [dir]:not([data-large])')) {
    const { fontSize, lineHeight } = getComputedStyle(words)
    words.dataset.large = ''
    Object.assign(words.style, {
      fontSize: `calc(${fontSize} * 1.5)`,
      lineHeight: `calc(${lineHeight} * 1.5)`,
    })
  }
}

/** Whether none of the element is cut off by the window or by what scrolls. */
const isWhole = (element) =>
  new Promise((resolve) =>
    new IntersectionObserver(([{ intersectionRatio }]) => resolve(intersectionRatio > 0.995)).observe(
      element,
    ),
  )

test('My pass on a small or sideways phone', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.owner.patch(gym.path, { colour: '#FFD60A' })
  await gym.owner.put(`${gym.path}/logo`, await logoOf())
  const mia = await gym.join('Mia Marchetti', 'member', { membershipEndsOn: '2030-01-31' })
  const phone = await signedIn(t, server, mia)
  const { page } = phone
  const code = page.getByTestId('pass-code')
  const screen = async () => pixelsOf(await page.screenshot())

  async function isWholeAndScans(person, parts) {
    for (const viewport of [SIDEWAYS, SMALL]) {
      await page.setViewportSize(viewport)
      for (const part of [code, ...parts]) await until(() => part.evaluate(isWhole))
      await until(async () => (await codesIn(await screen())).includes(person.code))
    }
  }
  const status = (text) => page.getByText(text, { exact: true })
  const banner = page.getByRole('alert').filter({ hasText: 'Membership inactive.' })

  await t.test('is whole, and scans', () => isWholeAndScans(mia, [status('Active')]))

  await t.test('is whole under a banner, and its greyed code scans in bright light', async () => {
    await gym.change(mia, { status: 'suspended' })
    await isWholeAndScans(mia, [banner, status('Suspended')])
    assert.deepEqual(await codesIn(inGlare(await screen())), [mia.code])
    const { data } = await pixelsOf(await code.screenshot())
    assert.ok(
      data.every((level) => level > 100),
      'The code is grey',
    )
  })

  const leo = await gym.add('Leo Marchetti', { guardianId: mia.id, status: 'suspended' })
  await t.test("is whole beside the children's passes", async () => {
    await page.getByRole('radio', { name: leo.name }).click()
    await isWholeAndScans(leo, [banner, status('Suspended')])
  })

  await t.test('scans with large text', async () => {
    for (const viewport of [SIDEWAYS, SMALL]) {
      await page.setViewportSize(viewport)
      await until(async () => {
        const box = await code.boundingBox()
        return box && box.y < 150 === (viewport === SIDEWAYS)
      })
      await page.evaluate(enlargeText)
      for (const part of [code, banner]) await until(() => part.evaluate(isWhole))
      await until(async () => (await codesIn(await screen())).includes(leo.code))
    }
  })
})
