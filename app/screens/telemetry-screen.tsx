import { useState, type ReactElement } from 'react';

import { ScreenTitle } from '@/components/ui/screen-title';
import { TelemetryCharts } from '@/components/telemetry/telemetry-charts';
import { TelemetryIntro } from '@/components/telemetry/telemetry-intro';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { useRuntime } from '@/contexts/runtime-context';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-settings';
import { useTelemetrySummary } from '@/hooks/use-telemetry-summary';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { clearTelemetry } from '@/lib/telemetry/clear-telemetry';

export function TelemetryScreen(): ReactElement {
  const summaryQuery = useTelemetrySummary();
  const updateSettings = useUpdateSettings();
  const isOff = useSettings().data?.telemetryOn === false;
  const hasRuns = (summaryQuery.data?.runCount ?? 0) > 0;
  return (
    <Screen>
      <Header actions={hasRuns && <ClearTelemetryButton />} />
      <QueryView query={summaryQuery}>
        {(summary) => (
          <ScreenBody>
            <ScreenTitle
              title="Telemetry"
              subtitle="Kept on this phone. No questions or file names."
            />
            {hasRuns && isOff && (
              <Notice
                icon="pause-circle-outline"
                message="Telemetry is off. New questions aren’t counted."
              />
            )}
            {hasRuns ? (
              <TelemetryCharts summary={summary} />
            ) : (
              <TelemetryIntro isRecording={!isOff} />
            )}
          </ScreenBody>
        )}
      </QueryView>
      {isOff && (
        <ScreenFooter>
          <Button label="Turn on telemetry" onPress={() => updateSettings({ telemetryOn: true })} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function ClearTelemetryButton(): ReactElement {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearAction = useAction(async () => {
    setIsConfirming(false);
    await clearTelemetry(runtime);
  }, 'Telemetry wasn’t cleared');
  return (
    <>
      <IconButton
        icon="delete-outline"
        label="Clear telemetry"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear telemetry?"
          message="This erases the recorded timings and counts. Your threads and files stay."
          confirmLabel="Clear"
          onConfirm={clearAction.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
