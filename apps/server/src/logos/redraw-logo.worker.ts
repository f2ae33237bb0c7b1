import { parentPort, workerData } from 'node:worker_threads'
import { redrawLogo } from './redraw-logo.ts'

parentPort?.postMessage(redrawLogo(workerData))
