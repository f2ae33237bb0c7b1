import { resolve } from 'node:path'
import { explained, SetupError } from '../settings.ts'
import { agrees } from './agrees.ts'
import { applyPlan, writeFiles } from './setup/apply.ts'
import { parseHostName } from './setup/host-name.ts'
import { machineAt } from './setup/machine.ts'
import { describePlan, planSetup } from './setup/plan.ts'

interface Options {
  dryRun?: boolean
  yes?: boolean
  root?: string
}

export const setup = (name: string, options: Options): Promise<void> =>
  setUp(parseHostName(name), options).catch(explained('Could not set up'))

async function setUp(host: string, { dryRun, yes, root }: Options): Promise<void> {
  const isThisMachine = root === undefined
  if (isThisMachine && process.getuid?.() !== 0) {
    throw new SetupError('Run this as root, on a Linux server with systemd and Caddy.')
  }
  const machine = machineAt(resolve(root ?? '/'))
  const plan = await planSetup(machine, host)
  console.log(`${describePlan(machine, plan)}\n`)
  if (!isThisMachine) console.log(`The files go under ${machine.root}, and the commands are left to you.`)
  if (dryRun) return
  if (!yes && !(await agrees('Go ahead?')))
    throw new SetupError('Nothing was changed. To go ahead, add --yes.')
  await (isThisMachine ? applyPlan(machine, plan) : writeFiles(machine, plan))
}
