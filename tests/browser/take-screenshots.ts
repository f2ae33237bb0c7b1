// Not part of any suite: `npm run screenshots` runs it, to redraw the README's pictures from the sample gym.
import { join } from 'node:path'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { createSampleGym } from '@gym/server/demo/sample-gym'
import { serve, signedIn } from './support/site.ts'
import { settled } from './support/tour.ts'

const save = ({ page }, name) =>
  page.screenshot({ path: join(import.meta.dirname, '../../docs/screenshots', `${name}.png`) })

test('screenshots', async (t) => {
  const server = await serve(t)
  server.clock.advance(11 * HOUR)
  const signIns = await createSampleGym(server.url, 'Europe/Berlin', server.clock.now())

  const owner = await signedIn(t, server, signIns.owner, { viewport: { width: 1280, height: 1160 } })
  await owner.press('Review')
  for (const left of [1, 0]) {
    await owner.press('Approve')
    await owner.page.getByRole('button', { name: 'Approve' }).nth(left).waitFor({ state: 'detached' })
  }
  await owner.page.goto(`${server.url}/dashboard`)
  await owner.sees('Busy hours')
  await settled(owner.page)
  await save(owner, 'dashboard')

  const member = await signedIn(t, server, signIns.member)
  const pass = await member.passPicture()
  await member.page.getByRole('radiogroup').waitFor()
  await save(member, 'pass')

  const desk = await signedIn(t, server, signIns.staff)
  await desk.holdUp(pass)
  await desk.page.getByTestId('verdict-accepted').waitFor()
  await save(desk, 'verdict')

  const trainer = await signedIn(t, server, signIns.trainer)
  await trainer.page.emulateMedia({ colorScheme: 'dark' })
  await trainer.openTab('Trends')
  await trainer.sees('Attendance dropped')
  await settled(trainer.page)
  await save(trainer, 'trends')
})
