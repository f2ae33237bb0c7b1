import { LIMITS } from '@gym/domain/limits'
import { drawApart } from '../heavy/draw-apart.ts'
import { invalid } from '../http/errors.ts'

/** Encodes the picture afresh, so that no place, date or camera that the file names is ever stored. */
export async function withPixelsOnly(file: Buffer, signal: AbortSignal): Promise<Buffer> {
  const script = new URL('./pixels-only.worker.ts', import.meta.url)
  const image = await drawApart<Uint8Array | null>(script, file, signal)
  if (!image) throw invalid({ body: `Must be a JPEG image of at most ${LIMITS.photoSide} pixels a side` })
  return Buffer.from(image)
}
