import { SECOND } from '@gym/domain/time'
import { createTransport } from 'nodemailer'
import type { Logger } from 'pino'
import { isLoopback, type Settings } from '../settings.ts'

/** Plain text only, so that nothing a user typed can become markup. */
export interface Letter {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  /** Never rejects: false means that the mail server did not take it. Letters queue over a few connections. */
  send(letter: Letter): Promise<boolean>
  /** Lets the letters under way finish, and drops those still queued. */
  close(): void
}

export function createMailer({ GYM_SMTP_URL, GYM_MAIL_FROM }: Settings, log: Logger): Mailer | null {
  if (!GYM_SMTP_URL) return null
  const transport = createTransport({
    url: GYM_SMTP_URL,
    pool: true,
    // Letters hold links that open an account, so they never leave this machine unencrypted.
    requireTLS: !isLoopback(new URL(GYM_SMTP_URL).hostname),
    connectionTimeout: 15 * SECOND,
    socketTimeout: 60 * SECOND,
  })

  return {
    async send({ to, subject, text }) {
      try {
        // As a string, the recipient would be parsed as a list.
        await transport.sendMail({ from: GYM_MAIL_FROM, to: { name: '', address: to }, subject, text })
        return true
      } catch (error) {
        // The message is left out: mail servers repeat the recipient in it.
        const { code, command, responseCode } = error as Record<string, unknown>
        log.warn({ code, command, responseCode }, 'A letter was not sent')
        return false
      }
    },
    close: () => transport.close(),
  }
}
