import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { health } from '@gym/domain/api/auth'
import { SECOND } from '@gym/domain/time'
import { SetupError } from '../../settings.ts'
import { CADDYFILE, SERVICE } from './files.ts'
import type { Machine } from './machine.ts'
import type { Plan } from './plan.ts'

interface Fault {
  kind: 'name' | 'connection' | 'certificate' | 'answer'
  detail: string
}

/** Asks the server, and then the address in front of it, so that the advice names the part that fails. */
export async function checkAddress({ agent, patience }: Machine, { host, upstream }: Plan): Promise<void> {
  const local = await lastingFault(patience, (signal) => http.get(upstream + health.path, { signal }))
  if (local) throw failure(upstream, local, `See why with journalctl -u ${SERVICE}, and correct that`)

  const address = `https://${host}`
  const fault = await lastingFault(patience, (signal) => https.get(address + health.path, { signal, agent }))
  if (!fault) return
  const advice: Record<Fault['kind'], string> = {
    name: `Give ${host} a DNS record (A or AAAA) with this machine's public address`,
    connection: `Point ${host} at this machine, and open ports 80 and 443 in its firewall and router`,
    certificate: `Caddy gets its certificate once ${host} points at this machine and ports 80 and 443 are open to the internet. See what it lacks with journalctl -u caddy`,
    answer: `Point ${host} at this machine, and make its site in ${CADDYFILE} say reverse_proxy ${upstream}`,
  }
  throw failure(address, fault, advice[fault.kind])
}

const failure = (address: string, { detail }: Fault, advice: string): SetupError =>
  new SetupError(`Gym Attendance does not answer at ${address}: ${detail}\n${advice}. Then run this again.`)

type Ask = (signal: AbortSignal) => http.ClientRequest

async function lastingFault(patience: number, ask: Ask): Promise<Fault | undefined> {
  for (const deadline = Date.now() + patience; ; await sleep(SECOND / 2)) {
    const fault = await faultOf(ask(AbortSignal.timeout(10 * SECOND)))
    if (!fault || Date.now() >= deadline) return fault
  }
}

async function faultOf(request: http.ClientRequest): Promise<Fault | undefined> {
  try {
    const [response] = (await once(request, 'response')) as [http.IncomingMessage]
    if (health.response.safeParse(await json(response).catch(() => null)).success) return undefined
    return { kind: 'answer', detail: `another answer came, with status ${response.statusCode}` }
  } catch (error) {
    const { code = '', syscall } = error as NodeJS.ErrnoException
    if (syscall === 'getaddrinfo') return { kind: 'name', detail: `the name was not found (${code})` }
    return /CERT|SSL|TLS|EPROTO|UNABLE_TO/.test(code)
      ? { kind: 'certificate', detail: `it has no valid certificate (${code})` }
      : { kind: 'connection', detail: `no connection was made (${code})` }
  }
}
