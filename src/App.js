import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@api/queryClient';
import CrashBoundary from '@components/CrashBoundary';
import ToastHost from '@components/ToastHost';
import RootNavigator from '@navigation/RootNavigator';
import CallLayer from '@screens/call/CallLayer';
import LockGate from '@screens/profile/lock/LockGate';
import { launch } from '@services/app/launch';

export default function App() {
  useEffect(() => launch(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <CrashBoundary>
          <CallLayer>
            <LockGate>
              <RootNavigator />
            </LockGate>
          </CallLayer>
          <ToastHost />
        </CrashBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
