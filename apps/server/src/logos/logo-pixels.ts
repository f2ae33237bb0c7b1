import { luminance, type LogoGround } from '@gym/domain/gym-colour'
import type { Box } from '../cards/pass-look.ts'

/** Four bytes to a pixel, as `svgToPixels` gives them. */
export interface Pixels {
  data: Uint8Array
  width: number
}

const FAINT_ALPHA = 16
const HALF_ALPHA = 128
/** A JPEG's white is not quite white. */
const WHITE_FROM = 240
/** Against white, this luminance has a contrast of 1.5. */
const LOST_ON_WHITE = 0.65
const LOST_ON_BLACK = 0.025

/** What is left without the clear or white margin that logos come with. Null for an empty picture. */
export function drawnPart({ data, width }: Pixels): Box | null {
  const isClear = (at: number): boolean => data[at + 3]! < FAINT_ALPHA
  const isWhite = (at: number): boolean => Math.min(data[at]!, data[at + 1]!, data[at + 2]!) >= WHITE_FROM
  let hasClearParts = false
  for (let at = 0; at < data.length; at += 4) hasClearParts ||= isClear(at)
  const isMargin = hasClearParts ? isClear : isWhite

  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1]
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    if (isMargin(4 * pixel)) continue
    left = Math.min(left, pixel % width)
    right = Math.max(right, pixel % width)
    bottom = Math.floor(pixel / width)
    top = Math.min(top, bottom)
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 }
}

/** Judged by the pixels that touch the ground: white letters inside a dark badge need no dark ground. */
export function groundFor({ data }: Pixels): LogoGround {
  const outline: number[] = []
  for (let at = 4; at < data.length; at += 4) {
    const alpha = data[at + 3]!
    if (alpha < HALF_ALPHA || data[at - 1]! >= HALF_ALPHA) continue
    outline.push(luminance(Array.from(data.subarray(at, at + 3), (channel) => (channel * 255) / alpha)))
  }
  const pale = outline.filter((level) => level > LOST_ON_WHITE).length
  const dark = outline.filter((level) => level < LOST_ON_BLACK).length
  if (pale <= Math.max(dark, 0.1 * outline.length)) return 'light'
  return pale > 0.95 * outline.length ? 'dark' : 'black'
}
