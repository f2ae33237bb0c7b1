import { requestFile, type Download, type PickedFile } from './file-transfer'

/** The browser reads a saved file some time after the click, and tells nobody when. */
const SAVE_MILLISECONDS = 60_000

export async function saveDownload(download: Download): Promise<void> {
  const response = await requestFile(download)
  const href = URL.createObjectURL(await response.blob())
  Object.assign(document.createElement('a'), { href, download: download.fileName }).click()
  setTimeout(() => URL.revokeObjectURL(href), SAVE_MILLISECONDS)
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true })
  // Safari sends no events from an input outside the page.
  document.body.append(input)
  await new Promise((resolve) => {
    input.addEventListener('change', resolve)
    input.addEventListener('cancel', resolve)
    input.click()
  })
  input.remove()
  const file = input.files?.[0]
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null
}
