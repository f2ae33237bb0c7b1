// Importing this file compiles the renderer, so import it when an image is wanted and not at start-up.
import { readFile } from 'node:fs/promises'
import { initWasm, Resvg } from '@resvg/resvg-wasm'

await initWasm(readFile(new URL(import.meta.resolve('@resvg/resvg-wasm/index_bg.wasm'))))

export function svgToPng(svg: string): Buffer {
  const drawing = new Resvg(svg)
  const image = drawing.render()
  const png = Buffer.from(image.asPng())
  image.free()
  drawing.free()
  return png
}
