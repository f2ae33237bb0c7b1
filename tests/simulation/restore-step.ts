import { backupOf, goBackTo } from '../support/backups.ts'
import { noteArrivals } from './world.ts'

const MOST_STEPS_LOST = 30

/** The desks work on after a backup, and then the server goes back to it. Their scans must all return. */
export async function loseAndRestore(world, deskSteps) {
  const { t, dice, server, log, scanners } = world
  const file = await backupOf(t, server)
  const backedUp = new Set(log.scans.filter(({ arrival }) => arrival))
  for (let left = dice.below(MOST_STEPS_LOST); left > 0; left--) await dice.weighted(deskSteps)(world)

  await goBackTo(server, file, { keepSignIns: true })
  for (const scan of log.scans) if (!backedUp.has(scan)) scan.arrival = undefined
  for (const scanner of scanners) scanner.knows = null
  await noteArrivals(world)
}
