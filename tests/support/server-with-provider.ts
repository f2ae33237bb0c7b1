// For jest, which cannot load these itself: fork it, wait for the server's address, then send it pages to visit.
import { testProvider } from './provider.ts'
import { testServer } from './server.ts'

const t = { after: (cleanUp) => process.once('disconnect', cleanUp) }
const provider = await testProvider(t, { mia: { name: 'Mia Moreno' } })
const server = await testServer(t, { env: { ...provider.env, GYM_SENTRY_DSN: process.env.GYM_SENTRY_DSN } })
provider.register(server)
process.on('message', async (url) => process.send(await provider.visit(url, { subject: 'mia' })))
process.send(server.url)
