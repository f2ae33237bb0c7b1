import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { serve, signedIn } from './support/site.ts'

const VISITS = 130

test('a member can scroll back to their first visit', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const mia = await gym.join('Mia Moreno')
  const now = Date.parse(gym.scan(mia).scannedAt)
  const scannedAt = (index) => new Date(now - index * 5 * 3_600_000).toISOString()
  await gym.push(Array.from({ length: VISITS }, (_, index) => gym.scan(mia, { scannedAt: scannedAt(index) })))

  const { page, openTab } = await signedIn(t, server, mia, { camera: false })
  await openTab('History')
  const list = page.getByRole('list', { name: 'Visits' })
  await page.waitForFunction(
    ([list, visits]) => {
      list.scrollTop += list.clientHeight
      return list.scrollHeight > (visits - 1) * list.querySelector('[role=listitem]').offsetHeight
    },
    [await list.elementHandle(), VISITS],
    { polling: 50 },
  )
})
