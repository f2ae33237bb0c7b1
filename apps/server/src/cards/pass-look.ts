import type { GymMark, Logo } from '@gym/domain/api/records'

export const COLOURS = {
  ink: '#14264A',
  onInk: '#F3EEDF',
  muted: '#55607A',
  brass: '#D9B96A',
  code: '#000000',
  paper: '#FFFFFF',
}

export const CAPTION = 'Show this code at the door'

export interface PrintedGym extends GymMark {
  logo?: Logo & { png: Uint8Array }
}

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** Puts a logo on its plate at the left of a heading's box, and gives what is left for the name. */
export function placeLogo<Heading extends Box>(
  logo: Logo,
  heading: Heading,
): { plate: Box; image: Box; name: Heading } {
  const margin = heading.height / 10
  const scale = Math.min((heading.height - 2 * margin) / logo.height, (0.4 * heading.width) / logo.width)
  const [width, height] = [logo.width * scale, logo.height * scale]
  const y = heading.y + (heading.height - height) / 2
  const taken = width + 5 * margin
  return {
    plate: { x: heading.x, y: y - margin, width: width + 2 * margin, height: height + 2 * margin },
    image: { x: heading.x + margin, y, width, height },
    name: { ...heading, x: heading.x + taken, width: heading.width - taken },
  }
}
