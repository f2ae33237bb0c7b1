import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { use, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Field, type FieldProps } from '../field'
import { IconButton } from '../icon-button'
import { Input, type InputProps } from '../input'
import { SubmitContext } from './form'
import { useField, type Binding } from './use-field'

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const

/** The keypad and the autofill for each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  code: { ...verbatim, autoComplete: 'off' },
  number: { inputMode: 'numeric' },
  password: { ...verbatim, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...verbatim, autoComplete: 'new-password', secureTextEntry: true },
  multiline: { multiline: true, onSubmitEditing: undefined },
} satisfies Record<string, Partial<InputProps>>

interface TextFieldProps
  extends
    Omit<FieldProps, 'error'>,
    Pick<InputProps, 'placeholder' | 'autoFocus' | 'autoComplete' | 'onFocus' | 'onBlur'> {
  /** With `number`, the form's value is a number. */
  kind?: keyof typeof kinds
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps & Binding<Values, Output>,
) {
  const { control, name, kind = 'text', label, hint, optional, ...input } = props
  const { value, onChange, error, attach } = useField({ control, name })
  const submit = use(SubmitContext)
  const [revealed, setRevealed] = useState(false)
  const secret = 'secureTextEntry' in kinds[kind]

  function change(text: string) {
    if (text === '') onChange(optional ? null : '')
    else onChange(kind === 'number' && /^\d{1,15}$/.test(text) ? Number(text) : text)
  }

  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <Input
        ref={attach}
        label={label}
        invalid={!!error}
        value={String(value ?? '')}
        onChangeText={change}
        onSubmitEditing={submit}
        {...kinds[kind]}
        {...input}
        secureTextEntry={secret && !revealed}
        trailing={
          secret && (
            <IconButton
              icon={revealed ? EyeOff : Eye}
              label={revealed ? 'Hide what is typed' : 'Show what is typed'}
              color="muted"
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
      />
    </Field>
  )
}
