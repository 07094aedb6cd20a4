import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CallProvider } from '@/components/calling/CallProvider';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { CprProvider } from '@/src/cpr/CprProvider';
import { I18nProvider } from '@/src/i18n/I18nProvider';
import { ProgressProvider } from '@/src/progress/ProgressProvider';
import type { Services } from '@/src/services/services';
import { ServicesContext } from '@/src/services/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';

/** A query runs offline too, to reach its stored copy, and fails at once rather than retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          <I18nProvider>
            <CprProvider>
              <CallProvider>
                <CrashBoundary>
                  <QueryClientProvider client={queryClient}>
                    <ProgressProvider>
                      <RootNavigator />
                    </ProgressProvider>
                  </QueryClientProvider>
                </CrashBoundary>
              </CallProvider>
            </CprProvider>
          </I18nProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
