import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from '@/constants/routes';
import { DURATION_MS } from '@/constants/theme';

import { CapabilityGateScreen } from './screens/capability-gate-screen';
import { ChatScreen } from './screens/chat-screen';
import { LibrariesScreen } from './screens/libraries-screen';
import { LibraryScreen } from './screens/library-screen';
import { LicensesScreen } from './screens/licenses-screen';
import { PlansScreen } from './screens/plans-screen';
import { PrivacyScreen } from './screens/privacy-screen';
import { ResponseDetailsScreen } from './screens/response-details-screen';
import { SearchScreen } from './screens/search-screen';
import { SettingsScreen } from './screens/settings-screen';
import { ShortcutsScreen } from './screens/shortcuts-screen';
import { SourceViewerScreen } from './screens/source-viewer-screen';
import { TelemetryScreen } from './screens/telemetry-screen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack({
  initialRouteName,
}: {
  initialRouteName: keyof RootStackParamList;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // iOS 26 would take swipes on rows, pages and the timeline as a back gesture.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Libraries" component={LibrariesScreen} />
      <Stack.Screen name="CapabilityGate" component={CapabilityGateScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Telemetry" component={TelemetryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      {/* Not `presentation: 'modal'`: iOS would draw these above sheets, dialogs and toasts. */}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: DURATION_MS.enter,
        }}
      >
        <Stack.Screen name="SourceViewer" component={SourceViewerScreen} />
        <Stack.Screen name="ResponseDetails" component={ResponseDetailsScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
