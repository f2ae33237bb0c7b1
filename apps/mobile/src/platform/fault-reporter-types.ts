/** Also reports, by itself, what nothing caught. What cannot be sent is dropped silently. */
export interface FaultReporter {
  report(error: unknown): void
  stop(): void
}
