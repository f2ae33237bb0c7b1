import { parentPort, workerData } from 'node:worker_threads'
import { LIMITS } from '@gym/domain/limits'
import jpeg from 'jpeg-js'

const QUALITY = 80
const SIDE = LIMITS.photoSide
/** A progressive JPEG has about ten. Each is a walk over the whole picture, and can be a dozen bytes long. */
const MOST_PASSES = 32
const START_OF_PASS = '\xff\xda'

function encodeAfresh(file: Buffer): Buffer | null {
  if (file.toString('latin1').split(START_OF_PASS).length - 1 > MOST_PASSES) return null
  const picture = decode(file)
  if (!picture) return null
  const { width, height, data } = picture
  if (Math.max(width, height) > SIDE || width * height === 0) return null
  return jpeg.encode({ width, height, data }, QUALITY).data
}

function decode(file: Buffer): jpeg.RawImageData<Buffer> | null {
  try {
    return jpeg.decode(file, { maxResolutionInMP: (SIDE + 1) ** 2 / 1e6, maxMemoryUsageInMB: 16 })
  } catch {
    return null
  }
}

parentPort?.postMessage(encodeAfresh(Buffer.from(workerData as Uint8Array)))
