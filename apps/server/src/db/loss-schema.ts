// The tables by which a gym notices and remembers a loss of writes. The rules of `schema.ts` hold here too.

/** `seq` and `writtenAt` are those of the run's last write. */
export interface EndedRunRow {
  gymId: string
  run: string
  seq: number
  writtenAt: number
  endedAt: number
}

/** A time whose writes the gym has lost, by a restore or by damage. */
export interface LossRow {
  gymId: string
  /** The one that began with it. */
  epoch: string
  since: number
  until: number
  /** The ids that were issued in that time lie between these. */
  afterId: string
  beforeId: string
}
