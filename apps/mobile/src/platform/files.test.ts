import { once } from 'node:events'
import { createServer } from 'node:http'
import { disk } from '../../test/hardware/disk'
import { sheets } from '../../test/hardware/sheets'
import { pickFile, saveDownload } from './files'

const server = createServer((request, response) => {
  const refusal = { error: { code: 'signed_out', message: 'Sign in again.' } }
  if (!request.headers.authorization) return void response.writeHead(401).end(JSON.stringify(refusal))
  response.writeHead(200, { 'content-type': 'text/csv; charset=utf-8' })
  request.pipe(response)
})
const download = (headers, body) =>
  saveDownload({ url: `http://127.0.0.1:${server.address().port}`, headers, body, fileName: '24/7 Gym.csv' })

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'))
afterAll(() => void server.close())

test('an export reaches the share sheet whole, and the one before it leaves the phone', async () => {
  await download({ authorization: 'Bearer token' }, 'January')
  await download({ authorization: 'Bearer token' }, 'February')
  expect(sheets.shared[1]).toEqual({
    name: '24-7 Gym.csv',
    content: Buffer.from('February'),
    mimeType: 'text/csv',
  })
  expect(disk.contents().toString()).toBe('February')
})

test('a refusal is never saved as a report', async () => {
  await expect(download({})).rejects.toThrow('Sign in again.')
  expect(sheets.shared).toEqual([])
})

test('a picked roster is read, and no copy of it stays on the phone', async () => {
  expect(await pickFile()).toBeNull()
  sheets.toPick = { name: 'members.csv', content: 'Ada' }
  expect(await pickFile()).toEqual({ name: 'members.csv', bytes: Uint8Array.of(65, 100, 97) })
  expect(disk.contents()).toHaveLength(0)
})
