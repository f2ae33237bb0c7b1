import { LIMITS } from '@gym/domain/limits'
import jpeg from 'jpeg-js'
import { invalid } from '../http/errors.ts'

const QUALITY = 80
const SIDE = LIMITS.photoSide
/** A progressive JPEG has about ten. Each is a walk over the whole picture, and can be a dozen bytes long. */
const MOST_PASSES = 32
const START_OF_PASS = '\xff\xda'

const notAPhoto = (): Error => invalid({ body: `Must be a JPEG image of at most ${SIDE} pixels a side` })

/** Encodes the picture afresh, so that no place, date or camera that the file names is ever stored. */
export function withPixelsOnly(file: Buffer): Buffer {
  if (file.toString('latin1').split(START_OF_PASS).length - 1 > MOST_PASSES) throw notAPhoto()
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
