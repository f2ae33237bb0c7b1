import { gzipSync, strToU8 } from 'fflate'

export const gzip = (text: string): Uint8Array => gzipSync(strToU8(text), { level: 1 })
