import { execFileSync } from 'node:child_process'
import { basename } from 'node:path'
import { Platform } from 'react-native'
import config from '../../app.config'
import { slabFont } from './fonts'

function postScriptName(file) {
  const read = `require('fontkit').openSync(process.argv[1]).postscriptName`
  return execFileSync(process.execPath, ['--print', read, file], { encoding: 'utf8' }).trim()
}

test('headings name the embedded typeface as the system knows it', () => {
  const [, { fonts }] = config.plugins.find(([name]) => name === 'expo-font')
  // Jest's own resolver would give a stand-in for a font file.
  const file = process.getBuiltinModule('node:module').createRequire(__filename).resolve(fonts[0])
  expect(slabFont.fontFamily).toBe(Platform.OS === 'ios' ? postScriptName(file) : basename(file, '.ttf'))
})
