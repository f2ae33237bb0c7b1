import type { ServerOffers } from '@gym/domain/api/auth'
import type Koa from 'koa'
import type { Context } from '../context.ts'
import { isLoopback, type Settings } from '../settings.ts'
import { hasAccounts } from './first-account.ts'

export type Request = Pick<Koa.Context, 'get' | 'hostname'>

const isPublished = ({ HOST, GYM_BEHIND_TLS_PROXY, GYM_PUBLIC_URL }: Settings): boolean =>
  !isLoopback(HOST) ||
  GYM_BEHIND_TLS_PROXY ||
  (GYM_PUBLIC_URL !== undefined && !isLoopback(new URL(GYM_PUBLIC_URL).hostname))

/** A tunnel or a proxy that the settings do not mention shows only in the requests that it passes on. */
const isPassedOn = (request: Request): boolean =>
  !isLoopback(request.hostname) || ['Forwarded', 'X-Forwarded-For'].some((name) => request.get(name))

/** Unless the settings say, sign-up is open only where no other machine can reach the server. */
export function isSignUpOpen(settings: Settings, request?: Request): boolean {
  if (settings.GYM_SIGN_UP) return settings.GYM_SIGN_UP === 'open'
  return !isPublished(settings) && !(request && isPassedOn(request))
}

export async function signUpRule(context: Context, request: Request): Promise<ServerOffers['signUp']> {
  if (isSignUpOpen(context.settings, request)) return 'open'
  return (await hasAccounts(context)) ? 'invited' : 'first'
}
