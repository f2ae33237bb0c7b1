import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import { text } from 'node:stream/consumers'

/** A request with any headers, bytes and trusted certificate, which `fetch` does not allow. */
export async function rawRequest(url, { body, ...options } = {}) {
  const method = body === undefined ? 'GET' : 'POST'
  const request = (url.startsWith('https') ? https : http).request(url, { method, ...options })
  return answerTo(request.end(body))
}

export async function answerTo(request) {
  const [response] = await once(request, 'response')
  return { status: response.statusCode, headers: response.headers, text: await text(response) }
}
