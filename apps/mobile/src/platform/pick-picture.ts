import { launchImageLibraryAsync } from 'expo-image-picker'

/** The address of a temporary copy, or null if the user cancels. The system's picker needs no permission. */
export async function pickPicture(): Promise<string | null> {
  return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri ?? null
}
