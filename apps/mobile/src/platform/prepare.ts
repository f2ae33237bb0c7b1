// Runs before the app. Hermes has no crypto.getRandomValues, which ids and the database key need.
import 'react-native-get-random-values'
