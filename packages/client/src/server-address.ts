import { NotPossible } from './errors.ts'

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/

/** The origin of what someone typed or pasted. Plain HTTP is allowed only to this same machine. */
export function parseServerAddress(text: string): string {
  const [, typedScheme, host, port = ''] = ADDRESS.exec(text.trim().toLowerCase()) ?? []
  if (!host) throw new NotPossible("Enter the server's address, such as gym.example.com")
  const isLoopback = LOOPBACK.test(host)
  const scheme = typedScheme ?? (isLoopback ? 'http' : 'https')
  if (scheme === 'http' && !isLoopback) throw new NotPossible('The address must start with https://')
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80')
  return `${scheme}://${host}${isDefaultPort ? '' : port}`
}
