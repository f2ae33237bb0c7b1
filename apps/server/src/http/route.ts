import type { Endpoint, ParametersOf, ResponseOf } from '@gym/domain/api/endpoint'
import { takesKey } from '@gym/domain/api/repeats'
import type { Readable } from 'node:stream'
import type Koa from 'koa'
import type { z } from 'zod'
import type { Context } from '../context.ts'
import type { QueueName } from '../heavy/queues.ts'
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

/** Any endpoint's `Request`, as the router sees it. */
export interface Admitted extends Record<'params' | 'query' | 'body', unknown> {
  caller: AccountCaller | undefined
  http: Koa.Context
  /** The body before its schema has read it. */
  sent: unknown
}

/** What a write's transaction gave. It is kept as JSON, for a repeat under the same `Idempotency-Key`. */
export interface Committed<Result> {
  committed: Result
}

/** Runs a request's one transaction. Inside, use only the context that the work is given. */
export type Commit = <Result>(work: (context: Context) => Promise<Result>) => Promise<Committed<Result>>

type Stage<Input, Given, Output> = (input: Input, request: Given, context: Context) => Promise<Output>

export interface Route {
  endpoint: Endpoint
  queue?: QueueName
  handle(request: never, context: Context, commit: Commit): Promise<Committed<unknown>>
  followUp?: Stage<never, never, unknown>
  present?: Stage<never, never, unknown>
}

/** A write's whole handler is one transaction. For one with slow work around its changes, see `stagedRoute`. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: Request<E>, context: Context) => Promise<Answer<E>>,
): Route => ({
  endpoint,
  handle: takesKey(endpoint)
    ? (request, _, commit) => commit((context) => handle(request, context))
    : async (request, context) => ({ committed: await handle(request, context) }),
})

type StagedHandler<E extends Endpoint, Result> = (
  request: Request<E>,
  context: Context,
  commit: Commit,
) => Promise<Committed<Result>>

type Ending<E extends Endpoint, Written> =
  /** Acts outside the database, as by sending mail. A repeat does it again only if it had not finished. */
  | { followUp: Stage<Written, Request<E>, ResponseOf<E>> }
  /** Only shapes the answer, as into a file, and does so for each repeat. */
  | { present: Stage<Written, Request<E>, Answer<E>> }

/**
 * A write that must not hold the database for all of its work. Hash passwords, read files and spend rate limits
 * before calling `commit`, and leave what comes after it to the ending.
 */
export function stagedRoute<E extends Endpoint>(endpoint: E, handle: StagedHandler<E, ResponseOf<E>>): Route
export function stagedRoute<E extends Endpoint, Written>(
  endpoint: E,
  handle: StagedHandler<E, Written>,
  ending: Ending<E, Written>,
): Route
export function stagedRoute(endpoint: Endpoint, handle: Route['handle'], ending?: object): Route {
  return { endpoint, handle, ...ending }
}

/** For a route of a gym whose work is heavy: it runs only in that gym's turn. */
export const queued = (queue: QueueName, heavy: Route): Route => ({ ...heavy, queue })

/** The address that people reach this server at, for links. */
export const publicUrl = ({ settings }: Context, http: Koa.Context): string =>
  settings.GYM_PUBLIC_URL ?? `${http.protocol}://${http.host}`
