import { plateOn, textOn } from '@gym/domain/gym-colour'
import { CAPTION, COLOURS, placeLogo, type PrintedGym } from './pass-look.ts'
import { qrBars } from './qr-bars.ts'
import type { Card } from './render-cards.ts'
import { svgBox, svgImage } from './svg-image.ts'
import { type PlacedRun, type TextBox, Typesetter } from './typesetter.ts'

// Lengths are in pixels. Upright, to fill a phone's screen.
const IMAGE = { width: 900, height: 1320, band: 190 }
const CODE = { y: 220, maxSide: 840 }
const GYM_BOX: TextBox = { x: 60, y: 25, width: 780, height: 140, maxSize: 64, minSize: 28, align: 'centre' }
const NAME_BOX: TextBox = { ...GYM_BOX, y: 1055, height: 160, maxSize: 72, minSize: 30 }
const CAPTION_BOX: TextBox = { ...GYM_BOX, y: 1230, height: 40, maxSize: 30, minSize: 30 }

/** One pass as a PNG, to send to its holder. */
export async function renderPassImage({ gym, name, code }: Card & { gym: PrintedGym }): Promise<Buffer> {
  const { svgToPng } = await import('./svg-to-png.ts')
  const typesetter = new Typesetter()
  return svgToPng(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE.width}" height="${IMAGE.height}">
      <rect width="100%" height="100%" fill="${COLOURS.paper}"/>
      ${band(typesetter, gym)}
      <path fill="${COLOURS.code}" d="${codePath(code)}"/>
      <path fill="${COLOURS.ink}" d="${outlines(typesetter.fit(name, NAME_BOX))}"/>
      <path fill="${COLOURS.muted}" d="${outlines(typesetter.fit(CAPTION, CAPTION_BOX))}"/>
    </svg>`)
}

function band(typesetter: Typesetter, { name, colour, logo }: PrintedGym): string {
  const paint = colour ?? COLOURS.ink
  const placed = logo && placeLogo(logo, GYM_BOX)
  const words = typesetter.fit(name, placed ? { ...placed.name, align: 'left' } : GYM_BOX)
  return [
    `<rect width="100%" height="${IMAGE.band}" fill="${paint}"/>`,
    `<rect y="${IMAGE.band}" width="100%" height="8" fill="${colour ?? COLOURS.brass}"/>`,
    placed && `<rect ${svgBox(placed.plate)} rx="10" fill="${plateOn(paint, logo.ground)}"/>`,
    placed && svgImage(logo.png, placed.image),
    `<path fill="${colour ? textOn(colour) : COLOURS.onInk}" d="${outlines(words)}"/>`,
  ].join('')
}

/** Whole pixels to a module keep the edges sharp. */
function codePath(code: string): string {
  const { side, bars } = qrBars(code)
  const unit = Math.floor(CODE.maxSide / side)
  const left = Math.floor((IMAGE.width - side * unit) / 2)
  return bars
    .map(
      ({ x, y, length }) =>
        `M${left + x * unit} ${CODE.y + y * unit}h${length * unit}v${unit}h${-length * unit}z`,
    )
    .join('')
}

/** Text becomes shapes here, so the SVG holds no user's text and needs no installed font. */
function outlines(runs: PlacedRun[]): string {
  return runs
    .flatMap(({ text, font, size, x, y }) => {
      const scale = size / font.unitsPerEm
      const { glyphs, positions } = font.layout(text)
      let pen = 0
      return positions.map(({ xAdvance, xOffset, yOffset }, at) => {
        const left = x + (pen + xOffset) * scale
        pen += xAdvance
        return glyphs[at]!.path.transform(scale, 0, 0, -scale, left, y - yOffset * scale).toSVG()
      })
    })
    .join('')
}
