import { crc32 } from 'node:zlib'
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

/** A PNG file of these SVG shapes on a clear ground, with a note of its maker's after the header. */
export async function logoOf(
  shapes = '<circle cx="50" cy="50" r="40" fill="#DC0000"/>',
  width = 100,
  height = width,
) {
  const { svgToPng } = await import('@gym/server/cards/svg-to-png')
  const png = svgToPng(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
  )
  const note = Buffer.from(`\0\0\0\0tEXtComment\0${CAMERA_NOTES}\0\0\0\0`)
  note.writeUInt32BE(note.length - 12)
  note.writeUInt32BE(crc32(note.subarray(4, -4)), note.length - 4)
  return Buffer.concat([png.subarray(0, 33), note, png.subarray(33)])
}

/** Red, green, blue and alpha for each pixel of a PNG file. */
export async function pixelsOf(png) {
  const { svgToPixels } = await import('@gym/server/cards/svg-to-png')
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)]
  const size = `width="${width}" height="${height}"`
  const image = `<image ${size} href="data:image/png;base64,${png.toString('base64')}"/>`
  return {
    width,
    height,
    data: svgToPixels(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${image}</svg>`),
  }
}
