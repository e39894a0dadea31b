import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ProblemBoundary } from '../src/components/common/ProblemBoundary';
import { ToastHost } from '../src/components/common/ToastHost';
import { ClockProvider } from '../src/contexts/ClockContext';
import { PartsContext, type Parts } from '../src/contexts/PartsContext';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { createQueryClient } from '../src/hooks/queryClient';
import { useReloadOnZoneChange } from '../src/hooks/useReloadOnZoneChange';
import { RootNavigator } from './RootNavigator';

interface AppProps {
  parts: Parts;
}

export function App({ parts }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  // Opens the database while the theme loads. On failure, the first read retries and reports it.
  useEffect(() => {
    parts.journal.open().catch(() => undefined);
  }, [parts.journal]);

  return (
    <PartsContext value={parts}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {/* Preloading shows the keyboard for an instant, and light hurts. */}
            <KeyboardProvider preload={false}>
              <GestureHandlerRootView>
                <ProblemBoundary>
                  <ClockProvider>
                    <RootNavigator />
                    <ToastHost />
                    <ZoneWatcher />
                  </ClockProvider>
                </ProblemBoundary>
              </GestureHandlerRootView>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </PartsContext>
  );
}

function ZoneWatcher(): null {
  useReloadOnZoneChange();
  return null;
}
