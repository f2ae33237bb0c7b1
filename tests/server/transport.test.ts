import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { readSettings, SetupError } from '@gym/server/settings'
import { tempFolder } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { rawRequest } from '../support/raw-request.ts'
import { testServer } from '../support/server.ts'

const PEM = join(import.meta.dirname, 'loopback.pem')
const THROUGH_PROXY = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '192.0.2.1', host: 'gym.example' }

test('with certificate files the server speaks HTTPS and nothing else', async (t) => {
  const { url } = await testServer(t, { env: { GYM_TLS_CERT: PEM, GYM_TLS_KEY: PEM } })
  assert.equal((await rawRequest(`${url}/health`, { ca: readFileSync(PEM) })).status, 200)
  await assert.rejects(rawRequest(`${url.replace('https', 'http')}/health`))
})

test('a certificate that cannot be used stops the server, and is named', async (t) => {
  const rubbish = join(tempFolder(t), 'rubbish.pem')
  writeFileSync(rubbish, 'not a certificate')
  for (const GYM_TLS_CERT of [rubbish, `${rubbish}.missing`]) {
    await assert.rejects(
      testServer(t, { env: { GYM_TLS_CERT, GYM_TLS_KEY: PEM } }),
      (error) => error instanceof SetupError && error.message.includes('GYM_TLS_CERT'),
    )
  }
  assert.throws(() => readSettings({ GYM_TLS_CERT: PEM }), /go together/)
})

test('plain HTTP is never served beyond loopback', () => {
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', 'gym.example', '127.0.0.1.example']) {
    assert.throws(() => readSettings({ HOST }), /Plain HTTP is for loopback only/)
    assert.equal(readSettings({ HOST, GYM_BEHIND_TLS_PROXY: 'true' }).HOST, HOST)
    assert.equal(readSettings({ HOST, GYM_TLS_CERT: PEM, GYM_TLS_KEY: PEM }).HOST, HOST)
  }
  for (const HOST of ['127.0.0.1', 'localhost', '::1']) assert.equal(readSettings({ HOST }).HOST, HOST)
})

test('behind a proxy, only what reached the proxy over HTTPS is answered', async (t) => {
  const { url } = await testServer(t, { env: { GYM_BEHIND_TLS_PROXY: 'true' } })
  const statusOf = async (path, headers) => (await rawRequest(url + path, { headers })).status
  assert.equal(await statusOf('/openapi.json', THROUGH_PROXY), 200)
  assert.equal(await statusOf('/openapi.json', { ...THROUGH_PROXY, 'x-forwarded-proto': 'http' }), 400)
  assert.equal(await statusOf('/openapi.json', { host: 'gym.example' }), 400)
  assert.equal(await statusOf('/openapi.json', { 'x-forwarded-for': '192.0.2.1' }), 400)
  assert.equal(await statusOf('/health', { host: 'gym.example' }), 200)
  assert.equal(await statusOf('/openapi.json', {}), 200)
})

test("a guesser's address is the proxy's word, and without a proxy no header is believed", async (t) => {
  for (const GYM_BEHIND_TLS_PROXY of ['true', 'false']) {
    const server = await testServer(t, { env: { GYM_BEHIND_TLS_PROXY } })
    const body = JSON.stringify({ email: 'olga@example.com', password: 'not the password' })
    async function guess(from) {
      const headers = { ...THROUGH_PROXY, 'x-forwarded-for': from }
      return (await rawRequest(`${server.url}/auth/sign-in`, { headers, body })).status
    }
    for (let n = 0; n < 10; n++) assert.equal(await guess(`198.51.100.${n}, 192.0.2.1`), 401)
    assert.equal(await guess('198.51.100.99, 192.0.2.1'), 429)
    assert.equal(await guess('192.0.2.2'), GYM_BEHIND_TLS_PROXY === 'true' ? 401 : 429)
  }
})

test('pages, data and refusals all carry the security headers, and data is never cached', async (t) => {
  const GYM_WEB_DIR = tempFolder(t)
  writeFileSync(join(GYM_WEB_DIR, 'index.html'), '<title>Gym</title>')
  const server = await testServer(t, { env: { GYM_WEB_DIR } })
  const gym = await testGym(server)
  const data = await gym.owner.request('GET', `/sync/pull?gymId=${gym.id}`)
  const others = await Promise.all(['/', '/missing.js', '/sync/pull'].map((path) => fetch(server.url + path)))
  assert.deepEqual(
    [data, ...others].map(({ status }) => status),
    [200, 200, 404, 401],
  )

  for (const { headers } of [data, ...others]) {
    const policy = headers.get('content-security-policy').split(';')
    for (const rule of [
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "frame-ancestors 'none'",
    ]) {
      assert.ok(policy.includes(rule), rule)
    }
    assert.match(headers.get('strict-transport-security'), /^max-age=\d{8}$/)
    assert.equal(headers.get('x-content-type-options'), 'nosniff')
    assert.equal(headers.get('referrer-policy'), 'no-referrer')
    assert.equal(headers.get('access-control-allow-origin'), null)
  }
  assert.equal(data.headers.get('cache-control'), 'no-store')
})
