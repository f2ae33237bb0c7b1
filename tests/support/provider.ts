import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import Provider from 'oidc-provider'
import { defer } from './cleanup.ts'

const SIGN_IN_PAGE = `<!doctype html><title>Club ID</title><form method="post">
  <label>User name <input name="subject"></label><button>Allow</button><button name="deny" value="1">Deny</button>`

/**
 * A real OpenID Connect provider on loopback, which insists on PKCE. `people` holds each subject's claims.
 * Give `env` to the server, then `register` the server.
 */
export async function testProvider(t, people) {
  const http = createServer()
  await once(http.listen(0, '127.0.0.1'), 'listening')
  defer(t, () => http.close().closeAllConnections())
  const url = `http://127.0.0.1:${http.address().port}`

  function register(server) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
    const provider = new Provider(url, {
      clients: [
        {
          client_id: 'gym',
          client_secret: 'secret',
          redirect_uris: [`${server.url}/auth/provider/callback`],
        },
      ],
      jwks: { keys: [privateKey.export({ format: 'jwk' })] },
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...people[sub] }) }),
    })
    const handle = provider.callback()

    async function decide(form) {
      if (form.has('deny')) return { error: 'access_denied' }
      const accountId = form.get('subject')
      const grant = new provider.Grant({ accountId, clientId: 'gym' })
      grant.addOIDCScope('openid email profile')
      return { login: { accountId }, consent: { grantId: await grant.save() } }
    }

    http.on('request', async (request, response) => {
      if (!request.url.startsWith('/interaction/')) return handle(request, response)
      if (request.method === 'GET') return response.setHeader('content-type', 'text/html').end(SIGN_IN_PAGE)
      await provider.interactionFinished(
        request,
        response,
        await decide(new URLSearchParams(await text(request))),
      )
    })
  }

  /** Fills in the provider's page as a browser would, and gives the address that the gym's server sends it on to. */
  async function visit(start, form) {
    const cookies = new Map()
    for (let address = new URL(start); ;) {
      const isForm = address.pathname.startsWith('/interaction/')
      const { headers } = await fetch(address, {
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
        ...(isForm && { method: 'POST', body: new URLSearchParams(form) }),
      })
      if (address.origin !== url) return headers.get('location')
      for (const cookie of headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0])
      address = new URL(headers.get('location'), address)
    }
  }

  const env = {
    GYM_OIDC_ISSUER: url,
    GYM_OIDC_CLIENT_ID: 'gym',
    GYM_OIDC_CLIENT_SECRET: 'secret',
    GYM_OIDC_NAME: 'Club ID',
  }
  return { url, env, register, visit, stop: () => http.close().closeAllConnections() }
}
