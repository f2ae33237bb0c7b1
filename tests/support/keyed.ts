import { randomUUID } from 'node:crypto'

/** One request under one `Idempotency-Key`, to send as often as a test likes, with `changes` if it should differ. */
export function keyedRequest(server, by, method, path, body) {
  const first = { server, by, method, path, body, key: randomUUID() }
  return async (changes = {}) => {
    const request = { ...first, ...changes }
    const { tokens } = request.by ?? {}
    const response = await fetch(request.server.url + request.path, {
      method: request.method,
      headers: {
        'idempotency-key': request.key,
        ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }),
      },
      body: Buffer.isBuffer(request.body) ? request.body : JSON.stringify(request.body),
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return { status: response.status, body: isJson ? await response.json() : await response.text() }
  }
}

export const refusalOf = ({ status, body }) => `${status} ${body.error?.code}`

export const namesIn = async (gym) => (await gym.pull()).people.map(({ name }) => name).sort()
