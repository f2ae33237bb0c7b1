export interface Download {
  url: string
  headers: Record<string, string>
  /** Makes the request a POST. */
  body?: string
  fileName: string
}

export interface PickedFile {
  name: string
  bytes: Uint8Array<ArrayBuffer>
}

/** Throws on a refusal, so that an error page is never saved as a report. */
export async function requestFile({ url, headers, body }: Download): Promise<Response> {
  const response = await fetch(url, { method: body === undefined ? 'GET' : 'POST', headers, body })
  if (!response.ok)
    throw new Error(`The server could not send the file (status ${response.status}). Try again.`)
  return response
}
