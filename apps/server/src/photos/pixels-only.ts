import { LIMITS } from '@gym/domain/limits'
import jpeg from 'jpeg-js'
import { invalid } from '../http/errors.ts'

const QUALITY = 80
const SIDE = LIMITS.photoSide

const notAPhoto = (): Error => invalid({ body: `Must be a JPEG image of at most ${SIDE} pixels a side` })

/** Encodes the picture afresh, so that no place, date or camera that the file names is ever stored. */
export function withPixelsOnly(file: Buffer): Buffer {
  const { width, height, data } = decode(file)
  if (Math.max(width, height) > SIDE || width * height === 0) throw notAPhoto()
  return jpeg.encode({ width, height, data }, QUALITY).data
}

function decode(file: Buffer): jpeg.RawImageData<Buffer> {
  try {
    return jpeg.decode(file, { maxResolutionInMP: (SIDE + 1) ** 2 / 1e6, maxMemoryUsageInMB: 16 })
  } catch {
    throw notAPhoto()
  }
}
