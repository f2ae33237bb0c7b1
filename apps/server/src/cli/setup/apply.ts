import { appendFileSync, mkdirSync, statSync, truncateSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { SetupError } from '../../settings.ts'
import { caddySites } from './caddyfile.ts'
import { checkAddress } from './check-address.ts'
import { GYMCTL, PROGRAM, type Addition } from './files.ts'
import { has, read, type Machine } from './machine.ts'
import type { Plan } from './plan.ts'

export async function applyPlan(machine: Machine, plan: Plan): Promise<void> {
  if (!has(machine, PROGRAM)) {
    throw new SetupError(
      `The service runs ${PROGRAM}, which is not there. Install it with npm install --global --prefix /usr/local.`,
    )
  }
  // A Caddyfile that is written before Caddy is installed would get in its package's way.
  await machine.run(['caddy', 'version'])
  await writeFiles(machine, plan)
  for (const command of plan.commands) await machine.run(command)

  machine.say(`Checking https://${plan.host}…`)
  await checkAddress(machine, plan)
  machine.say(`Gym Attendance is at https://${plan.host}`)
  machine.say(
    `Its data and backups cannot be read without ${plan.keyFile}. Copy that file to a safe place now.`,
  )
  machine.say(await machine.run([GYMCTL.path, 'first-account']))
}

export async function writeFiles(machine: Machine, { site, files }: Plan): Promise<void> {
  if (site) await addSite(machine, site)
  for (const file of files) append(machine, file)
}

/** A Caddyfile that the site would break, such as one whose only site has no braces, is put back as it was. */
async function addSite(machine: Machine, site: Addition): Promise<void> {
  const file = join(machine.root, site.path)
  const size = statSync(file, { throwIfNoEntry: false })?.size ?? 0
  append(machine, site)
  if (size === 0) return
  try {
    await caddySites(machine)
  } catch (cause) {
    truncateSync(file, size)
    const problem = (cause as Error).message
    throw new SetupError(
      `Nothing was changed, since Caddy did not take the new site in ${site.path}. Each site there needs its braces.\n${problem}`,
      { cause },
    )
  }
}

function append(machine: Machine, { path, mode, text }: Addition): void {
  const file = join(machine.root, path)
  mkdirSync(dirname(file), { recursive: true })
  appendFileSync(file, read(machine, path) ? `\n${text}` : text, { mode, flush: true })
}
