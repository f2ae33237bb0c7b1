import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak the message. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}
