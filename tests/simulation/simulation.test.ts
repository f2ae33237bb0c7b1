import { test } from 'node:test'
import { auditAttendance, auditCheckIns, auditCorrections, auditHours, auditScans } from './audit.ts'
import * as desk from './desk-steps.ts'
import { HOUR, MINUTE } from './model.ts'
import * as office from './office-steps.ts'
import { loseAndRestore } from './restore-step.ts'
import { openWorld, restartServer, sync } from './world.ts'

/** One seed, such as `17`, or a range, such as `1-1000`. */
const [first, last = first] = (process.env.SIMULATION_SEEDS ?? '1-4').split('-').map(Number)
const STEPS_PER_SEED = 250

const passTime = ({ dice, clock }) =>
  clock.advance(dice.below(dice.pick([MINUTE, 12 * MINUTE, 12 * MINUTE, 3 * HOUR])))

/** Each with how often it is taken. */
const DESK_STEPS = [
  [60, desk.scan],
  [24, desk.scanAgain],
  [4, desk.missPunch],
  [24, passTime],
  [28, desk.syncWell],
  [10, desk.syncBadly],
  [3, desk.syncAtOnce],
  [5, desk.undo],
  [5, desk.loseOrRegainNetwork],
  [3, desk.restartScanner],
  [4, desk.setScannerClock],
  [1, restartServer],
]
const STEPS = [
  ...DESK_STEPS,
  [1, (world) => loseAndRestore(world, DESK_STEPS)],
  [1, office.deletePerson],
  [3, office.addPunch],
  [5, office.changeStanding],
  [6, office.reinstate],
  [1, office.reissue],
  [7, office.planSession],
  [1, office.cancelSession],
  [3, office.reviewConflict],
  [5, office.pressClock],
  [3, office.correctShift],
]

for (let seed = first; seed <= last; seed++) {
  test(`no scan is lost, and every figure is the model's, after the mishaps of seed ${seed}`, async (t) => {
    const world = await openWorld(t, seed)
    for (let step = 0; step < STEPS_PER_SEED; step++) await world.dice.weighted(STEPS)(world)

    await office.setStanding(world, world.sam, office.ACTIVE)
    // Once to hand everything in, and once to hear of the others'.
    for (const scanner of [...world.scanners, ...world.scanners]) await sync(world, scanner)
    for (const audit of [auditScans, auditCheckIns, auditAttendance, auditHours, auditCorrections])
      await audit(world)
  })
}
