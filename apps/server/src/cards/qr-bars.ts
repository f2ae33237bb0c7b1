import { correction, generate } from 'lean-qr'

/** The blank margin that the QR standard asks for, in modules. */
const QUIET_ZONE = 4

export interface QrBars {
  /** Modules along one side, the quiet zone included. */
  side: number
  /** Each unbroken stretch of dark modules in a row: half as many shapes as there are modules. */
  bars: { x: number; y: number; length: number }[]
}

export function qrBars(code: string): QrBars {
  const qr = generate(code, { minCorrectionLevel: correction.M })
  const bars: QrBars['bars'] = []
  for (let y = 0; y < qr.size; y++) {
    for (let x = 0; x < qr.size; x++) {
      if (!qr.get(x, y)) continue
      if (x > 0 && qr.get(x - 1, y)) bars.at(-1)!.length++
      else bars.push({ x: x + QUIET_ZONE, y: y + QUIET_ZONE, length: 1 })
    }
  }
  return { side: qr.size + 2 * QUIET_ZONE, bars }
}
