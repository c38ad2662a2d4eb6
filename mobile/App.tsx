import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { RuntimeProvider } from './src/context/RuntimeContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupFailedScreen } from './src/screens/StartupFailedScreen';
import type { Services } from './src/types/services';

export function App({ services }: { services: Services }): ReactNode {
  const startup = useAppStartup(services);
  if (startup.status === 'loading') {
    // The splash screen stays until the first view is mounted.
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ThemeProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.root}>
            {startup.status === 'failed' ? (
              <StartupFailedScreen error={startup.error} onRetry={startup.retryStartup} />
            ) : (
              <ErrorBoundary>
                <RuntimeProvider runtime={startup.runtime}>
                  <ToastProvider>
                    <RootNavigator />
                  </ToastProvider>
                </RuntimeProvider>
              </ErrorBoundary>
            )}
          </KeyboardAvoidingView>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
