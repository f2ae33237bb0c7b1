const ROWS = [
  ...[...'1234567890'].map((digit) => `Digit${digit}`),
  'Minus',
  ...[...'QWERTYUIOPASDFGHJKLZXCVBNM'].map((letter) => `Key${letter}`),
  'Comma',
  'Period',
  'Slash',
  'BracketRight',
  'Backslash',
]

/** What each of those keys types, without Shift and with it. */
export const LAYOUTS = {
  us: ['1234567890-qwertyuiopasdfghjklzxcvbnm,./]\\', '!@#$%^&*()_QWERTYUIOPASDFGHJKLZXCVBNM<>?}|'],
  french: ['&é"\'(-è_çà)azertyuiopqsdfghjklwxcvbn,;:!$*', '1234567890°AZERTYUIOPQSDFGHJKLWXCVBN?./§£µ'],
  german: ['1234567890ßqwertzuiopasdfghjklyxcvbnm,.-+#', '!"§$%&/()=?QWERTZUIOPASDFGHJKLYXCVBNM;:_*’'],
  russian: ['1234567890-йцукенгшщзфывапролдячсмитьбю.ъ\\', '!"№;%:?*()_ЙЦУКЕНГШЩЗФЫВАПРОЛДЯЧСМИТЬБЮ,Ъ/'],
}

/** The keys that give these signs with AltGr. */
const ALT_GRAPH = { french: { ']': 'Minus', '\\': 'Digit8' }, german: { ']': 'Digit9', '\\': 'Minus' } }

/** The keys that a scanner set to one layout sends for a text, as a computer set to another reports them. */
export function keysFor(text, { scanner = 'us', computer = 'us', capsLock = false } = {}) {
  return [...text].map((sign) => {
    if (sign === '\n' || sign === '\t') {
      return { code: sign === '\n' ? 'Enter' : 'Tab', character: null, shift: false }
    }
    const withAltGraph = ALT_GRAPH[scanner]?.[sign]
    if (withAltGraph) return { code: withAltGraph, character: sign, shift: false }
    const shift = !LAYOUTS[scanner][0].includes(sign)
    const place = LAYOUTS[scanner][Number(shift)].indexOf(sign)
    const [plain, shifted] = LAYOUTS[computer].map((row) => row[place])
    // On Windows, a French Caps Lock shifts digits and signs too.
    const locked = capsLock && (computer === 'french' || plain.toUpperCase() === shifted)
    return { code: ROWS[place], character: shift === locked ? plain : shifted, shift }
  })
}
