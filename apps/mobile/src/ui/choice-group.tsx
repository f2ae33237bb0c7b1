import { View, type ViewProps } from 'react-native'
import { useArrowKeys } from '../platform/keyboard-focus'

interface ChoiceGroupProps extends ViewProps {
  role: 'radiogroup' | 'tablist'
  /** An arrow key also chooses. Leave off where a choice closes a dialog or opens a screen. */
  arrowsChoose?: boolean
}

/** Holds radios or tabs. Tab enters and leaves the group, and arrow keys move within it. */
export function ChoiceGroup({ arrowsChoose = false, ...props }: ChoiceGroupProps) {
  return <View ref={useArrowKeys(arrowsChoose)} {...props} />
}
