// An invitation's form needs the server's answer. Asked for by the launch script, it comes while the app downloads.
import type { EarlyRequest } from '../src/platform/worker-contracts.ts'

export function askForInvitation(): EarlyRequest | undefined {
  const token = /^\/join\/([\w-]+)/.exec(location.pathname)?.[1]
  if (!token) return
  const url = location.origin + PREVIEW_PATH
  const body = JSON.stringify({ token })
  const controller = new AbortController()
  const headers = { 'content-type': 'application/json' }
  const response = fetch(url, { method: 'POST', headers, body, signal: controller.signal })
  // The app hears of a failure when it takes the request over.
  response.catch(() => {})
  return { url, body, response, abort: () => controller.abort() }
}
