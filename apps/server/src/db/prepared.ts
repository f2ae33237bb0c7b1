import type { Compilable, CompiledQuery } from 'kysely'
import type { Engine, Store } from './engine.ts'

export type Querying = Pick<Store, 'db' | 'engine'>

/**
 * For a query that every request or scan makes, where building it costs more than running it. `build` runs once
 * for each engine, with a stand-in for each value, so it may only hand the values to the query.
 */
export function prepared<Values extends Record<string, string | number | readonly string[]>, Row>(
  build: (store: Querying, values: Values) => Compilable<Row>,
): (store: Querying, values: Values) => Promise<Row[]> {
  const compiled = new WeakMap<Engine, CompiledQuery<Row>>()
  return async (store, values) => {
    const { db, engine } = store
    if (!compiled.has(engine)) {
      const standIns = Object.fromEntries(Object.keys(values).map((name) => [name, Symbol(name)]))
      compiled.set(engine, build(store, standIns as never).compile())
    }
    const query = compiled.get(engine)!
    const parameters = query.parameters.map((each) =>
      typeof each === 'symbol' ? engine.parameter(values[each.description!]) : each,
    )
    return (await db.executeQuery<Row>({ ...query, parameters })).rows
  }
}
