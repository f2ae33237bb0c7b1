import { LIMITS } from '@gym/domain/limits'

const SIDE = LIMITS.photoSide

export async function toPortrait(uri: string): Promise<Uint8Array> {
  const picture = Object.assign(new Image(), { src: uri })
  await picture.decode().finally(() => URL.revokeObjectURL(uri))
  const { naturalWidth: width, naturalHeight: height } = picture
  const side = Math.min(width, height)
  const canvas = new OffscreenCanvas(SIDE, SIDE)
  const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' })
  // JPEG has no transparency.
  pen.fillRect(0, 0, SIDE, SIDE)
  pen.drawImage(picture, (width - side) / 2, (height - side) / 2, side, side, 0, 0, SIDE, SIDE)
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 })
  return new Uint8Array(await file.arrayBuffer())
}
