import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorBoundary } from './shell/error-boundary'
import { OnDevice } from './shell/on-device'
import { WithDevice } from './shell/with-device'
import { InvitationContext, useInvitationLinks } from './state/invitation'
import { createQueryClient } from './state/queries'
import { ConfirmProvider } from './ui/confirm'
import { useTheme } from './ui/theme'
import { ToastProvider } from './ui/toast'

export function App() {
  const { colors } = useTheme()
  const [queries] = useState(createQueryClient)
  const invitation = useInvitationLinks()
  return (
    <SafeAreaProvider>
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
        <StatusBar style="auto" />
        <WithDevice>
          <QueryClientProvider client={queries}>
            <InvitationContext value={invitation}>
              <ToastProvider>
                <ConfirmProvider>
                  <ErrorBoundary>
                    <OnDevice />
                  </ErrorBoundary>
                </ConfirmProvider>
              </ToastProvider>
            </InvitationContext>
          </QueryClientProvider>
        </WithDevice>
      </View>
    </SafeAreaProvider>
  )
}
