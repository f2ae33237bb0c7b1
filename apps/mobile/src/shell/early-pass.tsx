import type { Membership } from '@gym/domain/api/records'
import { useLayoutEffect } from 'react'
import { View } from 'react-native'
import { logoUrlOf } from '../features/join/logo-url'
import { leavePicture } from '../platform/kept-pass'
import { PassAlone } from './pass-alone'

/** Only to be looked at: a tab that was chosen here would be left again when the gym's own screens take over. */
export function EarlyPass({ server, gym, person }: Membership & { server: string }) {
  useLayoutEffect(() => leavePicture, [])
  return (
    <View testID="early-pass" aria-hidden style={{ flex: 1, pointerEvents: 'none' }}>
      <PassAlone pass={{ gym, logoUri: logoUrlOf(server, gym), household: [person], clockOffset: 0 }} />
    </View>
  )
}
