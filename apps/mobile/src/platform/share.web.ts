import type { Shared } from './share'

export async function shareLink(url: string): Promise<Shared> {
  // With a mouse, people expect a copied link, even where the system has a share sheet.
  if (!navigator.share || matchMedia('(pointer: fine)').matches) {
    await navigator.clipboard.writeText(url)
    return 'copied'
  }
  try {
    await navigator.share({ url })
    return 'shared'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled'
    throw error
  }
}
