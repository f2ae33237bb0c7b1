import { expose } from 'comlink'
import { prepareZXingModule, readBarcodes, type ReaderOptions } from 'zxing-wasm/reader'
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm'
import type { DecoderWorker } from '../src/platform/worker-contracts.ts'

// The library's default is to fetch its wasm from a CDN.
void prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true })

const options: ReaderOptions = {
  formats: ['QRCode', 'Code128', 'Code39', 'Code93', 'Codabar', 'EAN13', 'EAN8', 'UPCA', 'UPCE', 'ITF'],
  // Passes are never white on black, and looking for that doubles the work on every frame.
  tryInvert: false,
  textMode: 'Plain',
}

const canvas = new OffscreenCanvas(1, 1)
const context = canvas.getContext('2d', { willReadFrequently: true })!

expose({
  async decode(frame) {
    const { width, height } = frame
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
    context.drawImage(frame, 0, 0)
    frame.close()
    const codes = await readBarcodes(context.getImageData(0, 0, width, height), options)
    // The library spells UPC-E out to 13 digits. A tag has the 8 printed on it.
    return codes.map(({ format, text, extra }) => (format === 'UPCE' ? JSON.parse(extra).UPCE : text))
  },
} satisfies DecoderWorker)
