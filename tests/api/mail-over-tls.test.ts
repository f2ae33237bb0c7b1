import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'
import { getCACertificates, setDefaultCACertificates } from 'node:tls'
import { defer } from '../support/cleanup.ts'
import { testMailServer } from '../support/mail.ts'
import { testServer } from '../support/server.ts'

function certificateFor(name) {
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -keyout - -subj /CN=mail -addext subjectAltName=${name}`
  const pem = execFileSync('openssl', request.split(' '), { encoding: 'utf8', stdio: 'pipe' })
  const [key, cert] = pem.split(/(?=-----BEGIN CERTIFICATE)/)
  return { key, cert }
}

function trusted(t, certificate) {
  const before = getCACertificates()
  setDefaultCACertificates([certificate.cert])
  defer(t, () => setDefaultCACertificates(before))
  return certificate
}

/** Sends a letter, and tells what the mail server saw: how each password came, and how many letters. */
async function send(t, settings) {
  const passwords = []
  const { env, letters, smtp } = await testMailServer(t, {
    disabledCommands: [],
    onAuth({ username }, { secure }, done) {
      passwords.push(secure ? 'encrypted' : 'plain')
      done(null, { user: username })
    },
    ...settings,
  })
  // It reports a client that hangs up on its certificate.
  smtp.on('error', () => {})
  const { mail } = (await testServer(t, { env })).context
  const taken = await mail.send({ to: 'mia@example.com', subject: 'Your pass', text: 'Hello' })
  return { taken, passwords, letters: letters.length }
}

const NOTHING = { taken: false, passwords: [], letters: 0 }

for (const [way, secure] of [
  ['implicit TLS', true],
  ['STARTTLS', false],
]) {
  test(`mail and its password go encrypted over ${way}`, async (t) => {
    const seen = await send(t, { secure, ...trusted(t, certificateFor('IP:127.0.0.1')) })
    assert.deepEqual(seen, { taken: true, passwords: ['encrypted'], letters: 1 })
  })

  test(`over ${way}, a mail server whose certificate nobody vouches for gets nothing`, async (t) => {
    assert.deepEqual(await send(t, { secure, ...certificateFor('IP:127.0.0.1') }), NOTHING)
  })

  test(`over ${way}, a mail server with another's certificate gets nothing`, async (t) => {
    assert.deepEqual(await send(t, { secure, ...trusted(t, certificateFor('DNS:other.example')) }), NOTHING)
  })
}
