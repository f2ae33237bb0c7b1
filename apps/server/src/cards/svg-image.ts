import type { Box } from './pass-look.ts'

export const svgBox = ({ x, y, width, height }: Box): string =>
  `x="${x}" y="${y}" width="${width}" height="${height}"`

export const svgImage = (png: Uint8Array, box: Box): string =>
  `<image ${svgBox(box)} preserveAspectRatio="none" href="data:image/png;base64,${Buffer.from(png).toString('base64')}"/>`
