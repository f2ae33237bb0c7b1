// Draws every icon: a dumbbell over the ledger's double rule, inside a scanner's corners.
import { Resvg } from '@resvg/resvg-js'
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

const NAVY = '#14264A'
const IVORY = '#F3EEDF'
const BRASS = '#D9B96A'

interface Drawing {
  /** The mark's size, where 1 fills the square. */
  scale: number
  background?: string
  corners?: string
}

function draw({ scale, background = 'none', corners = BRASS }: Drawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
  <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
  <g transform="scale(${scale})">
    <path d="M-46-24v-22h22M24-46h22v22M46 24v22H24M-24 46h-22V24" fill="none" stroke="${corners}" stroke-width="7" stroke-linejoin="round"/>
    <path d="M-35-16h7v22h-7zM-26-23h10v36h-10zM-16-9h32v8h-32zM16-23h10v36H16zM28-16h7v22h-7zM-26 20h52v4h-52zM-26 27h52v2h-52z" fill="${IVORY}"/>
  </g>
</svg>
`
}

const png = (drawing: Drawing, value: number): Buffer =>
  new Resvg(draw(drawing), { fitTo: { mode: 'width', value }, font: { loadSystemFonts: false } })
    .render()
    .asPng()

// Android crops an adaptive icon to a circle of 61% of its width, and browsers a maskable one to 80%.
const files = {
  'assets/icons/icon.png': png({ scale: 0.66, background: NAVY }, 1024),
  'assets/icons/adaptive.png': png({ scale: 0.43 }, 1024),
  'assets/icons/monochrome.png': png({ scale: 0.43, corners: IVORY }, 1024),
  'assets/icons/splash.png': png({ scale: 0.9 }, 512),
  'public/icons/icon-192.png': png({ scale: 0.66, background: NAVY }, 192),
  'public/icons/icon-512.png': png({ scale: 0.56, background: NAVY }, 512),
  'public/icons/favicon.svg': draw({ scale: 0.86, background: NAVY }),
}

for (const [name, content] of Object.entries(files)) {
  const path = join(import.meta.dirname, '..', name)
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, content)
}
