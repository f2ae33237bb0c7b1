import { zodResolver } from '@hookform/resolvers/zod'
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form'
import type { z } from 'zod'

/** Words for people, where a schema has none of its own. */
function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === '' || issue.input == null) return 'Fill this in.'
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return 'Enter an e-mail address, like name@example.com.'
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected))
    return 'Enter a whole number.'
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return undefined
  const bound = issue.code === 'too_small' ? `at least ${issue.minimum}` : `at most ${issue.maximum}`
  if (issue.origin === 'string') return `Use ${bound} characters.`
  return issue.origin === 'array' ? `Choose ${bound}.` : `Enter ${bound}.`
}

/** A form checked by the same schema as the server's endpoint. */
export function useForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useHookForm({ resolver: zodResolver(schema, { error: plainMessage }), defaultValues })
}
