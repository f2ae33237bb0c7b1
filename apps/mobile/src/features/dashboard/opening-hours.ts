const USUAL_HOURS = [7, 20]

/** The hours worth drawing, given some days' counts by hour: the usual ones, widened to take in every check-in. */
export function openingHours(days: number[][]): number[] {
  const open = [
    ...USUAL_HOURS,
    ...days.flatMap((day) => day.flatMap((count, hour) => (count > 0 ? hour : []))),
  ]
  const [first, last] = [Math.min(...open), Math.max(...open)]
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}
