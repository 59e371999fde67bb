import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { RuntimeContext } from '@/contexts/runtime-context';
import { useServices } from '@/contexts/services-context';

import { RecoveryScreen } from './screens/recovery-screen';
import { startApp, type StartupResult } from './start-app';

// The navigator or the recovery screen hides the splash screen.
void SplashScreen.preventAutoHideAsync();

/** Starts the runtime, and renders `children` or the reason that it could not start. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    const pendingStartup = startApp(services);
    void pendingStartup.then(setStartup);
    return () => {
      void pendingStartup.then((result) =>
        result.kind === 'started' ? result.stopApp() : undefined,
      );
    };
  }, [services, attemptCount]);

  function retryStartup(): void {
    setStartup(null);
    setAttemptCount(attemptCount + 1);
  }

  if (!startup) return null;
  if (startup.kind === 'failed')
    return <RecoveryScreen reason={startup.reason} onRetry={retryStartup} />;
  return (
    <RuntimeContext value={startup.runtime}>
      <QueryClientProvider client={startup.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
