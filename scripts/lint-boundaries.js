// The architecture, as lint rules. A later entry replaces an earlier one's list, so each list is whole.
import { builtinModules } from 'node:module'

const workspaces = (...names) => ({
  regex: `^@gym/(${names.join('|')})(/|$)|\\.\\./((apps|packages)/)?(${names.join('|')})/src/`,
  message: 'Imports run mobile -> client -> domain <- server.',
})
const node = {
  regex: `^node:|^(${builtinModules.join('|')})$`,
  message: 'This code runs on phones, which have no Node modules.',
}
const react = {
  regex: '^(react|expo)($|[-/])|^@(react-|expo)',
  message: 'Shared packages know no platform: take what you need as an argument.',
}
const nativeModules = {
  regex:
    '^expo-(?!status-bar$|font$)|^@(op-engineering|react-native-community|sentry|evolu|wuba)/|^barcode-detector',
  message: 'Native modules are used only under platform/, where each has a browser twin.',
  allowTypeImports: true,
}

const moduleState = {
  selector: ':matches(Program, Program > ExportNamedDeclaration) > VariableDeclaration[kind=/^(let|var)$/]',
  message: 'No mutable module state: one process runs a server and many devices in tests.',
}
const clock = {
  selector: [
    "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "CallExpression[callee.name='Date']",
  ].join(', '),
  message: 'The domain has no clock: take the time as an argument.',
}
const missingInHermes = {
  selector: [
    "MemberExpression[property.name='toSorted']",
    "Identifier[name='Temporal']",
    "MemberExpression[object.name='Intl'][property.name=/^(supportedValuesOf|PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat|Locale)$/]",
  ].join(', '),
  message: 'Hermes, which runs this code on phones, does not have this.',
}
const platformChecks = {
  selector: "MemberExpression[object.name='Platform'][property.name=/^(OS|select)$/]",
  message: 'Platform differences live only under platform/.',
}

const restrict = (imports, syntax) => ({
  'no-restricted-imports': ['error', { patterns: imports }],
  'no-restricted-syntax': ['error', moduleState, ...syntax],
})

export const boundaries = [
  {
    files: ['packages/domain/src/**/*.ts'],
    rules: restrict([workspaces('client', 'server', 'mobile'), node, react], [missingInHermes, clock]),
  },
  {
    files: ['packages/client/src/**/*.ts'],
    rules: restrict([workspaces('server', 'mobile'), node, react], [missingInHermes]),
  },
  { files: ['apps/server/src/**/*.ts'], rules: restrict([workspaces('client', 'mobile')], []) },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    rules: restrict([workspaces('server'), node, nativeModules], [missingInHermes, platformChecks]),
  },
  {
    files: ['apps/mobile/src/platform/**/*.{ts,tsx}'],
    rules: restrict([workspaces('server'), node], [missingInHermes]),
  },
  {
    files: ['apps/mobile/src/platform/**/*.web.{ts,tsx}'],
    rules: restrict([workspaces('server'), node], []),
  },
]
