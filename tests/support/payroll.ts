import { testGym } from './gym.ts'
import { testServer } from './server.ts'

/** `07T09:00` is that time on 7 January 2027. A whole time with its offset stays as it is. */
export const berlin = (time) => (time.includes('+') ? time : `2027-01-${time.padEnd(11, ':00')}+01:00`)

/** A gym in Berlin with a trainer, Tara, and the ways to make and read her hours. */
export async function payroll(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const tara = await gym.join('Tara Trainer', 'trainer')
  const report = async (from, to = from) =>
    (await gym.owner.get(`${gym.path}/reports/hours?from=${from}&to=${to}`)).people
  const scanAt = (time, fields) => gym.scan(tara, { mode: 'shift', scannedAt: berlin(time), ...fields })
  const waitUntil = (time) => server.clock.advance(Date.parse(berlin(time)) - server.clock.now())
  const january = async () => (await report('2027-01-01', '2027-01-31'))[0]
  return {
    server,
    gym,
    tara,
    report,
    scanAt,
    waitUntil,
    january,
    hours: async (from, to) => (await report(from, to))[0],
    /** Each of January's shifts as its minutes and flags. */
    rows: async () => (await january()).shifts.map(({ minutes, flags }) => [minutes, ...flags].join(' ')),
    /** Uploads the punches now, whenever they were made. */
    punch: (...times) => gym.push(times.map((time) => scanAt(time))),
    /** Lets each time come and uploads its punch then. A time may end in the direction that was shown. */
    async work(...punches) {
      for (const [time, direction] of punches.map((each) => each.split(' '))) {
        waitUntil(time)
        await gym.push([scanAt(time, { direction })])
      }
    },
    correct: (body) =>
      gym.owner.request('POST', `${gym.path}/people/${tara.id}/shifts`, { reason: 'Forgot', ...body }),
    change: ({ id }, body) =>
      gym.owner.request('PATCH', `${gym.path}/shifts/${id}`, { reason: 'Wrong', ...body }),
    addPunch: (time, who = tara) =>
      gym.owner.request('POST', `${gym.path}/people/${who.id}/punches`, {
        at: berlin(time),
        reason: 'Missed',
      }),
    looksRight: ({ id, clockIn, clockOut }) =>
      gym.owner.request('PUT', `${gym.path}/shifts/${id}/check`, { clockIn, clockOut }),
    clockOf: async (who) => (await gym.pull()).people.find(({ id }) => id === who.id).clock,
  }
}
