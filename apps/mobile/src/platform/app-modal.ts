import { Modal, Platform } from 'react-native'
import { SingleModal } from '../ui/single-modal'

export const AppModal = Platform.OS === 'ios' ? SingleModal : Modal
