import type { Logo } from '@gym/domain/api/records'
import type { Box } from '../cards/pass-look.ts'
import { svgImage } from '../cards/svg-image.ts'
import { svgToPixels, svgToPng } from '../cards/svg-to-png.ts'
import { drawnPart, groundFor } from './logo-pixels.ts'

/** Three pixels to a point on the kiosk, which shows it largest. */
const KEPT = { width: 504, height: 168, bytes: 40_000 }

export interface Picture {
  png: Uint8Array
  width: number
  height: number
}

export type RedrawnLogo = Picture & Pick<Logo, 'ground'>

const whole = ({ width, height }: Picture): Box => ({ x: 0, y: 0, width, height })

const svgOf = (picture: Picture, part: Box, width: number, height: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" preserveAspectRatio="none"
    viewBox="${part.x} ${part.y} ${part.width} ${part.height}">${svgImage(picture.png, whole(picture))}</svg>`

/** By halves at most, since the renderer skips pixels in a larger step and thin lines would break up. */
function shrink(picture: Picture, part: Box, scale: number): Picture {
  const step = Math.max(scale, 0.5)
  const width = Math.max(1, Math.round(part.width * step))
  const height = Math.max(1, Math.round(part.height * step))
  const smaller = { png: svgToPng(svgOf(picture, part, width, height)), width, height }
  return step === scale ? smaller : shrink(smaller, whole(smaller), scale / step)
}

/** A new, small file of the picture's pixels. Null if it is empty, as a damaged one is drawn. */
export function redrawLogo(picture: Picture): RedrawnLogo | null {
  const { width, height } = picture
  const pixels = { data: svgToPixels(svgOf(picture, whole(picture), width, height)), width }
  const part = drawnPart(pixels)
  if (!part) return null
  // A photograph takes more bytes than a drawing, and ends up smaller.
  for (let scale = Math.min(1, KEPT.width / part.width, KEPT.height / part.height); ; scale *= 0.85) {
    const kept = shrink(picture, part, scale)
    if (kept.png.length <= KEPT.bytes) return { ...kept, ground: groundFor(pixels) }
  }
}
