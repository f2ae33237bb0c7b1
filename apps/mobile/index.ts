// First, since it brings the polyfills.
import { registerRoot } from './src/platform/register-root'
import { App } from './src/app'

registerRoot(App)
