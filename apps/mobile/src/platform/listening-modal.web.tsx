// A page hears keys whatever is open.
export { Modal as ListeningModal } from 'react-native'
