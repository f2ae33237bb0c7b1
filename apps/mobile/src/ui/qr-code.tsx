import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

/** Plainly not black, yet dark enough to scan through glare, so that the desk learns who it is and why. */
const GREY = '#767676'

interface QrCodeProps {
  value: string
  label: string
  /** The side in points, quiet zone included. */
  size: number
  greyed?: boolean
}

/** Black on white in both themes, with a margin of at least four modules for anything as long as a pass or a link. */
export function QrCode({ value, label, size, greyed }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, height: size, backgroundColor: 'white' }}
    >
      <QRCode
        value={value}
        size={size}
        quietZone={size / 8}
        color={greyed ? GREY : 'black'}
        backgroundColor="white"
      />
    </View>
  )
}
