import type { Endpoint, ParametersOf, ResponseOf } from '@gym/domain/api/endpoint'
import type { Readable } from 'node:stream'
import type Koa from 'koa'
import type { z } from 'zod'
import type { Context } from '../context.ts'
import type { AccountCaller, GymCaller } from './access.ts'

/** A request that has passed its endpoint's access rule and schemas. */
export interface Request<E extends Endpoint> {
  params: ParametersOf<E>
  query: E extends { query: infer Schema } ? z.output<Schema> : undefined
  body: E extends { body: infer Schema }
    ? z.output<Schema>
    : E extends { upload: object }
      ? Buffer
      : undefined
  caller: E['access'] extends 'public' ? undefined : E['access'] extends 'account' ? AccountCaller : GymCaller
  http: Koa.Context
}

export interface Download {
  content: Readable | Buffer
  /** With a name, browsers save the file instead of showing it. */
  fileName?: string
}

type Answer<E extends Endpoint> = E extends { download: string } ? Download : ResponseOf<E>

export interface Route {
  endpoint: Endpoint
  handle(request: never, context: Context): Promise<unknown>
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: Request<E>, context: Context) => Promise<Answer<E>>,
): Route => ({ endpoint, handle })

/** The address that people reach this server at, for links. */
export const publicUrl = ({ settings }: Context, http: Koa.Context): string =>
  settings.GYM_PUBLIC_URL ?? `${http.protocol}://${http.host}`
