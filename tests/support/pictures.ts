import jpeg from 'jpeg-js'

export const CAMERA_NOTES = 'Taken at 52.5200 N 13.4050 E'

/** A JPEG file of one colour, with the place where it was taken in its comment and its Exif block. */
export function photoOf([red, green, blue], width = 64, height = width) {
  const data = Buffer.alloc(width * height * 4, Buffer.from([red, green, blue, 255]))
  return jpeg.encode({ width, height, data, comments: [CAMERA_NOTES], exifBuffer: Buffer.from(CAMERA_NOTES) })
    .data
}

/** A progressive JPEG that goes over its picture that many times, and adds nothing each time. */
export function photoInPasses(count) {
  const file = photoOf(RED, 360)
  file[file.indexOf('ffc00011', 'hex') + 1] = 0xc2
  const endOfBandTable = `ffc400141001${'00'.repeat(15)}e0`
  const passes = 'ffda0008010100013f100000'.repeat(count)
  return Buffer.concat([
    file.subarray(0, file.indexOf('ffda', 'hex')),
    Buffer.from(`${endOfBandTable}${passes}ffd9`, 'hex'),
  ])
}

export const RED = [220, 0, 0]
export const BLUE = [0, 0, 220]

export function colourOf(file) {
  const [red, , blue] = jpeg.decode(file).data
  return red > blue ? RED : BLUE
}
