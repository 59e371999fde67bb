import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { CloudConsentHost } from '@/components/chat/cloud-consent-sheet';
import { ExternalRequestHandler } from '@/components/external-requests/external-request-handler';
import { layoutStyles } from '@/components/ui/layout';
import type { Colors } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useImportWakeLock } from '@/hooks/use-import-wake-lock';
import { useModelStatusWatcher } from '@/hooks/use-model-status-watcher';
import { useSettings } from '@/hooks/use-settings';
import { useOverlayStore } from '@/stores/overlay-store';

import { RootStack } from './root-stack';
import { RecoveryScreen } from './screens/recovery-screen';

/** The themed navigator, with the sheets and watchers that apply to every screen. */
export function Navigation(): ReactElement | null {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const settingsQuery = useSettings();
  const hasOverlay = useOverlayStore((state) => state.overlayCount > 0);
  const [isReady, setIsReady] = useState(false);

  if (!settingsQuery.data) {
    return settingsQuery.isError ? (
      <RecoveryScreen reason="unreadableDatabase" onRetry={settingsQuery.refetch} />
    ) : null;
  }

  const isFirstLaunch = settingsQuery.data.acknowledgedModelStatus === null;
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  function handleReady(): void {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <PaperProvider theme={createPaperTheme(colors, isDark)}>
        {/* If collapsable, each change of aria-hidden would reparent the native stack. */}
        <View collapsable={false} aria-hidden={hasOverlay} style={layoutStyles.fill}>
          <RootStack initialRouteName={isFirstLaunch ? 'CapabilityGate' : 'Libraries'} />
        </View>
        {isReady && !isFirstLaunch && <GlobalHandlers />}
      </PaperProvider>
    </NavigationContainer>
  );
}

function GlobalHandlers(): ReactElement {
  useModelStatusWatcher();
  useImportWakeLock();
  return (
    <>
      <ExternalRequestHandler />
      <CloudConsentHost />
    </>
  );
}

function createPaperTheme(colors: Colors, isDark: boolean): Omit<MD3Theme, 'animation'> {
  // Without `animation`, PaperProvider derives it from the Reduce Motion setting.
  const { animation: _animation, ...baseTheme } = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, background, surface, surfaceVariant, outline, error } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      background,
      surface,
      surfaceVariant,
      outline,
      error,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      backdrop: colors.scrim,
    },
  };
}
