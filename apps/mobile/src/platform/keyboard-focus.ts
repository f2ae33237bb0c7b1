import { useRef, type RefObject } from 'react'
import type { HostInstance } from 'react-native'

// Phones move and restore the focus of a hardware keyboard or a screen reader by themselves.

export const useArrowKeys = (_chooses: boolean): RefObject<HostInstance | null> => useRef(null)

export function useFocusReturn(): void {}
