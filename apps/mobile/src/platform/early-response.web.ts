export function takeEarlyResponse(url: RequestInfo | URL, init?: RequestInit): Promise<Response> | undefined {
  const { request } = launch
  if (request?.url !== url || request.body !== init?.body) return
  launch.request = undefined
  init.signal?.addEventListener('abort', request.abort)
  return request.response
}
