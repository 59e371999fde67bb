import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { ToastHost } from '@/components/ui/toast-host';
import { FONT_ASSETS } from '@/constants/typography';
import type { AppServices } from '@/contexts/app-services';
import { ServicesContext } from '@/contexts/services-context';

import { ErrorBoundary } from './error-boundary';
import { Navigation } from './navigation';
import { RuntimeProvider } from './runtime-provider';

interface AppProps {
  services: AppServices;
  /** Rendered above the screens once the runtime has started. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialIcons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <RuntimeProvider>
              <ErrorBoundary>
                <Navigation />
              </ErrorBoundary>
              {children}
            </RuntimeProvider>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
