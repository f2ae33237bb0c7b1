import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { requestFile, type Download, type PickedFile } from './file-transfer'

/** Streams the file to disk and opens the share sheet. */
export async function saveDownload(download: Download): Promise<void> {
  const response = await requestFile(download)
  // The receiving app may read the file after the sheet closes, so it stays until the next download.
  const folder = new Directory(Paths.cache, 'downloads')
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, download.fileName.replace(/[/\\]/g, '-'))
  file.create()
  await response.body?.pipeTo(file.writableStream())
  await shareAsync(file.uri, { mimeType: response.headers.get('content-type')?.split(';')[0] })
}

/** Null if the user cancels. Any type can be picked, since systems disagree on the type of a CSV file. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
  if (!picked) return null
  const copy = new File(picked.uri)
  try {
    return { name: picked.name, bytes: await copy.bytes() }
  } finally {
    copy.delete()
  }
}
