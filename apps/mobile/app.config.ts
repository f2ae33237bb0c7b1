import type { ExpoConfig } from 'expo/config'

export default {
  name: 'Gym Attendance',
  slug: 'gym-attendance',
  scheme: 'gymattendance',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
} satisfies ExpoConfig
