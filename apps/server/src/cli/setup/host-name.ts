import { domainToASCII } from 'node:url'
import { SetupError } from '../../settings.ts'

const WRITTEN = /^[\p{L}\p{M}\p{N}.-]+$/u
const DOMAIN = /^(?=.{1,253}$)((?!-)[a-z\d-]{1,63}(?<!-)\.)+[a-z][a-z\d-]{0,61}[a-z\d]$/

/** The name as DNS and certificates spell it. It holds nothing that a shell, systemd or Caddy would interpret. */
export function parseHostName(text: string): string {
  const name = WRITTEN.test(text) ? domainToASCII(text) : ''
  if (DOMAIN.test(name)) return name
  throw new SetupError(
    `${JSON.stringify(text)} is not a host name. Give one like gym.example.com: no IP address, https://, port or path.`,
  )
}
