import { parseEnv } from 'node:util'
import { defaultKeyFile, readSettings, SetupError, type Settings } from '../../settings.ts'
import { listeningUrl } from '../../start-server.ts'
import { caddySites } from './caddyfile.ts'
import {
  addressSettings,
  BACKUPS,
  CADDYFILE,
  caddySite,
  GYMCTL,
  HOME,
  SERVICE,
  settingLines,
  SETTINGS_FILE,
  STORAGE_SETTINGS,
  UNIT,
  USER,
  type Addition,
} from './files.ts'
import { has, read, type Command, type Machine } from './machine.ts'

export interface Plan {
  host: string
  /** Where the server listens, behind Caddy. */
  upstream: string
  keyFile: string
  /** Undefined where Caddy has a site of that name. */
  site: Addition | undefined
  files: Addition[]
  commands: Command[]
}

/** What the machine still lacks. Whatever it has, from an earlier run or from its host's hands, stays as it is. */
export async function planSetup(machine: Machine, host: string): Promise<Plan> {
  const { settings, missing } = planSettings(machine, host)
  const upstream = listeningUrl(settings, settings.PORT)
  return {
    host,
    upstream,
    keyFile: settings.GYM_KEY_FILE,
    site: (await caddySites(machine)).includes(host) ? undefined : caddySite(host, upstream),
    files: [...(missing.text ? [missing] : []), ...[GYMCTL, UNIT].filter(({ path }) => !read(machine, path))],
    commands: [
      ...planUser(machine),
      ['systemctl', 'daemon-reload'],
      ['systemctl', 'enable', SERVICE, 'caddy'],
      ['systemctl', 'restart', SERVICE],
      ['systemctl', 'reload-or-restart', 'caddy'],
    ],
  }
}

/** A new user is also given folders that are there before it, such as a key and backups from another machine. */
function planUser(machine: Machine): Command[] {
  const makeFolder = (folder: string): Command => ['install', '-d', '-o', USER, '-m', '700', folder]
  const folders = [HOME, BACKUPS]
  if (new RegExp(`^${USER}:`, 'm').test(read(machine, '/etc/passwd'))) {
    return folders.filter((folder) => !has(machine, folder)).map(makeFolder)
  }
  return [
    ['useradd', '--system', '--home-dir', HOME, '--shell', '/usr/sbin/nologin', USER],
    ...folders.map(makeFolder),
    ...folders
      .filter((folder) => has(machine, folder))
      .map((folder): Command => ['chown', '-R', USER, folder]),
  ]
}

function planSettings(machine: Machine, host: string): { settings: Settings; missing: Addition } {
  const text = read(machine, SETTINGS_FILE)
  const present = parseEnv(text)
  // A server that has settings may have data in the default folder, and must not be pointed away from it.
  const wanted = { ...addressSettings(host), ...(!text && STORAGE_SETTINGS) }
  const settings = checked({ GYM_KEY_FILE: defaultKeyFile(HOME), ...wanted, ...present })
  if (settings.GYM_PUBLIC_URL !== `https://${host}`) {
    throw new SetupError(
      `${SETTINGS_FILE} has another address than https://${host}. To change it, edit GYM_PUBLIC_URL there and the site's name in ${CADDYFILE}, and run this again.`,
    )
  }
  if (settings.GYM_TLS_CERT || !settings.GYM_BEHIND_TLS_PROXY) {
    throw new SetupError(
      `${SETTINGS_FILE} is for a server with no proxy. To put Caddy in front, take GYM_TLS_CERT, GYM_TLS_KEY and GYM_BEHIND_TLS_PROXY out of it, and run this again.`,
    )
  }
  const missing = Object.entries(wanted).filter(([name]) => !(name in present))
  return { settings, missing: settingLines(Object.fromEntries(missing)) }
}

function checked(environment: Record<string, string | undefined>): Settings {
  try {
    return readSettings(environment)
  } catch (cause) {
    throw new SetupError(`Correct this in ${SETTINGS_FILE}:\n${(cause as Error).message}`, { cause })
  }
}

export function describePlan(machine: Machine, { site, files, commands }: Plan): string {
  const indented = (text: string): string => text.trimEnd().replace(/^(?=.)/gm, '    ')
  return [
    ...[...(site ? [site] : []), ...files].map(
      ({ path, text }) => `${has(machine, path) ? 'Add to' : 'Write'} ${path}:\n${indented(text)}`,
    ),
    `Run:\n${indented(commands.map((command) => command.join(' ')).join('\n'))}`,
  ].join('\n\n')
}
