/** A session on a day, an hour long, into which `attendees` were scanned at its start. */
export async function heldSession(gym, day, attendees = [], { by = gym.owner, ...fields } = {}) {
  const terms = { title: 'Spin', type: 'group', start: '07:00', end: '08:00', capacity: 10, day, ...fields }
  const [session] = (await by.post(`${gym.path}/sessions`, terms)).sessions
  const into = { mode: 'session', sessionId: session.id, scannedAt: session.startsAt }
  await gym.push(attendees.map((person) => gym.scan(person, into)))
  return session
}

export const addMembers = (gym, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => gym.add(`Member ${index}`)))
