// Stands in for expo-haptics.
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' }

export const motor = {
  felt: [] as string[],
  reset(): void {
    motor.felt = []
  },
}

export const notificationAsync = async (type: string) => void motor.felt.push(type)
