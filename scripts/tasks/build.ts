// Makes dist/, which is all that the installed command runs.
import { cpSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { bundleServer } from '../bundle-server.ts'
import { buildWebApp } from '../web-app.ts'
import { root } from '../workspace.ts'

const dist = join(root, 'dist')
rmSync(dist, { recursive: true, force: true })
await bundleServer(join(dist, 'server'))
cpSync(await buildWebApp(), join(dist, 'web'), { recursive: true })
