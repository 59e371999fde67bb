import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { summarizeOutboundData } from '@/components/privacy/summarize-outbound-data';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOutboundData } from '@/hooks/use-outbound-data';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import type { ModelStatus } from '@/lib/services/local-model';
import { useModelStatus } from '@/stores/model-status-store';

import { SettingsRow } from './settings-row';

const MODEL_STATUS_LABELS: Record<ModelStatus, string> = {
  ready: 'Ready',
  notSupported: 'Not supported on this phone',
  disabled: 'Turned off',
  downloading: 'Downloading',
};

export function DeviceSection({ telemetryOn }: { telemetryOn: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const modelStatus = useModelStatus();
  const outboundData = useOutboundData().data;
  return (
    <Section label="On this phone">
      <Card>
        <SettingsRow
          icon="insights"
          title="Telemetry"
          subtitle={telemetryOn ? 'Tap to see your timings.' : 'Timings only. Never sent.'}
          onPress={() => navigation.navigate('Telemetry')}
          control={
            <Switch
              accessibilityLabel="Record telemetry"
              value={telemetryOn}
              onValueChange={(isOn: boolean) => updateSettings({ telemetryOn: isOn })}
            />
          }
        />
        <Divider />
        <SettingsRow
          icon="memory"
          title="On-device model"
          subtitle={MODEL_STATUS_LABELS[modelStatus]}
          onPress={() => navigation.navigate('CapabilityGate')}
        />
        <Divider />
        <SettingsRow
          icon="shield"
          title="Privacy"
          subtitle={outboundData ? summarizeOutboundData(outboundData) : 'What stays on this phone'}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <SettingsRow
          icon="bolt"
          title="Shortcuts"
          subtitle="Ask, search and import by voice"
          onPress={() => navigation.navigate('Shortcuts')}
        />
      </Card>
    </Section>
  );
}
