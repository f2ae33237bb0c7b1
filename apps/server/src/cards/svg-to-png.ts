// Importing this file compiles the renderer, so import it when an image is wanted and not at start-up.
import { readFile } from 'node:fs/promises'
import { initWasm, Resvg } from '@resvg/resvg-wasm'

await initWasm(readFile(new URL(import.meta.resolve('@resvg/resvg-wasm/index_bg.wasm'))))

function render(
  svg: string,
  read: (image: ReturnType<InstanceType<typeof Resvg>['render']>) => Uint8Array,
): Buffer {
  const drawing = new Resvg(svg)
  const image = drawing.render()
  const bytes = Buffer.from(read(image))
  image.free()
  drawing.free()
  return bytes
}

export const svgToPng = (svg: string): Buffer => render(svg, (image) => image.asPng())

/** Red, green, blue and alpha for each pixel, with the colours multiplied by the alpha. */
export const svgToPixels = (svg: string): Buffer => render(svg, (image) => image.pixels)
