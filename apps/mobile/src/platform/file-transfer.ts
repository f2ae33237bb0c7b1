import { asFailure } from '@gym/client/errors'
import { failureIn } from '@gym/client/http'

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
  try {
    const response = await fetch(url, { method: body === undefined ? 'GET' : 'POST', headers, body })
    if (response.ok) return response
    throw await failureIn(response)
  } catch (cause) {
    throw asFailure(cause)
  }
}
