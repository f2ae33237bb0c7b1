// Hermes has no crypto.getRandomValues, which ids and the database key need.
import 'react-native-get-random-values'

export { registerRootComponent as registerRoot } from 'expo'
