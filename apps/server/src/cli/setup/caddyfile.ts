import { join } from 'node:path'
import { CADDYFILE } from './files.ts'
import { read, type Machine } from './machine.ts'

interface CaddyConfig {
  apps?: { http?: { servers?: Record<string, { routes?: { match?: { host?: string[] }[] }[] }> } }
}

/** The host names that Caddy has sites for, imported files included. It fails on a Caddyfile that Caddy refuses. */
export async function caddySites(machine: Machine): Promise<string[]> {
  if (!read(machine, CADDYFILE).trim()) return []
  const json = await machine.run(['caddy', 'adapt', '--config', join(machine.root, CADDYFILE)])
  const { apps } = JSON.parse(json) as CaddyConfig
  return Object.values(apps?.http?.servers ?? {})
    .flatMap(({ routes = [] }) => routes)
    .flatMap(({ match = [] }) => match)
    .flatMap(({ host = [] }) => host.map((name) => name.toLowerCase()))
}
