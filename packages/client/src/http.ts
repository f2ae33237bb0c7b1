import type { Endpoint, ParametersOf, Problem, ResponseOf } from '@gym/domain/api/endpoint'
import { SECOND } from '@gym/domain/time'
import type { z } from 'zod'
import { asFailure, Refused, Unreachable } from './errors.ts'

type Optional<Key extends string, Value> = object extends Value
  ? { [K in Key]?: Value }
  : { [K in Key]: Value }

/** What a call takes. `Known` names path parameters that are filled in for the caller. */
export type Input<E extends Endpoint, Known extends string = never> = Optional<
  'params',
  Omit<ParametersOf<E>, Known>
> &
  (E extends { query: infer Query } ? Optional<'query', z.input<Query>> : unknown) &
  (E extends { body: infer Body } ? Optional<'body', z.input<Body>> : unknown) &
  (E extends { upload: object } ? { file: Uint8Array } : unknown) &
  Timing

export type InputArguments<E extends Endpoint, Known extends string = never> =
  object extends Input<E, Known> ? [input?: Input<E, Known>] : [input: Input<E, Known>]

export type Call<Known extends string = never> = <E extends Endpoint>(
  endpoint: E,
  ...input: InputArguments<E, Known>
) => Promise<E extends { download: string } ? Uint8Array : ResponseOf<E>>

interface Timing {
  signal?: AbortSignal
  timeout?: number
  /** The request is prepared at once, and leaves when this has succeeded. */
  after?: Promise<unknown>
}

export interface AnyInput extends Timing {
  params?: Record<string, string>
  query?: Record<string, string | number | boolean | undefined>
  body?: unknown
  file?: Uint8Array
  /** The `Idempotency-Key` of a write. */
  key?: string
}

export interface HttpRequest {
  url: string
  method: Endpoint['method']
  headers: Record<string, string>
  body?: string | Uint8Array
}

export const TIMEOUT = 15 * SECOND
const COMPRESS_FROM = 4096

export const pathOf = (endpoint: Endpoint, { params = {} }: AnyInput): string =>
  endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))

export function describeRequest(
  server: string,
  endpoint: Endpoint,
  { params, query = {}, body = {}, file, key }: AnyInput,
  accessToken?: string,
): HttpRequest {
  const search = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&')
  const type = endpoint.body ? 'application/json' : endpoint.upload?.type
  return {
    url: `${server}${pathOf(endpoint, { params })}${search && '?'}${search}`,
    method: endpoint.method,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(type && { 'content-type': type }),
      ...(key && { 'idempotency-key': key }),
    },
    body: endpoint.body ? JSON.stringify(body) : file,
  }
}

/** Resolves with the answer's body, or throws `Refused` or `Unreachable`. */
export async function send(
  fetch: typeof globalThis.fetch,
  server: string,
  endpoint: Endpoint,
  input: AnyInput,
  accessToken?: string,
): Promise<unknown> {
  const { url, ...request } = await compressed(describeRequest(server, endpoint, input, accessToken))
  if (input.after) await input.after
  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const timer = setTimeout(abort, input.timeout ?? TIMEOUT)
  input.signal?.addEventListener('abort', abort)
  if (input.signal?.aborted) abort()

  async function exchange(): Promise<unknown> {
    const response = await fetch(url, { ...(request as RequestInit), signal: controller.signal })
    if (response.status === 204) return undefined
    if (response.ok)
      return endpoint.download ? new Uint8Array(await response.arrayBuffer()) : await response.json()
    throw await failureIn(response)
  }

  try {
    return await exchange().catch((cause: unknown) => {
      // A key makes it safe to ask again, so one lost reply troubles nobody.
      if (!input.key || cause instanceof Refused || controller.signal.aborted) throw cause
      return exchange()
    })
  } catch (cause) {
    throw asFailure(cause)
  } finally {
    clearTimeout(timer)
    input.signal?.removeEventListener('abort', abort)
  }
}

export async function failureIn(response: Response): Promise<Refused | Unreachable> {
  // A proxy whose server is down answers with a page of its own.
  const problem = (await response.json().catch(() => null)) as Partial<Problem> | null
  return response.status < 500 && problem?.error?.code
    ? new Refused(response.status, problem.error)
    : new Unreachable('server', new Error(`Status ${response.status}`))
}

async function compressed(request: HttpRequest): Promise<HttpRequest> {
  if (typeof request.body !== 'string' || request.body.length < COMPRESS_FROM) return request
  // Only staff send this much, so a member's browser is spared the download. No scan may depend on it: a page
  // that has outlived its build asks for it in vain.
  const compressor = await import('./gzip.ts').catch(() => null)
  if (!compressor) return request
  return {
    ...request,
    headers: { ...request.headers, 'content-encoding': 'gzip' },
    body: compressor.gzip(request.body),
  }
}
