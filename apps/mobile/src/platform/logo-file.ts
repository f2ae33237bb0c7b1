import { LIMITS } from '@gym/domain/limits'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const SIDE = LIMITS.logoSide

/** A temporary picture as a PNG file that the server takes, clear parts and all. The picture itself is erased. */
export async function toLogoFile(uri: string): Promise<Uint8Array> {
  const files = [new File(uri)]
  const editing = ImageManipulator.manipulate(uri, { maxWidth: SIDE, maxHeight: SIDE })
  try {
    const saved = await (await editing.renderAsync()).saveAsync({ format: SaveFormat.PNG })
    const logo = new File(saved.uri)
    files.push(logo)
    return await logo.bytes()
  } finally {
    editing.release()
    for (const file of files) if (file.exists) file.delete()
  }
}
