import './src/platform/prepare'
import { App } from './src/app'
import { registerRoot } from './src/platform/register-root'

registerRoot(App)
