import { apiClient } from './api.ts'
import { heldSession } from './sessions.ts'

/** Puts personal data and secrets through the API by every usual way, and gives each of them. */
export async function sendPrivateDetails(server, gym) {
  const details = {
    email: 'zelda.quast@example.com',
    phone: '+49 30 5550 1234',
    note: 'Recovering from surgery',
    tag: '0013748911',
    memberId: 'M-77120934',
  }
  const [name, title, reason, deviceName] = [
    'Zelda Quast',
    'Rehab with Zelda',
    'Forgot her wallet',
    'Phone of Olga',
  ]
  const zelda = await gym.add(name, details)
  await heldSession(gym, '2027-01-05', [zelda], { title })
  await gym.push([gym.scan(zelda, { method: 'override', note: reason })])
  const { token } = await gym.owner.post(`${gym.path}/people/${zelda.id}/invite`)
  const { keys } = await gym.owner.get(`${gym.path}/pass-key`)
  await gym.pull()

  const { email, password } = gym.owner
  const stranger = apiClient(server.url)
  const { accessToken, refreshToken } = await stranger.post('/auth/sign-in', { email, password, deviceName })
  await stranger.post('/auth/refresh', { refreshToken })
  await stranger.request('POST', '/auth/sign-in', { email: details.email, password })
  await stranger.request('GET', `/invite/${token}?name=${name}`)
  await gym.owner.request('POST', `${gym.path}/people`, { name, ...details, role: name })

  const secrets = [password, accessToken, refreshToken, token, zelda.code, keys[0].key]
  return [...Object.values(details), 'Zelda', reason, 'Olga', email, ...secrets]
}

/** Those of the texts that show in the bytes, as they are or in hex. */
export const showingIn = (bytes, texts) =>
  texts.filter((text) => bytes.includes(text) || bytes.includes(Buffer.from(text).toString('hex')))
