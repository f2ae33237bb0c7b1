import assert from 'node:assert/strict'
import { test } from 'node:test'
import { PDFiumLibrary } from '@hyzyla/pdfium'
import { strFromU8, unzipSync } from 'fflate'
import { apiClient } from '../support/api.ts'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { CAMERA_NOTES, logoOf, photoOf, pixelsOf, RED } from '../support/pictures.ts'
import { codesIn } from '../support/read-codes.ts'
import { testServer } from '../support/server.ts'

async function openGym(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const setLogo = async (file) => (await gym.owner.put(`${gym.path}/logo`, file ?? (await logoOf()))).gym.logo
  const fetchLogo = ({ id }) => apiClient(server.url).request('GET', `/logos/${id}`)
  return { server, gym, setLogo, fetchLogo }
}

const box = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`

test("a gym's colour is kept until it is taken away, and must be a colour", async (t) => {
  const { gym } = await openGym(t)
  const colourAfter = async (body) => (await gym.owner.patch(gym.path, body), (await gym.pull()).gym.colour)
  assert.equal(await colourAfter({ colour: ' 1f6f8b ' }), '#1F6F8B')
  assert.equal(await colourAfter({ name: 'South' }), '#1F6F8B')
  for (const colour of ['red', '#12345', '#123456"/>', 7]) {
    assert.equal((await gym.owner.request('PATCH', gym.path, { colour })).status, 400)
  }
  assert.equal(await colourAfter({ colour: null }), undefined)
})

test('a logo keeps its pixels and its clear parts, and loses its margin and its notes', async (t) => {
  const { gym, setLogo, fetchLogo } = await openGym(t)
  const logo = await setLogo()
  const { body } = await fetchLogo(logo)
  const { data, width, height } = await pixelsOf(body)
  assert.deepEqual([width, height, logo.width, logo.height], [80, 80, 80, 80])
  assert.deepEqual([data[3], ...data.subarray(4 * (40 * 80 + 40)).subarray(0, 4)], [0, ...RED, 255])
  assert.ok(!body.includes(CAMERA_NOTES))
  assert.deepEqual((await gym.pull()).gym.logo, { id: logo.id, width, height, ground: 'light' })
})

test('each kind of logo is made small, and gets a ground that it can be seen on', async (t) => {
  const { setLogo, fetchLogo } = await openGym(t)
  const grain =
    '<filter id="f"><feTurbulence baseFrequency=".2"/></filter><rect width="800" height="300" filter="url(#f)"/>'
  for (const [shapes, ground, shape] of [
    [box(0, 0, 800, 300, '#FCFCFC') + box(50, 100, 700, 100, 'navy'), 'light', 7],
    [box(50, 100, 700, 100, 'white'), 'dark', 7],
    [box(50, 100, 100, 100, 'red') + box(200, 100, 550, 100, 'white'), 'black', 7],
    [box(50, 0, 300, 300, 'black') + box(60, 10, 280, 280, 'white'), 'light', 1],
    [box(0, 0, 800, 300, 'teal') + grain, 'light', 2.7],
  ]) {
    const logo = await setLogo(await logoOf(shapes, 800, 300))
    assert.deepEqual([logo.ground, Number((logo.width / logo.height).toFixed(1))], [ground, shape])
    assert.ok((await fetchLogo(logo)).body.length <= 40_000)
  }
})

test('a file that is no logo is refused, and the gym keeps the one it has', async (t) => {
  const { gym, setLogo } = await openGym(t)
  const logo = await setLogo()
  for (const [file, why] of [
    [photoOf(RED), /Must be a PNG/],
    [Buffer.from('<svg/>'), /Must be a PNG/],
    [await logoOf(undefined, 801, 100), /at most 800 pixels/],
    [await logoOf(''), /empty or damaged/],
    [(await logoOf()).subarray(0, 200), /empty or damaged/],
  ]) {
    const { status, body } = await gym.owner.request('PUT', `${gym.path}/logo`, file)
    assert.equal(status, 400)
    assert.match(body.error.message, why)
  }
  assert.deepEqual((await gym.pull()).gym.logo, logo)
})

test('a logo is in the export and in backups, and is gone once it is replaced or removed', async (t) => {
  const { server, gym, setLogo, fetchLogo } = await openGym(t)
  await gym.owner.patch(gym.path, { colour: '#1F6F8B' })
  const [first, second] = [await setLogo(), await setLogo()]
  const { body: file } = await fetchLogo(second)
  const files = unzipSync(await gym.owner.get(`${gym.path}/export.zip`))
  assert.deepEqual(Buffer.from(files['logo.png']), file)
  assert.match(strFromU8(files['gym.csv']), /#1F6F8B/)

  const backup = await backupOf(t, server)
  await gym.owner.delete(`${gym.path}/logo`)
  assert.deepEqual([(await fetchLogo(first)).status, (await fetchLogo(second)).status], [404, 404])
  await goBackTo(server, backup)
  assert.deepEqual((await fetchLogo(second)).body, file)
})

test('a logo is erased with its gym', async (t) => {
  const { gym, setLogo, fetchLogo } = await openGym(t)
  const logo = await setLogo()
  await gym.owner.post('/me/delete', { password: gym.owner.password })
  assert.equal((await fetchLogo(logo)).status, 404)
})

test("a member's phone fetches a logo once, has it offline, and drops it when the gym does", async (t) => {
  const { server, gym, setLogo, fetchLogo } = await openGym(t)
  const { body: file } = await fetchLogo(await setLogo())
  const phone = await testDevice(t, server, await gym.join('Mia'))
  await phone.gym.logo.catchUp()
  phone.network.set('down')
  await phone.restart()
  await phone.gym.logo.catchUp()
  assert.equal(phone.gym.state.get().logoFile.uri, `data:image/png;base64,${file.toString('base64')}`)

  await gym.owner.delete(`${gym.path}/logo`)
  phone.network.set('up')
  await phone.gym.sync.now()
  await phone.gym.logo.catchUp()
  assert.equal(phone.gym.state.get().logoFile, null)
})

test("cards and pass images carry the gym's colour and logo, and still scan", async (t) => {
  const { gym, setLogo } = await openGym(t)
  await gym.owner.patch(gym.path, { colour: '#00C800' })
  await setLogo()
  const [mia, ben] = [await gym.add('Mia'), await gym.add('Ben')]
  const pdf = await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [mia.id, ben.id] })
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf)
  const sheet = await document.getPage(0).render({ scale: 3 })
  document.destroy()
  const image = await pixelsOf(await gym.owner.post(`${gym.path}/people/${mia.id}/pass.png`, {}))

  for (const picture of [sheet, image]) {
    assert.ok((await codesIn(picture)).includes(mia.code))
    for (const colour of [RED, [0, 200, 0]])
      assert.ok(Buffer.from(picture.data).includes(Buffer.from([...colour, 255])))
  }
  assert.equal(pdf.toString('latin1').match(/\/SMask \d/g).length, 1, 'The logo is embedded once')
})
