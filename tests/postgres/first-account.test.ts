import assert from 'node:assert/strict'
import { test } from 'node:test'
import { apiClient, PASSWORD } from '../support/api.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment } from '../support/server.ts'
import { until } from '../support/until.ts'

test('processes that start together print one link, which makes one account among them', async (t) => {
  const environment = await freshEnvironment(t, { GYM_SIGN_UP: 'invited' })
  const servers = await Promise.all([serverProcess(t, environment), serverProcess(t, environment)])
  const [invitation, other] = await Promise.all(
    servers.map((server) => until(() => /\/first-account\/(\S+)\n/.exec(server.stdout)?.[1])),
  )
  assert.equal(other, invitation)

  const answers = await Promise.all(
    [...servers, ...servers].map(({ url }, index) => {
      const body = { name: 'Olga', email: `olga${index}@example.com`, password: PASSWORD, invitation }
      return apiClient(url).request('POST', '/auth/sign-up', body)
    }),
  )
  assert.equal(answers.filter(({ status }) => status === 200).length, 1)
})
