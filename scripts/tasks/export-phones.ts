// Bundling for phones catches imports that only the browser build accepts.
import { runSteps, tool } from '../steps.ts'
import { mobile } from '../workspace.ts'

const platforms = ['--platform', 'android', '--platform', 'ios']
// Hermes' compiler ships for x64 alone on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []

await runSteps([
  {
    name: 'Android and iOS bundles',
    cwd: mobile,
    args: [tool('expo/bin/cli'), 'export', ...platforms, ...bytecode, '--output-dir', 'dist/phones'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
])
