import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import Provider from 'oidc-provider'
import { defer } from './cleanup.ts'

const SIGN_IN_PAGE = `<!doctype html><title>Club ID</title><form method="post">
  <label>User name <input name="subject"></label><button>Allow</button><button name="deny" value="1">Deny</button>`

const SECRET = 'a-secret_1'

function divert(t, { origin, host }, loopback) {
  const send = fetch
  t.mock.method(globalThis, 'fetch', (address, options) => {
    if (new URL(address).origin !== origin) return send(address, options)
    const headers = new Headers(options.headers)
    headers.set('x-forwarded-host', host)
    headers.set('x-forwarded-proto', 'https')
    return send(String(address).replace(origin, loopback), { ...options, headers })
  })
}

/**
 * A real OpenID Connect provider on loopback, which insists on PKCE. `people` holds each subject's claims.
 * Give `env` to the server, then `register` the server. `settings` are oidc-provider's, and `middleware` runs before it.
 * With an `issuer`, this process's requests to that address arrive here instead.
 */
export async function testProvider(t, people, { issuer, settings, middleware } = {}) {
  const http = createServer()
  await once(http.listen(0, '127.0.0.1'), 'listening')
  defer(t, () => http.close().closeAllConnections())
  const loopback = `http://127.0.0.1:${http.address().port}`
  const url = issuer ?? loopback
  if (issuer) divert(t, new URL(issuer), loopback)

  function register(server) {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
    const provider = new Provider(url, {
      clients: [
        {
          client_id: 'gym',
          client_secret: SECRET,
          redirect_uris: [`${server.url}/auth/provider/callback`],
        },
      ],
      jwks: { keys: [privateKey.export({ format: 'jwk' })] },
      pkce: { required: () => true },
      claims: { email: ['email', 'email_verified'], profile: ['name'] },
      features: { devInteractions: { enabled: false } },
      ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
      findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, ...people[sub] }) }),
      ...settings,
    })
    provider.proxy = true
    if (middleware) provider.use(middleware)
    const handle = provider.callback()

    async function decide(form) {
      if (form.has('deny')) return { error: 'access_denied' }
      const accountId = form.get('subject')
      const grant = new provider.Grant({ accountId, clientId: 'gym' })
      grant.addOIDCScope('openid email profile')
      return { select_account: {}, login: { accountId }, consent: { grantId: await grant.save() } }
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

  /**
   * Fills in the provider's page as a browser would, and gives the address that the gym's server sends it on to.
   * Visits with the same `cookies` are made in one browser.
   */
  async function visit(start, form, cookies = new Map()) {
    for (let address = new URL(start), fields; ;) {
      const response = await fetch(address, {
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
        ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
      })
      const { headers } = response
      if (address.origin !== url) return headers.get('location')
      for (const cookie of headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0])
      // A change of account goes through a page that submits itself.
      const page = await response.text()
      const action = /<form method="post" action="([^"]+)"/.exec(page)?.[1]
      const inputs = [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map((match) => match.slice(1))
      address = new URL(action ?? headers.get('location'), address)
      fields = address.pathname.startsWith('/interaction/') ? form : action && inputs
    }
  }

  const env = {
    GYM_OIDC_ISSUER: url,
    GYM_OIDC_CLIENT_ID: 'gym',
    GYM_OIDC_CLIENT_SECRET: SECRET,
    GYM_OIDC_NAME: 'Club ID',
  }
  return { url, env, register, visit, stop: () => http.close().closeAllConnections() }
}
