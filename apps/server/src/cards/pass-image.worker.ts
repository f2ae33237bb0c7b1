import { parentPort, workerData } from 'node:worker_threads'
import { renderPassImage } from './render-pass-image.ts'

parentPort?.postMessage(await renderPassImage(workerData))
