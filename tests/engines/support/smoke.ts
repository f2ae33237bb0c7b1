import { test } from 'node:test'
import { serve } from '../../browser/support/site.ts'
import { testGym } from '../../support/gym.ts'
import { openWindow } from './window.ts'

async function openGym(t, engine) {
  const server = await serve(t, { GYM_WEB_DIR: engine.webApp(t) })
  return { server, gym: await testGym(server) }
}

async function invite(gym, name) {
  const { id } = await gym.add(name)
  return (await gym.owner.post(`${gym.path}/people/${id}/invite`)).url
}

async function join(browser) {
  await browser.fill('E-mail', 'zoe@example.com')
  await browser.fill('Password', 'correct horse battery')
  await browser.press('^Join')
}

async function signIn(browser, { email, password }) {
  await browser.fill('E-mail', email)
  await browser.fill('Password', password)
  await browser.press('^Sign in')
}

/** The pass shows without the databases too, but the account does not. */
async function hasItsStorage(member) {
  await member.openTab('Settings')
  await member.sees('zoe@example.com')
  await member.openTab('My pass')
}

export function smokeTests(name, engine) {
  test(`${name}: a member's pass`, async (t) => {
    const { server, gym } = await openGym(t, engine)
    const link = await invite(gym, 'Zoë Müller')
    const member = await openWindow(t, engine, link)

    await t.test('comes from their invitation', async () => {
      await join(member)
      await member.seesPassOf('Zoë Müller')
    })

    await t.test("is green at the desk, and counts on the owner's dashboard", async (t) => {
      const owner = await openWindow(t, engine, server.url)
      await owner.holdUp(await member.screenshot())
      await signIn(owner, gym.owner)
      await owner.sees('No check-ins yet')
      await owner.openTab('Scanner')
      await owner.sawVerdict('^verdict-accepted .*Zoë Müller')
      await owner.openTab('Dashboard')
      await owner.seesToday(1)
    })

    await t.test('opens with the server out of reach', async (t) => {
      await member.isReadyForOffline()
      await server.stop()
      t.after(() => server.start())
      await member.reload()
      await member.seesPassOf('Zoë Müller')
      await hasItsStorage(member)
    })

    await t.test('opens from the used invitation, loaded in the same tab', async () => {
      await member.goTo(link)
      await member.seesPassOf('Zoë Müller')
      await hasItsStorage(member)
    })

    await t.test('opens in a second tab, and still in the first', async () => {
      const returnToFirst = await member.openBrowserTab(server.url)
      await member.seesPassOf('Zoë Müller')
      await returnToFirst()
      await member.seesPassOf('Zoë Müller')
    })
  })

  test(`${name}: a private window`, async (t) => {
    const { server, gym } = await openGym(t, engine)

    await t.test('lets a member join and see their pass', async (t) => {
      const member = await openWindow(t, engine, await invite(gym, 'Zoë Müller'), { isPrivate: true })
      await join(member)
      await member.seesPassOf('Zoë Müller')
    })

    await t.test('tells staff why it cannot scan', async (t) => {
      const desk = await openWindow(t, engine, server.url, { isPrivate: true })
      await signIn(desk, await gym.join('Sam Staff', 'staff'))
      await desk.sees('normal window')
    })
  })
}
