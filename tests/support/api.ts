import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'

export const PASSWORD = 'correct horse battery'

/** Plain HTTP, as another program would use it. `request` gives any answer; the verbs insist on success. */
export function apiClient(url, tokens) {
  async function attempt(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }),
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, body: content }
  }

  // Tests move the clock past the life of an access token all the time.
  async function request(method, path, body) {
    const answer = await attempt(method, path, body)
    if (answer.status !== 401 || !tokens?.refreshToken) return answer
    const renewed = await attempt('POST', '/auth/refresh', { refreshToken: tokens.refreshToken })
    if (renewed.status !== 200) return answer
    Object.assign(tokens, renewed.body)
    return attempt(method, path, body)
  }

  const succeeding = (method) => async (path, body) => {
    const answer = await request(method, path, body)
    assert.ok(answer.status < 300, `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`)
    return answer.body
  }
  const [get, post, put, patch, remove] = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].map(succeeding)
  return { tokens, request, get, post, put, patch, delete: remove }
}

export async function signUp(url, name, invitation) {
  const email = `${randomUUID().slice(0, 8)}@example.com`
  const tokens = await apiClient(url).post('/auth/sign-up', { name, email, password: PASSWORD, invitation })
  return { ...apiClient(url, tokens), name, email, password: PASSWORD }
}

export async function signIn(url, { email, password }) {
  return apiClient(url, await apiClient(url).post('/auth/sign-in', { email, password }))
}
