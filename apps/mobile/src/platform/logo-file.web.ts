import { LIMITS } from '@gym/domain/limits'

export async function toLogoFile(uri: string): Promise<Uint8Array> {
  const picture = Object.assign(new Image(), { src: uri })
  await picture.decode().finally(() => URL.revokeObjectURL(uri))
  const { naturalWidth: width, naturalHeight: height } = picture
  const scale = Math.min(1, LIMITS.logoSide / Math.max(width, height))
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale))
  const pen = Object.assign(canvas.getContext('2d')!, { imageSmoothingQuality: 'high' })
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height)
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer())
}
