import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState } from 'react'
import { useColorScheme, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorBoundary } from './shell/error-boundary'
import { NAVIGATORS } from './shell/navigators-code'
import { OnDevice } from './shell/on-device'
import { WithDevice } from './shell/with-device'
import { WithMonitor } from './shell/with-monitor'
import { InvitationContext, useInvitationLinks } from './state/invitation'
import { createQueryClient } from './state/query-client'
import { ConfirmProvider } from './ui/confirm'
import { ModalLayersProvider } from './ui/modal-layers'
import { ThemeContext, themes } from './ui/theme'
import { ToastProvider } from './ui/toast'

export function App() {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light']
  const [queries] = useState(createQueryClient)
  const invitation = useInvitationLinks()
  // While the device opens, not after.
  useEffect(() => void queries.prefetchQuery(NAVIGATORS), [queries])
  return (
    <ThemeContext value={theme}>
      <SafeAreaProvider>
        <View style={{ flex: 1, justifyContent: 'center', backgroundColor: theme.colors.page }}>
          <StatusBar style="auto" />
          <QueryClientProvider client={queries}>
            <InvitationContext value={invitation}>
              <WithDevice>
                <ToastProvider>
                  <ModalLayersProvider>
                    <ConfirmProvider>
                      <WithMonitor>
                        <ErrorBoundary>
                          <OnDevice />
                        </ErrorBoundary>
                      </WithMonitor>
                    </ConfirmProvider>
                  </ModalLayersProvider>
                </ToastProvider>
              </WithDevice>
            </InvitationContext>
          </QueryClientProvider>
        </View>
      </SafeAreaProvider>
    </ThemeContext>
  )
}
