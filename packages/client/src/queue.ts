export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>

/** Runs jobs one after another. A failed job fails only its own caller. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return (job) => {
    const result = last.then(job)
    last = result.catch(() => {})
    return result
  }
}
