import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import axe from 'axe-core'

/** Waits until the screen has its data and its charts. */
export async function settled(page) {
  await page.getByRole('heading').filter({ visible: true }).first().waitFor()
  // A change of size or theme takes a frame to lay out and one to draw.
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))))
  await page.waitForFunction(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility())
    const isLoading = shown('[role=progressbar]:not([aria-valuenow])').length > 0
    return (
      !isLoading &&
      shown('[role=img]').every(
        (picture) => picture.tagName === 'IMG' || picture.querySelector('svg, canvas, img'),
      )
    )
  })
}

/** What is wrong with the screen as it stands. With SCREENSHOTS set to a folder, it is also saved there. */
export async function inspect(page, name) {
  await settled(page)
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  if (process.env.SCREENSHOTS) {
    mkdirSync(process.env.SCREENSHOTS, { recursive: true })
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name.replace(/\W+/g, '-')}.png`) })
  }
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id} at ${nodes[0].html.slice(0, 200)}`)
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth)
  return overflows ? [...findings, `${name}: wider than the window`] : findings
}
