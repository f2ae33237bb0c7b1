import type { Session } from '@gym/domain/api/records'
import { sessionStatus, type SessionTerms } from '@gym/domain/session'
import type { Span } from '@gym/domain/time'
import type { SqlValue, Statement } from '../ports.ts'
import type { GymContext } from './gym-state.ts'

/** Each session's `status` is as of now, not as of the pull. */
export interface SessionCache {
  byId(id: string): Promise<Session | null>
  /** Those that overlap the span, earliest first. */
  during(span: Span): Promise<Session[]>
}

export const termsOf = (session: Session): SessionTerms => ({
  ...session,
  startsAt: Date.parse(session.startsAt),
  endsAt: Date.parse(session.endsAt),
  cancelled: session.status === 'cancelled',
})

export const saveSessions = (sessions: readonly Session[]): Statement => ({
  sql: 'insert or replace into sessions values (?, ?, ?, ?)',
  rows: sessions.map((session) => [
    session.id,
    Date.parse(session.startsAt),
    Date.parse(session.endsAt),
    JSON.stringify(session),
  ]),
})

export function createSessionCache({ database, now }: GymContext): SessionCache {
  async function read(clauses: string, parameters: SqlValue[]): Promise<Session[]> {
    const rows = await database.read<{ body: string }>(`select body from sessions ${clauses}`, parameters)
    return rows
      .map(({ body }) => JSON.parse(body) as Session)
      .map((session) => ({ ...session, status: sessionStatus(termsOf(session), now()) }))
  }
  return {
    byId: async (id) => (await read('where id = ?', [id]))[0] ?? null,
    during: ({ start, end }) =>
      read('where ends_at > ? and starts_at < ? order by starts_at, id', [start, end]),
  }
}
