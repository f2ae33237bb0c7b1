import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createPageNews } from './page-news.ts'

test('the pages of a long pull are told together, even if it breaks off, and its last page at once', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  let told = 0
  const news = createPageNews(() => told++)
  news.add({ more: true })
  news.add({ more: true })
  assert.equal(told, 0)
  t.mock.timers.tick(500)
  assert.equal(told, 1)

  news.add({ more: true })
  news.add({ more: false })
  assert.equal(told, 2)
  t.mock.timers.tick(500)
  assert.equal(told, 2)
})
