import { QueryClientProvider } from '@tanstack/react-query';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/Common/Shell/CrashGuard';
import AppNavigator from './src/navigation/AppNavigator';
import SessionProvider from './src/providers/SessionProvider';
import ThemeProvider from './src/providers/ThemeProvider';
import { queryClient } from './src/services/Common/cache.service';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <CrashGuard>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>
              <AppNavigator />
            </SessionProvider>
          </QueryClientProvider>
        </CrashGuard>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
