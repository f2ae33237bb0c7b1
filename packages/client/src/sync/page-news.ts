const GATHER_MILLISECONDS = 500

/** Tells of pulled pages. Listeners read the cache again each time, so those of a long pull are told together. */
export interface PageNews {
  add(page: { more: boolean }): void
  /** Drops what has not been told. */
  cancel(): void
}

export function createPageNews(tell: () => void): PageNews {
  let timer: ReturnType<typeof setTimeout> | undefined
  function cancel(): void {
    clearTimeout(timer)
    timer = undefined
  }
  function tellNow(): void {
    cancel()
    tell()
  }
  return {
    add({ more }) {
      if (more) timer ??= setTimeout(tellNow, GATHER_MILLISECONDS)
      else tellNow()
    },
    cancel,
  }
}
