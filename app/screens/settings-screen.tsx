import type { ReactElement } from 'react';

import { CloudPolicySection } from '@/components/settings/cloud-policy-section';
import { DefaultModeSection } from '@/components/settings/default-mode-section';
import { DeviceSection } from '@/components/settings/device-section';
import { ScreenTitle } from '@/components/ui/screen-title';
import { AppText } from '@/components/ui/app-text';
import { Header } from '@/components/ui/header';
import { Column, layoutStyles } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Touchable } from '@/components/ui/touchable';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/contexts/services-context';
import { useSettings } from '@/hooks/use-settings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settingsQuery = useSettings();
  const { version } = useServices().appInfo;
  return (
    <Screen>
      <Header />
      <QueryView query={settingsQuery}>
        {(settings) => (
          <ScreenBody>
            <ScreenTitle title="Settings" />
            <DefaultModeSection defaultMode={settings.defaultMode} />
            <CloudPolicySection cloudPolicy={settings.cloudPolicy} />
            <Column gap="xs">
              <DeviceSection telemetryOn={settings.telemetryOn} />
              <Touchable
                style={layoutStyles.center}
                onPress={() => navigation.navigate('Licenses')}
              >
                <AppText variant="caption" color="textMuted">
                  Ibid {version} ·{' '}
                  <AppText variant="captionStrong" color="primary">
                    Licenses
                  </AppText>
                </AppText>
              </Touchable>
            </Column>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
