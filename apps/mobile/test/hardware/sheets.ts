// Stands in for expo-sharing and expo-document-picker.
import { readFileSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'
import { File, Paths } from './disk'

export const sheets = {
  shared: [] as { name: string; content: Buffer; mimeType?: string }[],
  /** The file that the user will pick, or null to cancel. */
  toPick: null as { name: string; content: string | Uint8Array } | null,
  reset(): void {
    Object.assign(sheets, { shared: [], toPick: null })
  },
}

export async function shareAsync(uri: string, options?: { mimeType?: string }) {
  const { path } = new File(uri)
  sheets.shared.push({ name: basename(path), content: readFileSync(path), mimeType: options?.mimeType })
}

export async function getDocumentAsync() {
  if (!sheets.toPick) return { canceled: true, assets: null }
  const copy = new File(Paths.cache, sheets.toPick.name)
  writeFileSync(copy.path, sheets.toPick.content)
  return { canceled: false, assets: [{ name: sheets.toPick.name, uri: copy.uri }] }
}
