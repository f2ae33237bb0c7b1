import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { defer } from './cleanup.ts'

function parseLetter(raw) {
  const [head, ...rest] = raw.split('\r\n\r\n')
  const body = rest.join('\n\n').replaceAll('\r\n', '\n')
  const decoders = {
    base64: () => Buffer.from(body, 'base64').toString(),
    'quoted-printable': () =>
      decodeURIComponent(body.replaceAll('=\n', '').replaceAll('%', '%25').replaceAll('=', '%')),
  }
  const header = (name) => new RegExp(`^${name}: (.*)$`, 'm').exec(head)?.[1]
  return { subject: header('Subject'), text: decoders[header('Content-Transfer-Encoding')]?.() ?? body }
}

/**
 * A real mail server on loopback. Give `env` to `testServer`. It refuses recipients at refused.example.
 * `settings` are smtp-server's.
 */
export async function testMailServer(t, settings = {}) {
  const letters = []
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      letters.push({ to: envelope.rcptTo.map(({ address }) => address), ...parseLetter(await text(stream)) })
      done()
    },
    ...settings,
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  defer(t, () => new Promise((resolve) => smtp.close(resolve)))
  const env = {
    GYM_SMTP_URL: `${settings.secure ? 'smtps' : 'smtp'}://gym:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    GYM_MAIL_FROM: 'North Studio <desk@gym.example>',
    GYM_PUBLIC_URL: 'https://gym.example',
  }
  return { letters, env, smtp }
}
