import { drawApart } from './draw-apart.ts'
import type { PrintedGym } from './pass-look.ts'
import type { Card } from './render-cards.ts'

export const passImage = async (card: Card & { gym: PrintedGym }): Promise<Buffer> =>
  Buffer.from(await drawApart<Uint8Array>(new URL('./pass-image.worker.ts', import.meta.url), card))
