import { randomUUID } from 'node:crypto'
import { signUp } from './api.ts'

/** A gym and its owner, set up through the public API. `server` needs a `url`, and a `clock` for `scan`. */
export async function testGym(server, { name = 'North Studio', timeZone = 'Europe/Berlin' } = {}) {
  const account = await signUp(server.url, 'Olga Owner', await server.firstAccountToken?.())
  const { gym, person } = await account.post('/gyms', { name, timeZone })
  const owner = { ...account, id: person.id, code: person.code }
  const path = `/gyms/${gym.id}`

  /** A person without an account: their record, with their `code`. */
  async function add(personName, fields = {}) {
    const added = await owner.post(`${path}/people`, { name: personName, role: 'member', ...fields })
    return { ...added.person, code: added.code }
  }

  /** A person with an account: an API client, with their `id`, `code`, `email` and `password`. */
  async function join(personName, role = 'member', fields = {}) {
    const { id } = await add(personName, { role, ...fields })
    const { token } = await owner.post(`${path}/people/${id}/invite`)
    const joiner = await signUp(server.url, personName)
    const joined = await joiner.post('/invites/accept', { token })
    return { ...joiner, id, code: joined.person.code }
  }

  return {
    ...gym,
    path,
    owner,
    add,
    join,
    change: (who, fields) => owner.patch(`${path}/people/${who.id}`, fields),
    /** An accepted entry at the server's time, unless `fields` say otherwise. */
    scan: (who, fields = {}) => ({
      id: randomUUID(),
      personId: who?.id ?? null,
      deviceId: 'turnstile',
      mode: 'entry',
      sessionId: null,
      scannedAt: server.clock?.iso() ?? new Date().toISOString(),
      result: 'accepted',
      ...fields,
    }),
    push: async (scans, by = owner) => (await by.post('/sync/push', { gymId: gym.id, scans })).outcomes,
    pull: (by = owner, query = {}) =>
      by.get(`/sync/pull?${new URLSearchParams({ gymId: gym.id, ...query })}`),
    async checkIns(from = '2027-01-06', to = from) {
      const { days } = await owner.get(`${path}/reports/check-ins?from=${from}&to=${to}`)
      return days.reduce((sum, { count }) => sum + count, 0)
    },
  }
}
