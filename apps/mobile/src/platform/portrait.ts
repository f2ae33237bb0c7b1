import { LIMITS } from '@gym/domain/limits'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const SIDE = LIMITS.photoSide
/** Enough for the middle square of a long picture, and far less to hold in memory than a camera's whole one. */
const DECODED = { maxWidth: 3 * SIDE, maxHeight: 3 * SIDE }

/** The middle square of a temporary picture as a small JPEG file. The picture itself is erased. */
export async function toPortrait(uri: string): Promise<Uint8Array> {
  const files = [new File(uri)]
  const editing = ImageManipulator.manipulate(uri, DECODED)
  try {
    const { width, height } = await editing.renderAsync()
    const side = Math.min(width, height)
    const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)]
    editing.crop({ originX, originY, width: side, height: side }).resize({ width: SIDE, height: SIDE })
    const saved = await (await editing.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
    const portrait = new File(saved.uri)
    files.push(portrait)
    return await portrait.bytes()
  } finally {
    editing.release()
    for (const file of files) if (file.exists) file.delete()
  }
}
