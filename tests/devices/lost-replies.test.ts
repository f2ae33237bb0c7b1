import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Unreachable } from '@gym/client/errors'
import { changePassword } from '@gym/domain/api/account'
import { extendMemberships, setStatuses } from '@gym/domain/api/bulk'
import { confirmImport, previewImport } from '@gym/domain/api/imports'
import { createPerson, updatePerson } from '@gym/domain/api/people'
import { createSession } from '@gym/domain/api/sessions'
import { addShift } from '@gym/domain/api/shifts'
import { HOUR, MINUTE } from '@gym/domain/time'
import { PASSWORD } from '../support/api.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { namesIn } from '../support/keyed.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

async function setUp(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const phone = await testDevice(t, server, gym.owner)
  const mia = await gym.add('Mia', { membershipEndsOn: '2027-03-15' })
  return {
    server,
    gym,
    phone,
    mia,
    storedMia: async () => (await gym.pull()).people.find(({ id }) => id === mia.id),
    extend: (timing) =>
      phone.gym.call(extendMemberships, { body: { personIds: [mia.id], months: 1 }, ...timing }),
    add: (name) => phone.gym.call(createPerson, { body: { name, role: 'member' } }),
    edit: (body) => phone.gym.call(updatePerson, { params: { pid: mia.id }, body }),
  }
}

async function unanswered({ network }, press, state = 'deaf') {
  network.set(state)
  await assert.rejects(press(), Unreachable)
  network.set('up')
}

async function pressedTwice(phone, press) {
  await unanswered(phone, press)
  return press()
}

test('Extend, pressed again after lost replies, adds one month; pressed after that, another', async (t) => {
  const { server, phone, extend, storedMia } = await setUp(t)
  await unanswered(phone, extend)
  await unanswered(phone, extend, 'down')
  server.clock.advance(20 * MINUTE)
  assert.deepEqual(await extend(), { changed: 1 })
  assert.equal((await storedMia()).membershipEndsOn, '2027-04-15')
  await extend()
  assert.equal((await storedMia()).membershipEndsOn, '2027-05-15')
})

test('a single lost reply needs no second press', async (t) => {
  const { phone, extend, storedMia } = await setUp(t)
  const states = ['deaf']
  phone.ports.fetch = (url, options) => {
    phone.network.state = states.pop() ?? 'up'
    return phone.network.fetch(url, options)
  }
  assert.deepEqual(await extend(), { changed: 1 })
  assert.equal((await storedMia()).membershipEndsOn, '2027-04-15')
})

test('a write that outlasts its time-out is not made again by the second press', async (t) => {
  const { server, extend, storedMia } = await setUp(t)
  const [busy, givenUp] = [Promise.withResolvers(), Promise.withResolvers()]
  const otherWrite = server.context.db.transaction().execute(async (db) => {
    await db.updateTable('gyms').set({ name: 'North' }).execute()
    busy.resolve()
    await givenUp.promise
  })
  await busy.promise
  await assert.rejects(extend({ timeout: 300 }), Unreachable)
  givenUp.resolve()
  await otherWrite
  // A row that changes during a pull is left for the next one.
  await until(async () => (await storedMia())?.membershipEndsOn === '2027-04-15')
  await extend()
  assert.equal((await storedMia()).membershipEndsOn, '2027-04-15')
})

test('after a lost reply, a second press', async (t) => {
  const { server, gym, phone, add } = await setUp(t)

  await t.test('adds one person', async () => {
    assert.equal((await pressedTwice(phone, () => add('Ben'))).person.name, 'Ben')
    assert.deepEqual(await namesIn(gym), ['Ben', 'Mia', 'Olga Owner'])
  })

  await t.test('makes one session', async () => {
    const body = {
      title: 'Yoga',
      type: 'group',
      day: '2027-01-07',
      start: '09:00',
      end: '10:00',
      capacity: 5,
    }
    await pressedTwice(phone, () => phone.gym.call(createSession, { body }))
    assert.equal((await gym.pull()).sessions.length, 1)
  })

  await t.test('says what was imported', async () => {
    const file = Buffer.from('Name\nIda Imported\nIvo Imported\n')
    const { plan } = await phone.gym.call(previewImport, { file })
    const { counts } = await pressedTwice(phone, () =>
      phone.gym.call(confirmImport, { file, query: { plan } }),
    )
    assert.deepEqual([counts.added, (await namesIn(gym)).length], [2, 5])
  })

  await t.test('records one shift, and meets no overlap', async () => {
    const body = { clockIn: '2027-01-05T09:00:00Z', clockOut: '2027-01-05T10:00:00Z', reason: 'Forgot' }
    await pressedTwice(phone, () => phone.gym.call(addShift, { params: { pid: gym.owner.id }, body }))
    const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=2027-01-05&to=2027-01-05`)
    assert.deepEqual(
      people.map(({ minutes }) => minutes),
      [60],
    )
  })

  const newcomer = await testDevice(t, server)
  const { device } = newcomer
  const gymNames = async () => {
    await device.refreshAccount()
    return device.state.get().account.gyms.map((membership) => membership.gym.name)
  }

  await t.test('signs up', async () => {
    const body = { name: 'Ned', email: 'ned@example.com', password: PASSWORD }
    await pressedTwice(newcomer, () => device.signUp(server.url, body))
    assert.equal(device.state.get().account.name, 'Ned')
  })

  await t.test('creates one gym', async () => {
    await pressedTwice(newcomer, () => device.createGym({ name: 'Annex', timeZone: 'UTC' }))
    assert.deepEqual(await gymNames(), ['Annex'])
  })

  await t.test('accepts the invitation', async () => {
    const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Ned')).id}/invite`)
    await pressedTwice(newcomer, () => device.acceptInvite(token))
    assert.equal(newcomer.gym.id, gym.id)
  })

  await t.test('leaves the gym', async () => {
    await pressedTwice(newcomer, () => device.leaveGym())
    assert.deepEqual(await gymNames(), ['Annex'])
  })

  await t.test('changes the password', async () => {
    const body = { password: PASSWORD, newPassword: 'another long one' }
    await pressedTwice(newcomer, () => device.call(changePassword, { body }))
    await newcomer.signIn({ email: 'ned@example.com', password: body.newPassword })
  })

  await t.test('deletes the account', async () => {
    await pressedTwice(newcomer, () => device.deleteAccount({ password: 'another long one' }))
    const { account, wasSignedOut } = device.state.get()
    assert.deepEqual({ account, wasSignedOut }, { account: null, wasSignedOut: false })
  })

  await t.test('starts the kiosk', async () => {
    await pressedTwice(phone, () => phone.device.startKiosk('4711'))
    assert.equal(phone.gym.kiosk.state.get().mode, 'locked')
  })
})

test('a kiosk whose reply was lost locks at its next sync, and one that was never asked for does not', async (t) => {
  const { phone } = await setUp(t)
  const mode = () => phone.gym.kiosk.state.get().mode
  await unanswered(phone, () => phone.device.startKiosk('1111'), 'down')
  await phone.restart()
  await phone.gym.sync.now()
  assert.equal(mode(), 'off')

  await unanswered(phone, () => phone.device.startKiosk('4711'))
  await phone.restart()
  await phone.gym.sync.now()
  await until(() => mode() === 'locked' && phone.device.state.get().account.email === null)
  await phone.device.startKiosk('4711')
  await phone.gym.kiosk.unlock('4711')
})

test('a name mended after a lost reply makes no second person unless that is then asked for', async (t) => {
  const { gym, phone, add } = await setUp(t)
  await unanswered(phone, () => add('Bne'))
  await assert.rejects(add('Ben'), /earlier try went through/)
  assert.deepEqual(await namesIn(gym), ['Bne', 'Mia', 'Olga Owner'])
  await add('Ben')
  assert.deepEqual(await namesIn(gym), ['Ben', 'Bne', 'Mia', 'Olga Owner'])
})

test('a name mended after a request that never arrived is simply saved', async (t) => {
  const { gym, phone, add } = await setUp(t)
  await unanswered(phone, () => add('Bne'), 'down')
  await add('Ben')
  assert.deepEqual(await namesIn(gym), ['Ben', 'Mia', 'Olga Owner'])
})

test('an edit that is changed after a lost reply is saved over the first', async (t) => {
  const { phone, edit, storedMia } = await setUp(t)
  await unanswered(phone, () => edit({ name: 'Mai' }))
  await edit({ name: 'Maia' })
  assert.equal((await storedMia()).name, 'Maia')
})

test('Suspend with a lost reply, Reactivate, Suspend leaves the person suspended', async (t) => {
  const { phone, mia, edit, storedMia } = await setUp(t)
  const suspend = () => phone.gym.call(setStatuses, { body: { personIds: [mia.id], status: 'suspended' } })
  await unanswered(phone, suspend)
  await edit({ status: 'active' })
  await suspend()
  assert.equal((await storedMia()).status, 'suspended')
})

test('an hour after a lost reply, the same press is meant anew', async (t) => {
  const { server, phone, extend, storedMia } = await setUp(t)
  await unanswered(phone, extend)
  server.clock.advance(HOUR)
  await extend()
  assert.equal((await storedMia()).membershipEndsOn, '2027-05-15')
})

test("a lost reply about one member neither refuses nor stands in for another's Extend", async (t) => {
  for (const [ofMia, ofBen] of [
    ['deaf', 'up'],
    ['down', 'deaf'],
    ['deaf', 'deaf'],
  ]) {
    const { gym, phone, extend } = await setUp(t)
    const ben = await gym.add('Ben', { membershipEndsOn: '2027-03-15' })
    const extendBen = () => phone.gym.call(extendMemberships, { body: { personIds: [ben.id], months: 1 } })
    await unanswered(phone, extend, ofMia)
    if (ofBen === 'deaf') await unanswered(phone, extendBen)
    await extendBen()
    await extend()
    const members = (await gym.pull()).people.filter(({ role }) => role === 'member')
    assert.deepEqual(
      members.map(({ membershipEndsOn }) => membershipEndsOn),
      ['2027-04-15', '2027-04-15'],
    )
  }
})

test('a sign-up that was answered, but could not load the account, is finished by a second press', async (t) => {
  const server = await testServer(t)
  const { device, ports, network } = await testDevice(t, server)
  const signUp = (password) => device.signUp(server.url, { name: 'Ned', email: 'ned@example.com', password })
  ports.fetch = (url, options) =>
    url.endsWith('/me') ? Promise.reject(new TypeError()) : network.fetch(url, options)
  await assert.rejects(signUp(PASSWORD), Unreachable)
  ports.fetch = network.fetch
  await assert.rejects(signUp('the next person in line'), /Wrong password/)
  await signUp(PASSWORD)
  assert.equal(device.state.get().account.name, 'Ned')
  await device.signOut()
  await assert.rejects(signUp(PASSWORD), { status: 409 })
})
