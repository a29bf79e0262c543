import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium'
import { Sora_400Regular } from '@expo-google-fonts/sora/400Regular'
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold'
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold'
import { useFonts } from 'expo-font'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AppearanceProvider } from '@/components/app/AppearanceProvider'
import { ErrorBoundary } from '@/components/app/ErrorBoundary'
import { StoreGate } from '@/components/app/StoreGate'
import { StoresContext } from '@/hooks/useStores'
import { AppStack } from '@/navigation/AppStack'
import { createStores } from '@/stores/createStores'
import type { Services } from '@/types/services'

const FONTS = { Sora_400Regular, Sora_600SemiBold, Sora_700Bold, JetBrainsMono_500Medium }

export function App({ services }: { services: Services }): ReactNode {
  const [stores] = useState(() => createStores(services))
  const [fontsLoaded, fontError] = useFonts(FONTS)
  useLayoutEffect(() => stores.start(), [stores])

  // A browser swaps fonts in as they arrive. A phone would keep the fallback's measurements.
  const canDrawText = Platform.OS === 'web' || fontsLoaded || fontError !== null
  return (
    <StoresContext value={stores}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <ErrorBoundary crashReporter={services.crashReporter}>
            {canDrawText && (
              <StoreGate>
                <AppStack />
              </StoreGate>
            )}
          </ErrorBoundary>
        </AppearanceProvider>
      </SafeAreaProvider>
    </StoresContext>
  )
}
