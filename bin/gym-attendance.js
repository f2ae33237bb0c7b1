#!/usr/bin/env node
// The installed command. In a checkout, `npm run -s cli --` runs the same thing from source.
import { join } from 'node:path'
import { launch, root } from './launcher.js'

await launch(async () => {
  process.env.GYM_WEB_DIR ||= join(root, 'dist', 'web')
  await import('../dist/server/main.js')
})
