import "./global.css"

import { I18nextProvider } from "react-i18next"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { BackgroundWork } from "@/components/app/BackgroundWork"
import { ErrorBoundary } from "@/components/app/ErrorBoundary"
import { StartupGate } from "@/components/app/StartupGate"
import { ThemeProvider } from "@/components/app/ThemeProvider"
import { TimeProvider } from "@/components/app/TimeProvider"
import { LockGate } from "@/components/lock/LockGate"
import { ToastHost } from "@/components/ui/toast/ToastHost"
import { ServicesContext } from "@/hooks/useServices"
import { i18n } from "@/lib/i18n"
import { useRecordStore } from "@/lib/records/store"
import { RootNavigator } from "@/navigation/RootNavigator"
import type { Services } from "@/services"

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <StartupGate>
                    <StartedApp />
                  </StartupGate>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  )
}

function StartedApp() {
  const areRecordsLoaded = useRecordStore(state => state.isComplete)
  return (
    <TimeProvider>
      {areRecordsLoaded && <BackgroundWork />}
      <LockGate>
        <RootNavigator />
        <ToastHost />
      </LockGate>
    </TimeProvider>
  )
}
