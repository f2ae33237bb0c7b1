import { workerData } from 'node:worker_threads'
import { renderCards } from './render-cards.ts'

renderCards(workerData).pipe(process.stdout)
