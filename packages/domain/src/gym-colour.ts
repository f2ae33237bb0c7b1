// Colours are `#RRGGBB`. Luminance and contrast are those of WCAG 2.

export const TEXT_CONTRAST = 4.5

/** What a logo can be seen on. Most need `light`; a white one, anything `dark`; one in white and a colour, `black`. */
export const LOGO_GROUNDS = ['light', 'dark', 'black'] as const
export type LogoGround = (typeof LOGO_GROUNDS)[number]

const WHITE = '#FFFFFF'
const BLACK = '#000000'

const channelsOf = (colour: string): number[] => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16))

function linear(channel: number): number {
  const share = channel / 255
  return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
}

/** From 0 for black to 1 for white, given channels from 0 to 255. */
export const luminance = ([red = 0, green = 0, blue = 0]: Iterable<number>): number =>
  0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue)

export function contrast(one: string, other: string): number {
  const levels = [one, other].map((colour) => luminance(channelsOf(colour)) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

/** The gym's colour is never altered: on any colour, one of black and white has a contrast of 4.58 or more. */
export const textOn = (colour: string): string => (contrast(WHITE, colour) >= TEXT_CONTRAST ? WHITE : BLACK)

/** What lies right behind a logo on a band of that colour. A logo is often in the band's own colour, and would vanish. */
export function plateOn(band: string, ground: LogoGround): string {
  if (ground === 'light') return WHITE
  return ground === 'dark' && textOn(band) === WHITE ? band : BLACK
}
