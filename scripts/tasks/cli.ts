import { pathToFileURL } from 'node:url'
import { buildWebApp } from '../web-app.ts'
import { serverEntry } from '../workspace.ts'

const [command = '', ...options] = process.argv.slice(2)
const serves = ['serve', 'demo'].includes(command) && !options.some((option) => /^(-h|--help)$/.test(option))
if (serves) process.env.GYM_WEB_DIR ||= await buildWebApp()

// In this process, so that signals, standard input and the exit code are the command's own.
await import(pathToFileURL(serverEntry).href)
