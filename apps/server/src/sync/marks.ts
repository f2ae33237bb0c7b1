import { timingSafeEqual } from 'node:crypto'
import type { Vault } from '../crypto/vault.ts'
import type { GymRow } from '../db/schema.ts'

/** A gym's latest write when a device was answered. Signed, it proves later that the server once had that write. */
export type Mark = Pick<GymRow, 'epoch' | 'run' | 'seq' | 'writtenAt'>

const MARK = /^([0-9a-f]+)\.([0-9a-f]+)\.(\d{1,15})\.(\d{1,15})\.[\w-]{22}$/

export function signMark(vault: Vault, gymId: string, { epoch, run, seq, writtenAt }: Mark): string {
  const text = [epoch, run, seq, writtenAt].join('.')
  return `${text}.${vault.digest('marks', `${gymId}.${text}`).slice(0, 22)}`
}

/** What the text claims, which holds only if `isSigned`. */
export function readMark(text: string): Mark | null {
  const [, epoch, run, seq, writtenAt] = MARK.exec(text) ?? []
  return epoch && run ? { epoch, run, seq: Number(seq), writtenAt: Number(writtenAt) } : null
}

export function isSigned(vault: Vault, gymId: string, mark: Mark, text: string): boolean {
  const [expected, given] = [Buffer.from(signMark(vault, gymId, mark)), Buffer.from(text)]
  return expected.length === given.length && timingSafeEqual(expected, given)
}
