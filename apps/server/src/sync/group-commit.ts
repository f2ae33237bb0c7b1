import { setImmediate } from 'node:timers/promises'

/** Does some jobs together, and gives the result of each. */
type Commit<Job, Result> = (jobs: Job[]) => Promise<Map<Job, Result>>

/**
 * Jobs that arrive while their key's commit is under way share its next one, and so its locks and its wait for
 * the disk. A job that finds its key idle waits for nothing.
 */
export function groupCommits<Job extends { size: number }, Result>(
  commit: Commit<Job, Result>,
  largestGroup: number,
): (key: string, job: Job) => Promise<Result> {
  type Waiting = PromiseWithResolvers<Result> & { job: Job }
  const queues = new Map<string, Waiting[]>()

  function takeGroup(queue: Waiting[]): Waiting[] {
    let size = 0
    const left = queue.findIndex(({ job }, index) => (size += job.size) > largestGroup && index > 0)
    return queue.splice(0, left < 0 ? queue.length : left)
  }

  async function drain(key: string, queue: Waiting[]): Promise<void> {
    queues.set(key, queue)
    while (queue.length > 0) {
      // SQLite commits without leaving the event loop, so this is when the others can arrive.
      await setImmediate()
      const group = takeGroup(queue)
      await commit(group.map(({ job }) => job)).then(
        (results) => group.forEach(({ job, resolve }) => resolve(results.get(job)!)),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      )
    }
    queues.delete(key)
  }

  return (key, job) => {
    const waiting = { job, ...Promise.withResolvers<Result>() }
    const queue = queues.get(key)
    if (queue) queue.push(waiting)
    else void drain(key, [waiting])
    return waiting.promise
  }
}
