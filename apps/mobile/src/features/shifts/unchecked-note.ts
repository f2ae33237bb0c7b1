import { formatMinutes } from '@gym/domain/shifts'

/** Goes beside every total of hours that holds flagged shifts. */
export const uncheckedNote = (minutes: number): string | undefined =>
  minutes > 0 ? `${formatMinutes(minutes)} unchecked` : undefined
