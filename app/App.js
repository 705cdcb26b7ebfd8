import { QueryClientProvider } from '@tanstack/react-query';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/Shell/CrashGuard';
import AppNavigator from './src/navigation/AppNavigator';
import LookProvider from './src/providers/LookProvider';
import SessionProvider from './src/providers/SessionProvider';
import { queryClient } from './src/services/cache.service';

export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LookProvider>
        <CrashGuard>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>
              <AppNavigator />
            </SessionProvider>
          </QueryClientProvider>
        </CrashGuard>
      </LookProvider>
    </SafeAreaProvider>
  );
}
