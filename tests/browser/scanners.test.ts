import assert from 'node:assert/strict'
import { test } from 'node:test'
import { barcode, gymWithStaff, openDesk } from './support/desk.ts'

test('a hardware scanner, offline and without a camera', async (t) => {
  const { server, gym, staff, counts } = await gymWithStaff(t)
  const [mia, ben] = [
    await gym.add('Mia', { tag: '0013748911' }),
    await gym.add('Ben', { tag: '0013748912' }),
  ]
  const [ada, eve] = [await gym.add('Ada'), await gym.add('Eve')]
  const desk = await openDesk(t, server, staff, { camera: false })
  await desk.setOffline(true)

  await t.test('is read on a French computer with Caps Lock on, and presses no button', async () => {
    await desk.page.getByRole('button', { name: 'Look up by name' }).focus()
    await desk.type(`${ada.code}\n`, { computer: 'french', capsLock: true })
    await desk.saw(/accepted Ada/)
    assert.equal(await desk.page.getByLabel('Search people').count(), 0)
  })

  await t.test('checks in both of two tags that run together, and says that they were tags', async () => {
    await desk.type(`${mia.tag}${ben.tag}\n`, { computer: 'french' })
    await desk.saw(/accepted Ben .* Key tag/)
    await desk.lastScans
      .getByText(/Checked in · Key tag/)
      .nth(1)
      .waitFor()
  })

  await t.test('is read while staff are looking someone up, and leaves their search as it was', async () => {
    await desk.press('Look up by name')
    await desk.fill('Search people', 'mi')
    await desk.type(`${eve.code}\n`)
    await desk.saw(/accepted Eve/)
    assert.equal(await desk.page.getByLabel('Search people').inputValue(), 'mi')
  })

  await t.test('records nothing while another screen is open', async () => {
    await desk.openTab('Settings')
    await desk.sees(/^4 pending/)
    await desk.type(`${staff.code}\n`)
    await desk.openTab('Scanner')
    await desk.press('Back to the camera')
    await desk.type(`${eve.code}\n`)
    await desk.saw(/duplicate Eve/)
    await desk.sees('Offline – 5 pending')
  })

  await desk.setOffline(false)
  await counts(4)
  assert.deepEqual(desk.problems, [])
})

// Each as printed on the tag, which is what an owner puts on file.
const TAGS = {
  Code128: '0013748911',
  Code39: 'GYM-0042',
  Code93: 'K93001',
  Codabar: '4015677',
  EAN13: '4006381333931',
  EAN8: '96385074',
  UPCA: '036000291452',
  UPCE: '04252614',
  ITF: '00123456',
}

test('the camera reads key tags in the common barcodes, offline', async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  for (const [format, tag] of Object.entries(TAGS)) await gym.add(format, { tag })
  const desk = await openDesk(t, server, staff)
  await desk.holdUp(await barcode('https://example.com/menu'))
  await desk.saw(/refused .* Not a valid pass/)
  await desk.setOffline(true)
  for (const [format, tag] of Object.entries(TAGS)) {
    await desk.holdUp(await barcode(format === 'Codabar' ? `A${tag}B` : tag, format))
    await desk.saw(new RegExp(`accepted ${format} .* Key tag`))
  }
})

/** Notes the sounds played, the words spoken and what is asked of the camera, which is given a torch. */
function listenIn() {
  const heard = (window.heard = { sounds: [], spoken: [], cameras: [], torch: [] })
  AudioBufferSourceNode.prototype.start = function () {
    heard.sounds.push(this.buffer.getChannelData(0).join())
  }
  const { getUserMedia } = navigator.mediaDevices
  navigator.mediaDevices.getUserMedia = (wanted) => (
    heard.cameras.push(wanted.video.facingMode),
    getUserMedia()
  )
  Object.assign(CanvasCaptureMediaStreamTrack.prototype, {
    getCapabilities: () => ({ torch: true }),
    applyConstraints: async ({ advanced }) => void heard.torch.push(advanced[0].torch),
  })
  new MutationObserver((changes) => {
    for (const { target } of changes)
      if (target.ariaLive === 'assertive') heard.spoken.push(target.textContent)
  }).observe(document.body, { subtree: true, childList: true })
}

test('each verdict has its own sound and is spoken; mute, torch and camera switch work', async (t) => {
  const { server, gym, staff } = await gymWithStaff(t)
  const mia = await gym.add('Mia')
  const desk = await openDesk(t, server, staff)
  await desk.page.evaluate(listenIn)
  const heard = () => desk.page.evaluate(() => window.heard)

  await desk.type(`${mia.code}\n${mia.code}\njunk\n`)
  await desk.page.waitForFunction(() => window.heard.sounds.length === 3 && window.heard.spoken.length === 3)
  assert.equal(new Set((await heard()).sounds).size, 3)
  assert.match(
    (await heard()).spoken.join('\n'),
    /^Mia. Checked in at .*\nMia. Already .*\nRefused. Not a valid pass$/,
  )

  await desk.press('Mute')
  await desk.page.getByRole('button', { name: 'Unmute' }).waitFor()
  await desk.type('junk\n')
  await desk.page.waitForFunction(() => window.heard.spoken.length === 4)
  await desk.press('Torch on')
  await desk.page.waitForFunction(() => window.heard.torch.at(-1) === true)
  await desk.press('Switch camera')
  await desk.page.waitForFunction(() => window.heard.cameras.at(-1) === 'user')
  assert.equal((await heard()).sounds.length, 3)
})
