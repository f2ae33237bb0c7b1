// The real server as a child process, for tests that cannot load it themselves. It sends its address once it is
// up, and sets its clock to each time that it is sent.
import { runningClock } from './clock.ts'
import { testServer } from './server.ts'

const clock = runningClock()
const { url } = await testServer({ after: (stop) => process.once('disconnect', stop) }, { clock })
process.on('message', (time) => {
  clock.advance(time - clock.now())
  process.send('set')
})
process.send(url)
