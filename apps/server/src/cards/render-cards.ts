import { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import { plateOn, textOn } from '@gym/domain/gym-colour'
import PDFDocument from 'pdfkit'
import { CAPTION, COLOURS, placeLogo, type Box, type PrintedGym } from './pass-look.ts'
import { qrBars } from './qr-bars.ts'
import { type PlacedRun, type TextBox, Typesetter } from './typesetter.ts'

export interface Card {
  name: string
  code: string
  /** Says whose card it is where the name does not: it is shared, or no font can draw it. */
  detail?: string
  hasNamesake?: boolean
}

export interface CardSheets {
  gym: PrintedGym
  paper: 'a4' | 'letter'
  cards: Iterable<Card>
}

type Pdf = PDFKit.PDFDocument

// Lengths are in points. The card is ISO/IEC 7810 ID-1, the size of a bank card.
const CARD = { width: 242.65, height: 153.01, padding: 14 }
const COLUMNS = 2
// A fifth row on Letter would reach into the edge that printers leave blank.
const PAPERS = { a4: { size: 'A4', rows: 5 }, letter: { size: 'LETTER', rows: 4 } }
const CUT_MARK = { gap: 4, length: 12 }

const INNER_WIDTH = CARD.width - 2 * CARD.padding
const RULE_Y = 33
const CODE = { x: 127, y: 39, side: 110 }
const GYM_BOX: TextBox = {
  x: CARD.padding,
  y: 10,
  width: INNER_WIDTH,
  height: 21,
  maxSize: 14,
  minSize: 7,
  align: 'left',
}
/** It stops short of the cuts, so that one that strays leaves no stripe on the next card. */
const BAND = { x: 6, y: 6, width: CARD.width - 12, height: 32 }
const BAND_BOX: TextBox = { ...GYM_BOX, height: 24 }
const NAME_BOX: TextBox = {
  x: CARD.padding,
  y: 46,
  width: 112,
  height: 80,
  maxSize: 18,
  minSize: 8,
  align: 'left',
}
const CAPTION_BOX: TextBox = { ...NAME_BOX, y: 131, height: 10, maxSize: 7.5, minSize: 6 }

/** A PDF of passes to cut out. Pages are made as the stream is read, so a slow reader holds no backlog. */
export function renderCards(sheets: CardSheets): Readable {
  return Readable.from(pdfChunks(sheets), { objectMode: false })
}

async function* pdfChunks({ gym, paper, cards }: CardSheets): AsyncGenerator<Buffer> {
  const { size, rows } = PAPERS[paper]
  const pdf = new PDFDocument({
    size,
    margin: 0,
    font: '',
    info: { Title: `${gym.name} passes` },
  })
  const typesetter = new Typesetter()
  const drawHeading = headingFor(pdf, typesetter, gym)
  const caption = typesetter.fit(CAPTION, CAPTION_BOX)
  const left = (pdf.page.width - COLUMNS * CARD.width) / 2
  const top = (pdf.page.height - rows * CARD.height) / 2

  let count = 0
  for (const { name, code, detail, hasNamesake } of cards) {
    const slot = count++ % (COLUMNS * rows)
    if (slot === 0) {
      if (count > 1) pdf.addPage()
      drawCutMarks(pdf, left, top, rows)
      for (let chunk = pdf.read(); chunk; chunk = pdf.read()) yield chunk as Buffer
      await setImmediate()
    }
    pdf.save().translate(left + (slot % COLUMNS) * CARD.width, top + Math.floor(slot / COLUMNS) * CARD.height)
    drawHeading()
    const holder = typesetter.fit(name, NAME_BOX)
    drawText(pdf, holder, COLOURS.ink)
    const needsDetail = detail && (hasNamesake || holder.length === 0)
    drawText(pdf, needsDetail ? typesetter.fit(detail, CAPTION_BOX) : caption, COLOURS.muted)
    drawCode(pdf, code)
    pdf.restore()
  }
  pdf.end()
  yield* pdf as AsyncIterable<Buffer>
}

/** The gym's logo and name on a band of its colour, or over a double rule if it has none. */
function headingFor(pdf: Pdf, typesetter: Typesetter, { name, colour, logo }: PrintedGym): () => void {
  const box = colour ? BAND_BOX : GYM_BOX
  const placed = logo && placeLogo(logo, box)
  const words = typesetter.fit(name, placed?.name ?? box)
  // pdfkit embeds an image once if it is given as a string, and each time if as bytes.
  const file = logo && `data:image/png;base64,${Buffer.from(logo.png).toString('base64')}`
  const fill = ({ x, y, width, height }: Box, paint: string): Pdf =>
    pdf.roundedRect(x, y, width, height, 2).fill(paint)

  return () => {
    if (colour) fill(BAND, colour)
    else
      pdf
        .rect(CARD.padding, RULE_Y, INNER_WIDTH, 1.2)
        .rect(CARD.padding, RULE_Y + 2.6, INNER_WIDTH, 0.5)
        .fill(COLOURS.ink)
    if (placed && file) {
      const { x, y, width, height } = placed.image
      fill(placed.plate, plateOn(colour ?? COLOURS.ink, logo.ground)).image(file, x, y, { width, height })
    }
    drawText(pdf, words, colour ? textOn(colour) : COLOURS.ink)
  }
}

/** Cards touch, so that one cut parts two. The marks stay in the margin, off the cards. */
function drawCutMarks(pdf: Pdf, left: number, top: number, rows: number): void {
  const { gap, length } = CUT_MARK
  for (let column = 0; column <= COLUMNS; column++) {
    const x = left + column * CARD.width
    for (const y of [top - gap - length, top + rows * CARD.height + gap])
      pdf.moveTo(x, y).lineTo(x, y + length)
  }
  for (let row = 0; row <= rows; row++) {
    const y = top + row * CARD.height
    for (const x of [left - gap - length, left + COLUMNS * CARD.width + gap])
      pdf.moveTo(x, y).lineTo(x + length, y)
  }
  pdf.lineWidth(0.4).stroke(COLOURS.muted)
}

function drawText(pdf: Pdf, runs: PlacedRun[], colour: string): void {
  pdf.fillColor(colour)
  for (const { text, font, size, x, y } of runs) {
    // pdfkit takes an open fontkit font, though its types do not say so.
    pdf.font(font as unknown as Buffer, size).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' })
  }
}

/** One path, so that no seams show between the rows. */
function drawCode(pdf: Pdf, code: string): void {
  const { side, bars } = qrBars(code)
  pdf
    .save()
    .translate(CODE.x, CODE.y)
    .scale(CODE.side / side)
    .fillColor(COLOURS.code)
  pdf.addContent(bars.map(({ x, y, length }) => `${x} ${y} ${length} 1 re`).join('\n'))
  pdf.fill().restore()
}
