import { readFileSync } from 'node:fs'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

const wasm = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'))
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } })

/** What the QR codes in a PNG file, or in pixels, say. */
export const codesIn = async (image) =>
  (await readBarcodes(image, { formats: ['QRCode'] })).map(({ text }) => text)
