export interface Keystroke {
  /** The key's place on the keyboard, as in `KeyboardEvent.code`. */
  code: string
  /** What the system's layout made of it, if that is a character. */
  character: string | null
  shift: boolean
  /** In milliseconds, from any start. */
  at: number
  /** Given when the key goes into a text field. It puts the field back as it was before this key. */
  takeBack?: () => void
}

const UNREADABLE = '\ufffd'

/** What each key that is not a letter or a digit types on a US keyboard, without Shift and with it. */
const US_SIGNS: Record<string, string> = {
  Minus: '-_',
  Equal: '=+',
  Period: '.>',
  Comma: ',<',
  Slash: '/?',
  Semicolon: ';:',
  BracketRight: ']}',
  Backslash: '\\|',
  Space: '  ',
}

/** On a French keyboard, Caps Lock swaps each of these with the one below it. */
const FRENCH = ['&é"\'(-è_çà;1234567890.', '1234567890.&é"\'(-è_çà;'] as const

const asTyped = ({ character }: Keystroke): string | undefined =>
  character?.length === 1 && character >= ' ' ? character : undefined

function onUsKeyboard({ code, shift }: Keystroke): string | undefined {
  const [, kind, sign] = /^(Key|Digit|Numpad)(.)$/.exec(code) ?? []
  if (kind === 'Digit' && shift) return ')!@#$%^&*('[Number(sign)]
  return sign ?? US_SIGNS[code]?.[Number(shift)]
}

function withoutFrenchCapsLock(key: Keystroke): string | undefined {
  const typed = asTyped(key)
  return typed && (FRENCH[1][FRENCH[0].indexOf(typed)] ?? typed)
}

export const isPrintable = (key: Keystroke): boolean => (asTyped(key) ?? onUsKeyboard(key)) !== undefined

/**
 * What a scanner may have meant by these keys, with one character for each. It sends keys, not characters, for the
 * layout that it was set to: the computer's own, or, as they come out of the box, the US one.
 */
export const readingsOf = (keys: readonly Keystroke[]): string[] => [
  ...new Set(
    [asTyped, onUsKeyboard, withoutFrenchCapsLock].map((read) =>
      keys.map((key) => read(key) ?? UNREADABLE).join(''),
    ),
  ),
]
