// Usage, in a checkout of the release: node tests/released/write-sample.ts FOLDER
// Runs a small gym for three days, and keeps what it stored beside what the API said of it.
import { randomBytes } from 'node:crypto'
import { cpSync, mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { backupOf } from '../support/backups.ts'
import { testGym } from '../support/gym.ts'
import { BLUE, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'
import { ADDRESS, openSampleDevice } from './sample-device.ts'

const folder = process.argv[2]
const SHIFT = { mode: 'shift' }
const at = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00+01:00`

test('writes the sample', async (t) => {
  const server = await testServer(t)
  const { clock } = server
  const gym = await testGym(server)
  const { owner, path } = gym
  const [sam, mia] = [await gym.join('Sam Staff', 'staff'), await gym.join('Mia Müller')]
  const zoe = await gym.add('Zoë 李', { tag: '0013748911', note: 'Asthma', guardianId: mia.id })
  const ben = await gym.add('Ben Frozen', { freezes: [{ from: '2027-01-01', to: '2027-01-31' }] })
  const ida = await gym.add('Ida Invited', { membershipEndsOn: '2027-12-31', email: 'ida@example.com' })
  const [tara, leaver] = [
    await gym.add('Tara Trainer', { role: 'trainer' }),
    await gym.add('Lou Leaver', { role: 'staff' }),
  ]
  const { token: invitation } = await owner.post(`${path}/people/${ida.id}/invite`)
  const reissued = await owner.post(`${path}/people/${mia.id}/reissue`)

  const secrets = { key: randomBytes(32).toString('hex'), keychain: {} }
  const line = { server }
  mkdirSync(join(folder, 'device'), { recursive: true })
  const device = await openSampleDevice(join(folder, 'device'), secrets, line, clock)
  await device.signIn(ADDRESS, { email: sam.email, password: sam.password })
  const { desk, sync, photos } = device.state.get().gym
  await sync.now()
  await photos.set(mia.id, photoOf(RED))
  await photos.catchUp()

  async function scan(when, code, target) {
    clock.set(at(when))
    const result = await desk.scan(code, target)
    await sync.now()
    return result
  }
  await scan('06 09:00', sam.code, SHIFT)
  await scan('06 09:01', leaver.code, SHIFT)
  await scan('06 09:02', reissued.code)
  await scan('06 09:03', reissued.code)
  await scan('06 09:04', mia.code)
  await scan('06 09:05', ben.code)
  await desk.letIn({ personId: ben.id, sessionId: null }, 'Paid cash')
  await desk.undo((await scan('06 09:06', zoe.tag)).id)
  await scan('06 11:31', leaver.code, SHIFT)
  await scan('06 13:30', sam.code, SHIFT)
  await scan('06 22:00', tara.code, SHIFT)
  await scan('07 06:00', tara.code, SHIFT)
  await scan('07 08:00', sam.code, SHIFT)
  await heldSession(gym, '2027-01-07', [mia, zoe])
  await heldSession(gym, '2027-01-07', [zoe], { type: 'personal', capacity: 2, invitedIds: [zoe.id, ida.id] })
  await gym.push([gym.scan(ben)])
  await scan('07 17:00', tara.code, SHIFT)

  clock.set(at('08 10:00'))
  const range = 'from=2027-01-06&to=2027-01-07'
  const { people } = await owner.get(`${path}/reports/hours?${range}`)
  const shiftId = people.find(({ personId }) => personId === sam.id).shifts.at(-1).id
  const corrected = { shiftId, clockIn: at('07 08:00'), clockOut: at('07 12:15'), reason: 'Forgot' }
  await owner.post(`${path}/people/${sam.id}/shifts`, corrected)
  const added = { clockIn: at('07 18:00'), clockOut: at('07 20:00'), reason: 'Covered the desk' }
  await owner.post(`${path}/people/${sam.id}/shifts`, added)
  await owner.delete(`${path}/people/${leaver.id}`)
  await sync.now()

  line.server = null
  clock.advance(MINUTE)
  await desk.scan(reissued.code)
  await desk.scan(sam.code, SHIFT)
  await desk.undo((await desk.scan(zoe.code)).id)
  await photos.set(zoe.id, photoOf(BLUE))
  await device.close()

  const questions = [
    `/sync/pull?gymId=${gym.id}`,
    ...['check-ins', 'hours', 'sessions', 'audit'].map((report) => `${path}/reports/${report}?${range}`),
    ...['check-ins', 'attendance', 'refused', 'overrides', 'conflicts'].map(
      (list) => `${path}/reports/scans?list=${list}&${range}`,
    ),
  ]
  const answers = {}
  for (const question of questions) answers[question] = await owner.get(question)

  cpSync(await backupOf(t, server), join(folder, 'sample.gymbackup'))
  await server.stop()
  cpSync(server.environment.GYM_DATA_DIR, join(folder, 'data'), { recursive: true })
  cpSync(server.environment.GYM_KEY_FILE, join(folder, 'sample.key'))
  const sample = {
    stoppedAt: clock.iso(),
    gymId: gym.id,
    owner: { email: owner.email, password: owner.password, tokens: owner.tokens },
    ids: { sam: sam.id, mia: mia.id, zoe: zoe.id },
    passes: { current: ida.code, replaced: mia.code, tag: zoe.tag },
    invitation,
    secrets,
    answers,
  }
  writeFileSync(join(folder, 'sample.json'), JSON.stringify(sample))
})
