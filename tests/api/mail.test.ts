import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readSettings } from '@gym/server/settings'
import { testMailServer } from '../support/mail.ts'
import { testServer } from '../support/server.ts'

test('a refused letter stops no other, and a subject cannot add a recipient', async (t) => {
  const { env, letters } = await testMailServer(t)
  const { mail } = (await testServer(t, { env })).context
  const letter = { subject: 'Hello\r\nBcc: eve@example.com', text: 'Grüße = 100%' }
  const taken = await Promise.all(
    ['ann@refused.example', 'mia@example.com'].map((to) => mail.send({ ...letter, to })),
  )
  assert.deepEqual(taken, [false, true])
  assert.deepEqual(letters, [
    { to: ['mia@example.com'], subject: 'Hello Bcc: eve@example.com', text: 'Grüße = 100%\n' },
  ])
})

test('mail needs a sender and a fixed address for its links', () => {
  assert.throws(() => readSettings({ GYM_SMTP_URL: 'smtp://127.0.0.1' }), /GYM_MAIL_FROM and GYM_PUBLIC_URL/)
})
