import type { Database } from '@gym/client/ports'

type Open = (name: string) => Promise<Database>

/** The file pool does no locking, so two connections to one database would corrupt it. */
export function shareConnections(open: Open): Open {
  const connections = new Map<string, { database: Database; users: Set<Database> }>()

  async function join(name: string): Promise<Database> {
    const connection = connections.get(name) ?? { database: await open(name), users: new Set() }
    connections.set(name, connection)
    const { database, users } = connection
    const user: Database = {
      ...database,
      async close() {
        if (!users.delete(user) || users.size > 0) return
        connections.delete(name)
        await database.close()
      },
    }
    users.add(user)
    return user
  }

  // One at a time, which also keeps two databases from counting on the same spare files.
  return (name) => navigator.locks.request('opening', () => join(name))
}
