import { addDays, monthOf, weekOf, type Day, type DayRange } from '@gym/domain/days'

type RangeOf = (today: Day, weekStartsOn: number) => DayRange

export const PERIODS = {
  today: { label: 'Today', rangeOf: (today) => ({ from: today, to: today }) },
  week: { label: 'This week', rangeOf: weekOf },
  'last-week': { label: 'Last week', rangeOf: (today, first) => weekOf(addDays(today, -7), first) },
  month: { label: 'This month', rangeOf: monthOf },
  'last-month': { label: 'Last month', rangeOf: (today) => monthOf(addDays(monthOf(today).from, -1)) },
  year: { label: 'Last 12 months', rangeOf: (today) => ({ from: addDays(today, -364), to: today }) },
} satisfies Record<string, { label: string; rangeOf: RangeOf }>

export type Period = keyof typeof PERIODS
