import { LIMITS } from '@gym/domain/limits'
import { drawApart } from '../heavy/draw-apart.ts'
import { invalid } from '../http/errors.ts'
import type { Picture, RedrawnLogo } from './redraw-logo.ts'

/** The signature and the start of the header chunk, which the width and the height follow. */
const PNG_START = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')

/** Measured before it is decoded, since a small file can hold a vast picture. */
function measured(png: Buffer): Picture {
  const at = PNG_START.length
  const isPng = png.length >= at + 8 && png.subarray(0, at).equals(PNG_START)
  const [width, height] = isPng ? [png.readUInt32BE(at), png.readUInt32BE(at + 4)] : [0, 0]
  if (width * height === 0 || Math.max(width, height) > LIMITS.logoSide) {
    throw invalid({ body: `Must be a PNG image of at most ${LIMITS.logoSide} pixels a side` })
  }
  return { png, width, height }
}

export async function readUpload(file: Buffer, signal: AbortSignal): Promise<RedrawnLogo> {
  const picture = measured(file)
  const logo = await drawApart<RedrawnLogo | null>(
    new URL('./redraw-logo.worker.ts', import.meta.url),
    picture,
    signal,
  )
  if (!logo) throw invalid({ body: 'That picture is empty or damaged' })
  return logo
}
