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

export const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds))

/** Lets a request leave, and the screen be drawn, before more work. */
export const nextTask = (): Promise<void> => pause(0)

/** For work begun ahead of time, whose failure is thrown when its turn comes, if it does. */
export function awaitedLater<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => {})
  return work
}
