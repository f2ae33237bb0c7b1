import type { Choice, Option } from '../../ui/option'
import { Segmented } from '../../ui/segmented'
import { Select } from '../../ui/select'

export const fitSideBySide = (options: readonly Option<unknown>[]): boolean => options.length <= 2

/** A question's choices, under words that stand elsewhere. */
export function Choices(choice: Choice<string | null>) {
  if (fitSideBySide(choice.options)) return <Segmented {...choice} />
  return <Select {...choice} label="Answer" placeholder="Choose" />
}
